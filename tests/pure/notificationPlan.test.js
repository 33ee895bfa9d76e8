import fc from "fast-check";
import sortBy from "lodash/sortBy";
import { isCatchUp, planNotifications } from "../../rules/notificationPlan";
import { WEEKLY_ID } from "../../rules/reminders";
import { travelTo, ZONES } from "../support/zones";

const HOUR = 3_600_000;
// A few days before a clock change in New York, or in Auckland and Santiago.
const STARTS = [
  "2027-03-11",
  "2027-04-01",
  "2027-09-02",
  "2027-09-23",
  "2027-11-04",
].map(Date.parse);
const SETTINGS = {
  notifyDue: true,
  notifyWeekly: true,
  onboarded: true,
  quietFrom: 1320,
  quietTo: 480,
};

// Worked out apart from the rule, from the wall clock.
const isQuietAt = (instant, { quietFrom, quietTo }) => {
  const minute =
    new Date(instant).getHours() * 60 + new Date(instant).getMinutes();
  return quietFrom <= quietTo
    ? minute >= quietFrom && minute < quietTo
    : minute >= quietFrom || minute < quietTo;
};

const hour = fc.nat(23).map((value) => value * 60);
const world = fc.record({
  start: fc.constantFrom(...STARTS),
  hours: fc.oneof(
    fc.constant({}),
    fc.record({ quietFrom: hour, quietTo: hour }),
  ),
  waits: fc.array(
    fc.record({
      after: fc.integer({ min: 1, max: 5 * 24 * 60 }),
      cooldownMinutes: fc.constantFrom(60, 1440, 4320),
      decidedAfter: fc.option(fc.nat(150)),
    }),
    { maxLength: 12 },
  ),
  // The app runs at these hours, and is closed in between.
  visits: fc.uniqueArray(fc.integer({ min: 1, max: 150 }), { maxLength: 8 }),
});

/** Each notification that the system delivers over eight days. */
const live = (items, settings, times) => {
  const delivered = [];
  times.forEach((now, index) => {
    const plan = planNotifications({
      now,
      settings,
      places: 64,
      readyCount: 0,
      caughtUpAt: Date.parse(delivered.findLast(isCatchUp)?.dueAt) || 0,
      items: items
        .filter(({ decided }) => decided > now)
        .map((item) => ({
          ...item,
          state: Date.parse(item.dueAt) <= now ? "ready" : "waiting",
        })),
    });
    delivered.push(
      ...plan.filter(
        ({ dueAt }) => Date.parse(dueAt) <= (times[index + 1] ?? Infinity),
      ),
    );
  });
  return delivered;
};

test.each(ZONES)(
  "in %s, across clock changes, reminders are on time, quiet at night and caught up once",
  (zone) => {
    travelTo(zone);
    const property = fc.property(world, ({ start, hours, waits, visits }) => {
      const settings = { ...SETTINGS, ...hours };
      const items = sortBy(waits, "after").map(
        ({ after, cooldownMinutes, decidedAfter }, index) => ({
          id: `item-${index}`,
          cooldownMinutes,
          dueAt: new Date(start + after * 60_000).toISOString(),
          decided:
            decidedAfter === null ? Infinity : start + decidedAfter * HOUR,
        }),
      );
      const times = sortBy([
        start,
        ...visits.map((visit) => start + visit * HOUR),
        ...items.map(({ decided }) => decided).filter(Number.isFinite),
      ]);
      const delivered = live(items, settings, times);
      const catchUps = delivered.filter(isCatchUp);

      for (const entry of delivered) {
        const isShort = entry.items[0]?.cooldownMinutes < 1440;
        expect(entry.isQuiet).toBe(
          !isShort && isQuietAt(entry.dueAt, settings),
        );
        entry.items.forEach(({ decided }) =>
          expect(decided).toBeGreaterThanOrEqual(Date.parse(entry.dueAt)),
        );
      }
      for (const item of items) {
        const own = delivered.filter(({ id }) => id === item.id);
        expect(own.map(({ dueAt }) => dueAt)).toEqual(
          item.decided >= Date.parse(item.dueAt) ? [item.dueAt] : [],
        );
        const covering = catchUps.filter((entry) =>
          entry.items.some(({ id }) => id === item.id),
        );
        expect(covering.length).toBeLessThanOrEqual(own[0]?.isQuiet ? 1 : 0);
        if (own[0]?.isQuiet && item.decided === Infinity)
          expect(covering).toHaveLength(1);
      }
      const days = catchUps.map(({ dueAt }) => new Date(dueAt).toDateString());
      expect(new Set(days).size).toBe(days.length);
    });
    fc.assert(property, { seed: 16, numRuns: 150 });
  },
);

const nights = Array.from({ length: 50 }, (_, index) => ({
  id: `item-${index}`,
  state: "waiting",
  cooldownMinutes: 4320,
  dueAt: new Date(2027, 0, 7 + index, 1).toISOString(),
}));
const planWith = (changes) =>
  planNotifications({
    now: new Date(2027, 0, 6, 12).getTime(),
    items: nights,
    readyCount: 0,
    caughtUpAt: 0,
    places: 64,
    settings: { ...SETTINGS, ...changes },
  });

test("catch-ups share the places with reminders, soonest first", () => {
  const ids = planWith({}).map(({ id }) => id);
  expect(ids.slice(0, 3)).toEqual(["item-0", "catch-up-2027-01-07", "item-1"]);
  expect(ids.slice(61)).toEqual(["catch-up-2027-02-06", "item-31", WEEKLY_ID]);
});

test("with cooldown notifications off there is no catch-up, and Monday's is silent in quiet hours", () => {
  expect(planWith({ notifyDue: false, quietTo: 600 })).toMatchObject([
    { id: WEEKLY_ID, isQuiet: true },
  ]);
});
