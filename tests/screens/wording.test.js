import { getLocales } from "expo-localization";
import { dayAndTime, monthName } from "../../services/wording/format";
import { tParts } from "../../utils/i18n";
import { foldForSearch, tidyLine } from "../../utils/text";

test.each([
  ["en-US", "Fri, Jan 15, 2:30 PM"],
  ["de-DE", "Fri 15 Jan, 14:30"],
  ["pt-BR", "Fri 15 Jan, 14:30"],
  ["ja-JP", "Fri, Jan 15, 14:30"],
  ["ar-EG", "Fri ١٥ Jan, ٢:٣٠ pm"],
])(
  "on a %s phone a date has English words in the region's order, clock and digits",
  (languageTag, text) => {
    getLocales.mockReturnValueOnce([{ languageTag }]);
    expect(
      dayAndTime(new Date(2027, 0, 15, 14, 30))
        .replace(/\s/g, " ")
        .replace(/^Fri,(?= [\d١])/, "Fri"),
    ).toBe(text);
    expect(monthName("2027-03")).toMatch(/^March/);
  },
);

test("a name that looks like a bold mark or a placeholder stays text", () => {
  expect(
    tParts("notifications.dueBodyNoPrice", { name: "<b>%{name}</b>" }),
  ).toEqual([{ text: "<b>%{name}</b>. The wait is over.", bold: false }]);
});

test.each([
  ["Søstrene", "sostrene"],
  ["Łódź", "lodz"],
  ["T-shirt", "tshirt"],
  ["Levi’s Straße", "levis strasse"],
])("%s is found by %s", (name, search) => {
  expect(foldForSearch(name)).toBe(search);
});

test.each([
  "\u200d\u2060",
  "\u3164",
  "\u2800 \u00ad",
  "\ufe0f\u200e",
  "\u{e0041}",
])("a name of only %j is empty", (name) => {
  expect(tidyLine(name)).toBe("");
});

test("joiners inside a name stay", () => {
  expect(tidyLine(" 👩‍🚀 می‌خواهم ")).toBe("👩‍🚀 می‌خواهم");
});
