// Random sequences of commands on real SQLite, checked after every step against a plain model.
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import clock from "../../services/device/clock";
import {
  decideItem,
  extendWait,
  undoDecision,
} from "../../services/commands/decisions";
import { deleteItem, editItem, stashItem } from "../../services/commands/items";
import { closeDatabase } from "../../services/db/connection";
import { overviewStore } from "../../services/sync/live";
import Notifier from "../../services/notifier";
import { forgetArmed } from "../../services/notifier/syncNotifications";
import { sync, syncEffects } from "../../services/sync";
import { rowsOf } from "../support/data";
import { resetNotifier } from "../support/doubles/notifier";
import { sqlite } from "../support/doubles/sqlite";
import { DAY, HOUR, MINUTE, START } from "../support/time";

// Drawing the widget would take most of this test's time, and it has tests of its own.
jest.mock("../../services/widget", () => ({ syncWidget: async () => {} }));

const isOpen = ({ state }) => state === "waiting" || state === "ready";
const isFull = (model) => model.items.filter(isOpen).length >= 5;

const STEPS = {
  async stash(model, _, { priceMinor, currency, days }) {
    const { categories, lists } = overviewStore.getState();
    const id = randomUUID();
    const outcome = await stashItem({
      id,
      title: "Thing",
      priceMinor,
      currency,
      imageUri: null,
      sourceUrl: null,
      categoryId: categories[0].id,
      listId: lists[0].id,
      cooldownMinutes: days * 1440,
    });
    expect(outcome).toBe(isFull(model) ? "draft" : "stashed");
    if (outcome === "draft") return;
    model.items.push({
      id,
      priceMinor,
      currency,
      state: "waiting",
      stashed: model.now,
      due: model.now + days * DAY,
    });
  },
  async edit(model, item, { priceMinor, currency, days }) {
    await editItem(item.id, {
      priceMinor,
      currency,
      cooldownMinutes: days * 1440,
    });
    Object.assign(item, { priceMinor, currency });
    const due = item.stashed + days * DAY;
    if (isOpen(item) && due !== item.due)
      Object.assign(item, { due, state: "waiting" });
  },
  async extend(model, item, { days }) {
    await extendWait(item.id, days);
    if (!isOpen(item)) return;
    const length = Math.max(model.now, item.due) + days * DAY - item.stashed;
    Object.assign(item, {
      state: "waiting",
      due: item.stashed + Math.ceil(length / MINUTE) * MINUTE,
    });
  },
  async decide(model, item, { outcome }) {
    await decideItem(item.id, outcome);
    if (isOpen(item))
      Object.assign(item, {
        state: outcome,
        undo: { to: item.state, at: model.now },
      });
  },
  async undo(model, picked) {
    const item = model.items.find(({ undo }) => undo) ?? picked;
    await undoDecision(item.id);
    if (item.undo) Object.assign(item, { state: item.undo.to, undo: null });
  },
  async delete(model, item) {
    await deleteItem(item.id);
    model.items.splice(model.items.indexOf(item), 1);
  },
  async clock(model, _, { jump }) {
    model.now += jump;
    Notifier.fireDue();
    await sync();
  },
  async relaunch() {
    await closeDatabase();
    forgetArmed();
    await sync();
  },
};
const NEEDS_NO_ITEM = ["stash", "clock", "relaunch"];

const settleModel = (model) => {
  for (const item of model.items) {
    if (item.state === "waiting" && model.now >= item.due) item.state = "ready";
    const age = item.undo && model.now - item.undo.at;
    if (item.undo && (age < 0 || age >= 10_000 || isFull(model)))
      item.undo = null;
  }
};

const check = async (model) => {
  const { kept, counts, undos } = overviewStore.getState();
  const having = (wanted) =>
    model.items.filter(({ state }) => state === wanted);
  const keptIn = (code) =>
    having("skipped").reduce(
      (sum, item) => sum + (item.currency === code ? item.priceMinor : 0),
      0,
    );
  const stamp = (id, due) => `${id} ${new Date(due).toISOString()}`;

  expect({
    items: rowsOf("items").map(
      ({ id, state, dueAt }) => `${stamp(id, dueAt)} ${state}`,
    ),
    kept: [kept.minor, kept.others[0]?.minor ?? 0],
    reminders: (await Notifier.pending())
      .map(({ id, dueAt }) => stamp(id, dueAt))
      .sort(),
    undos: undos.map(({ itemId }) => itemId).sort(),
    badge: Notifier.badge,
  }).toEqual({
    items: model.items.map(
      ({ id, state, due }) => `${stamp(id, due)} ${state}`,
    ),
    kept: [keptIn("USD"), keptIn("EUR")],
    reminders: having("waiting")
      .map(({ id, due }) => stamp(id, due))
      .sort(),
    undos: model.items
      .filter(({ undo }) => undo)
      .map(({ id }) => id)
      .sort(),
    badge: having("ready").length,
  });
  expect(counts.active).toBeLessThanOrEqual(5);
};

const step = fc.record({
  name: fc.constantFrom(
    ...Object.keys(STEPS),
    "stash",
    "stash",
    "stash",
    "stash",
    "decide",
    "decide",
  ),
  target: fc.nat(20),
  priceMinor: fc.option(fc.nat(99_999)),
  currency: fc.constantFrom("USD", "USD", "EUR"),
  days: fc.constantFrom(1, 7),
  outcome: fc.constantFrom("skipped", "bought"),
  jump: fc.constantFrom(
    1,
    4000,
    9999,
    10_000,
    HOUR,
    DAY,
    8 * DAY,
    -1,
    -2 * DAY,
  ),
});

test("money kept, the free limit, Undo and the reminders hold through random sequences", async () => {
  let model = { now: START };
  const now = jest.spyOn(clock, "now").mockImplementation(() => model.now);
  await sync();

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 6, maxLength: 24, size: "max" }),
      async (steps) => {
        model = { now: START, items: [] };
        sqlite.handle.exec("DELETE FROM items; DELETE FROM drafts");
        sqlite.log.length = 0;
        resetNotifier();
        await sync();

        for (const { name, target, ...values } of steps) {
          const item = model.items[target % model.items.length];
          if (!item && !NEEDS_NO_ITEM.includes(name)) continue;
          await STEPS[name](model, item, values);
          await syncEffects();
          settleModel(model);
          await check(model);
        }
      },
    ),
    { seed: 2027, numRuns: process.env.FULL_TESTS ? 1000 : 60 },
  );
  now.mockRestore();
}, 600_000);
