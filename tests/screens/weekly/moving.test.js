import { getLocales } from "expo-localization";
import { act } from "expo-router/testing-library";
import moment from "moment";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import {
  comeBackAfter,
  control,
  launch,
  screen,
  see,
  tap,
  wait,
} from "../../support/app";
import { seed } from "../../support/data";
import { DAY } from "../../support/time";
import { on, TWO_WEEKS } from "../../support/weeks";

const open = (query = "") => launch(`/screens/WeeklySummary${query}`);

const swipe = async (translationX) => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("week-swipe"), [
      { translationX: 0 },
      { translationX, velocityX: 0 },
    ]),
  );
  await wait();
};

beforeEach(() => seed(...TWO_WEEKS));

test("arrows run from the first week of use to the current one", async () => {
  await open();
  see("A quiet week");
  expect(control("Next week")).toBeDisabled();
  expect(control("Share this week")).toBeDisabled();

  await tap("Previous week");
  await tap("Previous week");
  see("Dec 21 – Dec 27, 2026");
  expect(screen.getByTestId("week-skipped")).toHaveTextContent(/\$122\.00/);
  expect(control("Previous week")).toBeDisabled();

  await tap("Next week");
  expect(screen).toHaveSearchParams({ week: "2026-12-28" });
  await tap("Back");
  expect(screen).toHavePathname("/");
});

test("a swipe turns the week, unless it is short or there is no week that way", async () => {
  await open();
  await swipe(-150);
  await swipe(30);
  see("Jan 4 – Jan 10");
  await swipe(150);
  see("Dec 28 – Jan 3");
  await swipe(-150);
  see("Jan 4 – Jan 10");
});

test.each([
  ["?week=soon", "Jan 4 – Jan 10"],
  ["?week=2027-01-11", "Jan 4 – Jan 10"],
  ["?week=2026-12-21&week=2026-12-28", "Jan 4 – Jan 10"],
  ["?week=2027-01-01", "Dec 28 – Jan 3"],
])("the link %s opens %s", async (query, range) => {
  await open(query);
  see(range);
});

test("a week before the first is quiet, and leads on to the first", async () => {
  await open("?week=2020-06-01");
  see("A quiet week");
  await tap("Next week");
  see("Dec 21 – Dec 27, 2026");
});

test.each([
  "day=x&list=constructor",
  "list=pattern&kind=constructor&trait=shop&group=x",
  "list=pattern&kind=compared&trait=band&group=USD-huge",
  "list=pattern&kind=when&trait=hours",
])("a link to items with %s opens the week's", async (query) => {
  await launch(`/screens/Items?${query}&week=2026-12-28`);
  see("3 items · $163.00");
});

test("an open week stops being current when Monday comes", async () => {
  await open("?week=2027-01-04");
  await comeBackAfter(5 * DAY);
  see("Last week");
  await tap("Next week");
  see("Jan 11 – Jan 17");
});

test("Sunday ends the week in a locale whose weeks start on it", async () => {
  await seed({ state: "skipped", priceMinor: 1, decidedAt: on(34) });
  await open("?week=2027-01-03");
  expect(getLocales()[0].languageTag).toBe("en-US");
  expect(moment.localeData().firstDayOfWeek()).toBe(0);
  see("Dec 28 – Jan 3");
  expect(screen.getByTestId("week-skipped")).toHaveTextContent(/\$163\.01/);
});
