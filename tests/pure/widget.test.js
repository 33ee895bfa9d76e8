import fc from "fast-check";
import { readyAt, timelineOf } from "../../rules/widget";
import { DAY_MS, MINUTE_MS } from "../../utils/dates";

const NOW = Date.parse("2027-01-06T10:07:00Z");
const HALF_HOUR = 30 * MINUTE_MS;

const dueTimes = fc
  .array(fc.integer({ min: NOW - DAY_MS, max: NOW + 30 * DAY_MS }), {
    maxLength: 20,
  })
  .map((times) => times.sort((a, b) => a - b));

test("an item is ready from its due time exactly", () => {
  const snapshot = { readyCount: 2, dueTimes: [NOW, NOW, NOW + 1] };
  expect([NOW - 1, NOW, NOW + 1].map((at) => readyAt(snapshot, at))).toEqual([
    2, 4, 5,
  ]);
});

test("an empty timeline has each half hour of two days, and its last entry doesn't count down", () => {
  const timeline = timelineOf({ dueTimes: [] }, NOW);
  expect(timeline.map(({ at }) => (at - NOW) / HALF_HOUR)).toEqual([
    ...Array(97).keys(),
  ]);
  expect(timeline.filter(({ countsDown }) => !countsDown)).toEqual([
    timeline.at(-1),
  ]);
});

test("the entry on show always has the true ready count", () => {
  const later = fc.integer({ min: NOW, max: NOW + 31 * DAY_MS });
  fc.assert(
    fc.property(dueTimes, later, (times, at) => {
      const snapshot = { readyCount: 1, dueTimes: times };
      const instants = timelineOf(snapshot, NOW).map((entry) => entry.at);
      expect(instants).toEqual([...new Set(instants)].sort((a, b) => a - b));
      const shown = instants.findLast((instant) => instant <= at);
      expect(readyAt(snapshot, shown)).toBe(
        1 + times.filter((due) => due <= at).length,
      );
    }),
    { seed: 1 },
  );
});
