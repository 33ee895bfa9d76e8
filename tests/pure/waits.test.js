import fc from "fast-check";
import {
  coarseSpan,
  extendedWait,
  suggestLongerWait,
  withWait,
} from "../../rules/item";
import { CUSTOM_WAIT, readWait } from "../../rules/forms/wait";
import { DAY_MS, MINUTE_MS, toIso } from "../../utils/dates";
import { t } from "../../utils/i18n";

const STASHED = Date.UTC(2027, 2, 12, 9, 30, 15, 250);

test("extending counts from the later of now and the due time, and keeps dueAt = stashedAt + wait", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 525_600 }),
      fc.integer({ min: -DAY_MS, max: 400 * DAY_MS }),
      fc.constantFrom(1, 7),
      (minutes, elapsed, days) => {
        const now = STASHED + elapsed;
        const item = {
          stashedAt: toIso(STASHED),
          ...withWait(toIso(STASHED), minutes, now),
        };
        const { dueAt, cooldownMinutes, state } = extendedWait(item, days, now);
        const over =
          Date.parse(dueAt) -
          Math.max(now, Date.parse(item.dueAt)) -
          days * DAY_MS;

        expect(state).toBe("waiting");
        expect(Date.parse(dueAt)).toBe(STASHED + cooldownMinutes * MINUTE_MS);
        expect(over).toBeGreaterThanOrEqual(0);
        expect(over).toBeLessThan(MINUTE_MS);
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});

test("an item is ready from the very moment that it is due", () => {
  const stateAt = (elapsed) =>
    withWait(toIso(STASHED), 10, STASHED + elapsed).state;
  expect([10 * MINUTE_MS - 1, 10 * MINUTE_MS].map(stateAt)).toEqual([
    "waiting",
    "ready",
  ]);
});

test.each([
  [0.1, "1 minutes"],
  [59, "59 minutes"],
  [59.6, "1 hours"],
  [23 * 60, "23 hours"],
  [23.6 * 60, "1 days"],
  [3 * 1440 - 1, "3 days"],
])("%s minutes read as %s", (minutes, expected) => {
  const { count, unit } = coarseSpan(minutes * MINUTE_MS);
  expect(`${count} ${unit}`).toBe(expected);
});

test.each([
  [4999, 1, null],
  [5000, 3, 7],
  [5000, 7, null],
  [30001, 7, 14],
  [null, 1, null],
])(
  "a price of %s on a %s-day wait suggests %s days",
  (priceMinor, days, expected) => {
    expect(
      suggestLongerWait({
        priceMinor,
        currency: "USD",
        cooldownMinutes: days * 1440,
      }),
    ).toBe(expected);
  },
);

test.each([
  ["1", 1],
  [" 365 ", 365],
  ["５", 5],
  ["10 days", 10],
  ["7.0", 7],
  ["0", null],
  ["366", null],
  ["1.5", null],
  ["1,000", null],
  ["-2", null],
  ["", null],
  ["1e2", null],
])("a custom wait of %j is %s days", (customDays, days) => {
  expect(readWait({ wait: CUSTOM_WAIT, customDays })).toBe(days && days * 1440);
});

test("a name that looks like a placeholder stays as typed", () => {
  expect(
    t("notifications.dueBody", { name: "%{price} $& {{x}}", price: "$5" }),
  ).toBe("%{price} $& {{x}}, $5. The wait is over.");
});

test.each([
  [400, null],
  [5000, 7],
  [40_000, 14],
])("the hint for ¥%d is %j days", (priceMinor, days) => {
  expect(
    suggestLongerWait({ priceMinor, currency: "JPY", cooldownMinutes: 4320 }),
  ).toBe(days);
});
