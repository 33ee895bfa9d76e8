import { act } from "expo-router/testing-library";
import { WEEKLY_ID } from "../../../rules/reminders";
import {
  comeBackAfter,
  launch,
  openTab,
  quit,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  wait,
} from "../../support/app";
import { seed } from "../../support/data";
import Notifier from "../../support/doubles/notifier";
import { DAY } from "../../support/time";
import { TWO_WEEKS } from "../../support/weeks";
import { local, travelTo } from "../../support/zones";

const CARD = "Last week's summary";

const deliverOnMonday = () => {
  jest.setSystemTime(local("2027-01-11T09:00"));
  const [entry] = Notifier.fireDue();
  expect(entry.id).toBe(WEEKLY_ID);
  return entry;
};

describe("the notification", () => {
  test("opens the week that ended before it came, days later, with Stash behind", async () => {
    await seed(...TWO_WEEKS);
    await launch();
    await openTab("Progress");
    const entry = deliverOnMonday();
    await comeBackAfter(9 * DAY);
    await act(async () => Notifier.press(entry));
    await wait();
    see("Jan 4 – Jan 10");
    await tap("Back");
    expect(screen).toHavePathname("/");
  });

  test("opens that week from a killed app, also where it was still Sunday when it came", async () => {
    travelTo("Pacific/Auckland");
    await seed(...TWO_WEEKS);
    await launch();
    await quit();
    const entry = deliverOnMonday();
    travelTo("America/New_York");
    jest.setSystemTime(local("2027-01-13T18:00"));
    Notifier.press(entry);
    await launch();
    see("Jan 4 – Jan 10");

    await relaunch();
    expect(screen).toHavePathname("/");
  });
});

describe("the card on Stash", () => {
  test("shows with notifications refused, until it is opened", async () => {
    Notifier.status = "denied";
    await seed(...TWO_WEEKS);
    await launch();
    see("You let go of 3 things and kept $163. You bought 2, for $82.");
    await tap(CARD);
    see("Dec 28 – Jan 3");
    await tap("Back");
    seeNo(CARD);
  });

  test("is not used up by a summary left open behind another screen over Sunday midnight", async () => {
    await seed(...TWO_WEEKS, { state: "skipped" });
    await launch("/screens/WeeklySummary?week=2027-01-04");
    await tap(/^Skipped: 1/);
    await comeBackAfter(5 * DAY);
    await relaunch();
    see(CARD);
    see(/^You let go of 1 thing and kept \$45/);
  });

  test("stays dismissed, returns for the next week, and skips a quiet one", async () => {
    await seed(...TWO_WEEKS, { days: 30 });
    await launch();
    await tap("Dismiss last week's summary");
    await relaunch();
    seeNo(CARD);

    await comeBackAfter(5 * DAY);
    see(CARD);
    see("You stashed 1 thing, worth $45, to decide on later.");

    await comeBackAfter(7 * DAY);
    seeNo(CARD);
  });
});
