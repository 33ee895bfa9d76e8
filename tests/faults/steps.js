// An endless run of commands, shared by the process that writes and the test that checks it.

const STEPS = [
  {
    command: "stashItem",
    after: { state: "waiting", cooldownMinutes: 1440, reflectionNote: null },
  },
  {
    command: "saveNote",
    argument: "n".repeat(2000),
    after: { reflectionNote: "n".repeat(2000) },
  },
  { command: "extendWait", argument: 7, after: { cooldownMinutes: 8 * 1440 } },
  { command: "decideItem", argument: "skipped", after: { state: "skipped" } },
  { command: "undoDecision", after: { state: "waiting" } },
  { command: "decideItem", argument: "skipped", after: { state: "skipped" } },
];

/** Step `number` as `{ command, id, argument, after }`. `after` is what it changes in the item. */
const stepAt = (number) => ({
  id: `item-${Math.floor(number / STEPS.length)}`,
  ...STEPS[number % STEPS.length],
});

/** The items that the first `count` steps leave. */
const itemsAfter = (count) => {
  const items = {};
  for (let number = 0; number < count; number++) {
    const { id, after } = stepAt(number);
    items[id] = { id, ...items[id], ...after };
  }
  return Object.values(items);
};

module.exports = { itemsAfter, stepAt };
