// Random sequences of commands on real SQLite, checked after every step against a plain model.
import fc from "fast-check";
import { isCatchUp } from "../../rules/notificationPlan";
import { saveNote } from "../../services/commands/answers";
import {
  decideItem,
  extendWait,
  markBoughtLater,
  undoDecision,
} from "../../services/commands/decisions";
import { editGoal, setGoal } from "../../services/commands/goal";
import { deleteItem, editItem, stashItem } from "../../services/commands/items";
import { overviewStore } from "../../services/sync/live";
import Notifier from "../../services/notifier";
import { sync, syncEffects } from "../../services/sync";
import { itemById, rowsOf } from "../support/data";
import { resetNotifier } from "../support/doubles/notifier";
import { sqlite } from "../support/doubles/sqlite";
import { endProcess } from "../support/process";
import { isBoughtLater, skipsForGoal } from "../support/recount";
import { DAY, HOUR, latency, MINUTE, START } from "../support/time";

// Drawing the widget would take most of this test's time, and it has tests of its own.
jest.mock("../../services/widget", () => ({ syncWidget: async () => {} }));

const isOpen = ({ state }) => state === "waiting" || state === "ready";
const isFull = (model) => model.items.filter(isOpen).length >= 5;

const skipNear = ({ items }, picked) =>
  [picked, ...items].find(({ state }) => state === "skipped");

const STEPS = {
  async stash(model, _, { priceMinor, currency, days, linkedToId = null }) {
    const { categories, lists } = overviewStore.getState();
    const id = `item-${model.made++}`;
    const outcome = await stashItem({
      id,
      title: "Thing",
      priceMinor,
      currency,
      linkedToId,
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
      linkedToId,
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
  again(model, picked, values) {
    const skip = skipNear(model, picked);
    return skip && STEPS.stash(model, null, { ...values, linkedToId: skip.id });
  },
  // A hurried decision: tapped twice, as the app comes forward or a note saves, on a slow disk.
  async decide(model, picked, { outcome, overlap }) {
    const item =
      isOpen(picked) || !overlap
        ? picked
        : (model.items.find(isOpen) ?? picked);
    const others = {
      sync,
      note: () => saveNote(item.id, "Hm"),
      twice: () => decideItem(item.id, "bought"),
    };
    latency.maxMs = overlap ? 3 : 0;
    await Promise.all([decideItem(item.id, outcome), others[overlap]?.()]);
    await syncEffects();
    latency.maxMs = 0;
    if (isOpen(item)) {
      const at = Date.parse(itemById(item.id).decidedAt);
      expect(at >= model.now && at <= Date.now()).toBe(true);
      Object.assign(item, {
        state: outcome,
        decidedAt: at,
        undo: { to: item.state, at },
      });
    }
    // The slow disk took time, in which a wait may have ended.
    model.now = Date.now();
    Notifier.fireDue();
    await sync();
  },
  async undo(model, picked) {
    const item = model.items.find(({ undo }) => undo) ?? picked;
    await Promise.all([undoDecision(item.id), undoDecision(item.id), sync()]);
    if (item.undo)
      Object.assign(item, { state: item.undo.to, undo: null, markedAt: null });
  },
  async mark(model, picked) {
    const item = skipNear(model, picked) ?? picked;
    await markBoughtLater(item.id, !item.markedAt);
    if (item.state === "skipped")
      item.markedAt = item.markedAt ? null : model.now;
  },
  async goal(model, _, { priceMinor, currency, days }) {
    const goal = priceMinor
      ? { name: "Lisbon", amountMinor: priceMinor, currency }
      : null;
    const isEdit = goal && model.goal && days === 1;
    await (isEdit ? editGoal : setGoal)(goal);
    model.goal = goal && {
      currency,
      setAt: isEdit ? model.goal.setAt : model.now,
    };
  },
  async delete(model, item) {
    await deleteItem(item.id);
    model.items.splice(model.items.indexOf(item), 1);
    for (const other of model.items) {
      if (other.linkedToId === item.id) other.linkedToId = item.linkedToId;
    }
  },
  async clock(model, _, { jump }) {
    jest.setSystemTime((model.now += jump));
    Notifier.fireDue();
    await sync();
  },
  async relaunch() {
    await endProcess();
    await sync();
  },
};
const NEEDS_NO_ITEM = ["stash", "goal", "clock", "relaunch"];

const settleModel = (model) => {
  for (const item of model.items) {
    if (item.state === "waiting" && model.now >= item.due) item.state = "ready";
    const age = item.undo && model.now - item.undo.at;
    if (item.undo && (age < 0 || age >= 10_000 || isFull(model)))
      item.undo = null;
  }
};

const sumIn = (items, code) =>
  items.reduce(
    (sum, item) => sum + (item.currency === code ? item.priceMinor : 0),
    0,
  );
const recount = (items) => [
  sumIn(items, "USD"),
  sumIn(items, "EUR"),
  items.length,
];
const shown = ({ minor, others, count }) => [
  minor,
  others[0]?.minor ?? 0,
  count,
];

const check = async (model) => {
  const { kept, boughtLater, goal, counts, undos } = overviewStore.getState();
  const having = (wanted) =>
    model.items.filter(({ state }) => state === wanted);
  const later = model.items.filter((item) => isBoughtLater(model.items, item));
  const stamp = (id, due) => `${id} ${new Date(due).toISOString()}`;

  expect({
    items: rowsOf("items").map(
      ({ id, state, dueAt }) => `${stamp(id, dueAt)} ${state}`,
    ),
    kept: shown(kept),
    boughtLater: shown(boughtLater),
    goal: goal && goal.keptMinor,
    reminders: (await Notifier.pending())
      .filter((entry) => !isCatchUp(entry))
      .map(({ id, dueAt }) => stamp(id, dueAt))
      .sort(),
    undos: undos.map(({ itemId }) => itemId).sort(),
    badge: Notifier.badge,
  }).toEqual({
    items: model.items.map(
      ({ id, state, due }) => `${stamp(id, due)} ${state}`,
    ),
    kept: recount(having("skipped")),
    boughtLater: recount(later),
    goal:
      model.goal &&
      sumIn(skipsForGoal(model.items, model.goal), model.goal.currency),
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
    "again",
    "decide",
    "decide",
    "decide",
  ),
  target: fc.nat(20),
  priceMinor: fc.option(fc.nat(99_999)),
  currency: fc.constantFrom("USD", "USD", "EUR"),
  days: fc.constantFrom(1, 7),
  outcome: fc.constantFrom("skipped", "skipped", "bought"),
  overlap: fc.constantFrom(null, "sync", "note", "twice"),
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

test("money kept, links, marks, the goal, the free limit, Undo and the reminders hold through random sequences", async () => {
  await sync();

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 6, maxLength: 24, size: "max" }),
      async (steps) => {
        jest.setSystemTime(START);
        const model = {
          now: START,
          items: [],
          made: 0,
          goal: { currency: "USD", setAt: START },
        };
        sqlite.handle.exec("DELETE FROM items; DELETE FROM drafts");
        sqlite.log.length = 0;
        resetNotifier();
        await setGoal({
          name: "Lisbon",
          amountMinor: 120_000,
          currency: "USD",
        });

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
}, 600_000);
