const things = (sentence) => ({
  one: sentence("1 thing", "it"),
  other: sentence("%{count} things", "them"),
});

// A week's first sentence. Each has a form for when all, some or none of its items have a price.
const openings = (you) => ({
  skipped: {
    all: things((n) => `${you} let go of ${n} and kept <b>%{amount}</b>.`),
    some: things(
      (n) => `${you} let go of ${n} and kept at least <b>%{amount}</b>.`,
    ),
    none: things((n) => `${you} let go of ${n}.`),
  },
  bought: {
    all: things(
      (n, them) => `${you} decided on ${n} and bought ${them}, for %{amount}.`,
    ),
    some: things(
      (n, them) =>
        `${you} decided on ${n} and bought ${them}, for at least %{amount}.`,
    ),
    none: things((n, them) => `${you} decided on ${n} and bought ${them}.`),
  },
  stashed: {
    all: things(
      (n) => `${you} stashed ${n}, worth %{amount}, to decide on later.`,
    ),
    some: things(
      (n) =>
        `${you} stashed ${n}, worth at least %{amount}, to decide on later.`,
    ),
    none: things((n) => `${you} stashed ${n} to decide on later.`),
  },
});

const alsoBought = (you) => ({
  all: `${you} bought %{count}, for %{amount}.`,
  some: `${you} bought %{count}, for at least %{amount}.`,
  none: `${you} bought %{count}.`,
  nothing: `${you} bought nothing from your stash.`,
});

export default {
  title: "Weekly summary",
  range: "%{from} – %{to}",
  previous: "Previous week",
  next: "Next week",
  when: { current: "This week so far", last: "Last week" },

  story: {
    first: {
      ended: openings("In your first week, you"),
      running: openings("So far in your first week, you've"),
    },
    later: {
      ended: openings("You"),
      running: openings("So far this week, you've"),
    },
    then: { ended: alsoBought("You"), running: alsoBought("You've") },
    quiet: {
      ended: "Nothing was stashed, skipped or bought.",
      running: "Nothing has been stashed, skipped or bought so far.",
    },
  },
  quiet: "A quiet week",
  sum: "%{sum} + %{amount}",
  balance: "%{kept} kept and %{spent} spent",
  currency: "Currency of the bar",
  photo: { skipped: "Skipped: %{title}", bought: "Bought: %{title}" },
  more: "+%{count}",
  morePhotos: {
    skipped: "+%{count} more skipped",
    bought: "+%{count} more bought",
  },

  tile: {
    stashed: "Stashed: %{count}",
    skipped: "Skipped: %{count}",
    bought: "Bought: %{count}",
  },
  usual:
    "In a usual week you stash %{stashed}, skip %{skipped} and buy %{bought}.",

  goal: {
    moved: "%{name}: %{from}% to <b>%{to}%</b>",
    steady: "%{name}: <b>%{to}%</b>",
  },
  left: {
    ready: "%{ready} to decide",
    prompts: "%{prompts} to look back on",
    both: "%{ready} to decide, %{prompts} to look back on",
  },
  due: {
    one: "1 item comes due this week",
    other: "%{count} items come due this week",
  },
  elsewhere: {
    one: "1 outside purchase, for <b>%{amount}</b>",
    other: "%{count} outside purchases, for <b>%{amount}</b>",
  },
  budget: "%{month}: <b>%{spent}</b> of your %{budget} budget",

  days: "Day by day",
  day: "%{weekday}, %{date}",
  lookedBack: {
    one: "You looked back on 1 buy",
    other: "You looked back on %{count} buys",
  },
  answers: {
    glad: "%{count} glad",
    regret: "%{count} regretted",
    unsure: "%{count} not sure",
  },
  runningTotal: "Running total",
  keptBy: "Kept by %{day}",
  keptByNow: "Kept so far",

  items: { one: "1 item", other: "%{count} items" },
  keptAmount: "%{amount} kept",
  spentAmount: "%{amount} spent",
  counted: {
    stashed: "%{count} stashed",
    skipped: "%{count} skipped",
    bought: "%{count} bought",
  },
  opensItems: "Opens the items",

  upTo: "Up to %{day}",
  titles: { boughtLater: "Bought later", left: "Left to do" },
  lists: {
    stashed: "Stashed",
    skipped: "Skipped",
    bought: "Bought",
    kept: "Skipped in all",
    answered: "Looked back on",
    due: "Coming due",
    elsewhere: "Outside purchases",
    boughtLater: "Skipped, then bought later",
    ready: "To decide",
    prompts: "To look back on",
  },
  emptyLists: {
    everything: "Nothing stashed, skipped or bought",
    stashed: "Nothing stashed",
    skipped: "Nothing skipped",
    bought: "Nothing bought",
    kept: "Nothing skipped by then",
    answered: "No buys looked back on",
    due: "Nothing coming due",
    elsewhere: "No outside purchases",
    boughtLater: "No skips were bought later",
    left: "Nothing to decide or look back on",
    pattern: "No items are left in this pattern",
  },
  emptyListHint: "Go back to see the rest.",

  card: {
    title: "Last week's summary",
    dismiss: "Dismiss last week's summary",
  },

  share: {
    action: "Share this week",
    heading: "My week on Cooldown, %{range}",
    headingSoFar: "My week on Cooldown so far, %{range}",
    kept: "Money kept: %{amount}",
    stashed: "Stashed: %{facts}",
    skipped: "Skipped: %{facts}",
    bought: "Bought: %{facts}",
    copied: "Copied the summary, ready to paste.",
    failed: "Couldn't share the summary. Try again.",
  },
};
