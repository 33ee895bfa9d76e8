import range from "lodash/range";
import { randomUUID } from "node:crypto";
import { weekAnnouncedAt, WEEKLY_ID } from "../../rules/reminders";
import { decideItem } from "../../services/commands/decisions";
import { stashItem } from "../../services/commands/items";
import { changeSettings } from "../../services/commands/settings";
import { read } from "../../services/db/connection";
import { overviewStore } from "../../services/sync/live";
import { forgetArmed } from "../../services/notifier/syncNotifications";
import {
  readList,
  readPatternSections,
} from "../../services/queries/itemLists";
import { readWeek, readWeekRest } from "../../services/queries/weekly";
import { sync } from "../../services/sync";
import { addDays } from "../../utils/dates";
import { rowsOf, seed } from "../support/data";
import Notifier from "../support/doubles/notifier";
import { HOUR } from "../support/time";
import { local, travelTo, ZONES } from "../support/zones";

// The Monday and the length in hours of each week of 2027 in which the clocks change.
const CLOCK_CHANGES = {
  "America/New_York": [
    ["2027-03-08", 167],
    ["2027-11-01", 169],
  ],
  "Pacific/Auckland": [
    ["2027-09-20", 167],
    ["2027-03-29", 169],
  ],
  "Asia/Kolkata": [["2027-03-08", 168]],
  "America/Santiago": [
    ["2027-08-30", 167],
    ["2027-03-29", 169],
  ],
};

const skipAt = async (time, priceMinor) => {
  jest.setSystemTime(time);
  const id = randomUUID();
  await stashItem({
    id,
    title: "Desk lamp",
    priceMinor,
    currency: "USD",
    categoryId: rowsOf("categories")[0].id,
    listId: rowsOf("lists")[0].id,
    cooldownMinutes: 1440,
  });
  await decideItem(id, "skipped");
};

const summaryOf = (week) =>
  read(async (db) => {
    const view = { ...overviewStore.getState(), week, currency: "USD" };
    return { ...(await readWeek(db, view)), ...(await readWeekRest(db, view)) };
  });

const keptByDay = async (week) => {
  const { days } = await summaryOf(week);
  expect(days.map(({ stashed }) => stashed)).toEqual(
    days.map(({ skipped }) => skipped),
  );
  return range(7).map(
    (index) =>
      days.find(({ day }) => day === addDays(week, index))?.skipped.minor ?? 0,
  );
};

const weeklyEntry = async () =>
  (await Notifier.pending()).find(({ id }) => id === WEEKLY_ID);

/** Syncs, as an open or a background run does, and gives the time that the notification is set for. */
const armedAfterSyncAt = async (time) => {
  jest.setSystemTime(local(time));
  await sync();
  return Date.parse((await weeklyEntry()).dueAt);
};

beforeEach(() => seed());

describe.each(ZONES)("in %s", (zone) => {
  beforeEach(() => travelTo(zone));
  const weeks = [["2026-12-28", 168], ...CLOCK_CHANGES[zone]];

  test.each(weeks)(
    "the week of %s, %i hours long, runs from Monday 00:00 to Sunday 23:59",
    async (week, hours) => {
      const [before, after] = [addDays(week, -7), addDays(week, 7)];
      const start = local(`${week}T00:00`);
      const end = local(`${after}T00:00`);
      expect(end - start).toBe(hours * HOUR);

      await skipAt(start - 1, 1);
      await skipAt(start, 20);
      await skipAt(local(`${addDays(week, 6)}T23:59`), 300);
      await skipAt(end, 4000);

      expect(await keptByDay(before)).toEqual([0, 0, 0, 0, 0, 0, 1]);
      expect(await keptByDay(week)).toEqual([20, 0, 0, 0, 0, 0, 300]);
      expect(await keptByDay(after)).toEqual([4000, 0, 0, 0, 0, 0, 0]);
      expect((await summaryOf(week)).keptByEnd.minor).toBe(321);
    },
  );

  test.each(weeks)(
    "the week of %s is announced at 09:00 on the Monday after",
    async (week) => {
      const armed = await armedAfterSyncAt(`${addDays(week, 2)}T12:00`);
      expect(armed).toBe(local(`${addDays(week, 7)}T09:00`));
      expect(weekAnnouncedAt(armed)).toBe(week);
    },
  );

  test.each(weeks)(
    "what comes due in the week of %s ends with its Sunday",
    async (week) => {
      const end = local(`${addDays(week, 7)}T00:00`);
      const dueAt = (time) => ({ stashedAt: time - 24 * HOUR, days: 1 });
      const [inTime] = await seed(dueAt(end - 1), dueAt(end));
      jest.setSystemTime(end - HOUR);
      await sync();
      const { next } = await summaryOf(week);
      const due = await read((db) =>
        readList(db, { list: "due", to: addDays(week, 6), limit: 9 }),
      );
      expect(next.dueCount).toBe(1);
      expect(due.map(({ id }) => id)).toEqual([inTime.id]);
    },
  );

  describe.each(ZONES.filter((other) => other !== zone))("then in %s", (to) => {
    test("history stays where it was, and the notification moves to 09:00 there", async () => {
      await skipAt(local("2027-01-03T23:59"), 1);
      await skipAt(local("2027-01-04T00:00"), 20);
      await armedAfterSyncAt("2027-01-05T12:00");

      travelTo(to);
      expect(await armedAfterSyncAt("2027-01-07T12:00")).toBe(
        local("2027-01-11T09:00"),
      );
      expect(await keptByDay("2026-12-28")).toEqual([0, 0, 0, 0, 0, 0, 1]);
      expect(await keptByDay("2027-01-04")).toEqual([20, 0, 0, 0, 0, 0, 0]);
    });

    test("late stashes stay late, and a week's pattern lists what it counts", async () => {
      for (const day of range(8))
        await skipAt(local(`2027-01-03T23:5${day}`), 1);
      await skipAt(local("2027-01-04T00:00"), 20);

      travelTo(to);
      const { pattern } = await summaryOf("2026-12-28");
      expect(pattern).toMatchObject({
        kind: "when",
        group: "22",
        count: 8,
        total: 8,
      });
      const [heading, ...items] = await read((db) =>
        readPatternSections(db, {
          candidate: pattern,
          to: pattern.to,
          currency: "USD",
          offset: 0,
          limit: 30,
        }),
      );
      expect([heading.total.count, items.length]).toEqual([8, 8]);
    });
  });
});

test("in Santiago, the Sunday with no midnight starts at 01:00", async () => {
  travelTo("America/Santiago");
  const start = local("2027-09-05T00:00");
  expect(new Date(start).getHours()).toBe(1);
  await skipAt(start - 1, 1);
  await skipAt(start, 20);
  expect(await keptByDay("2027-08-30")).toEqual([0, 0, 0, 0, 0, 1, 20]);
});

test("a decision dated before its stash, after flying west, starts the history", async () => {
  travelTo("Pacific/Auckland");
  const [{ id }] = await seed({ stashedAt: local("2027-01-04T00:30") });
  travelTo("America/New_York");
  jest.setSystemTime(local("2027-01-03T22:00"));
  await decideItem(id, "skipped");
  expect(overviewStore.getState().firstDay).toBe("2027-01-03");
});

describe("the Monday notification", () => {
  beforeEach(() => travelTo("America/New_York"));

  test("follows notifyWeekly, carries no figures and repeats", async () => {
    await skipAt(local("2027-01-05T12:00"), 4500);
    await sync();
    const { title, body } = await weeklyEntry();
    expect(title + body).not.toMatch(/\d/);

    jest.setSystemTime(local("2027-01-11T09:00"));
    expect(Notifier.fireDue()).toHaveLength(1);
    expect(await armedAfterSyncAt("2027-01-11T09:01")).toBe(
      local("2027-01-18T09:00"),
    );

    for (const notifyWeekly of [false, true]) {
      await changeSettings({ notifyWeekly });
      await sync();
      expect(Boolean(await weeklyEntry())).toBe(notifyWeekly);
    }
  });

  test("is left alone, even by a new launch, while it may only be late", async () => {
    const armed = await armedAfterSyncAt("2027-01-06T12:00");
    forgetArmed();
    expect(await armedAfterSyncAt("2027-01-11T09:30")).toBe(armed);
  });

  test("is re-armed on a Monday morning after travel", async () => {
    await armedAfterSyncAt("2027-01-06T12:00");
    travelTo("Asia/Kolkata");
    expect(await armedAfterSyncAt("2027-01-11T09:30")).toBe(
      local("2027-01-18T09:00"),
    );
  });

  test.each([
    ["2027-01-06T12:00", "2027-01-11T09:00"],
    ["2027-01-11T09:30", "2027-01-18T09:00"],
    ["2027-06-02T12:00", "2027-06-07T09:00"],
  ])("follows a clock changed to %s", async (time, next) => {
    await armedAfterSyncAt("2027-03-03T12:00");
    expect(await armedAfterSyncAt(time)).toBe(local(next));
  });
});
