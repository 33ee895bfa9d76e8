export default {
  title: "Cooldown Pro",
  section: "Pro",
  unreachable: "Store unreachable, try again",
  needed: "That needs Pro.",
  upgrade: "Upgrade to Pro",
  renew: "Renew Pro",
  switchToLifetime: "Switch to lifetime",
  check: "Check again",
  restore: "Restore purchases",
  waitsOffer: "Short waits and lists with Pro",

  status: {
    free: "Free plan",
    freeDetail: "Up to %{limit} items at a time",
    lapsed: "Pro has ended",
    lapsedDetail: "Your items, lists and spending are all still here",
    active: "Pro is active",
    unconfirmed: "Connect to confirm Pro",
    unconfirmedDetail:
      "The store hasn't been reached for 30 days. Pro comes back as soon as it confirms your purchase.",
  },
  paidUntil: {
    yearly: "Yearly, paid until %{day}",
    monthly_legacy: "Monthly, paid until %{day}",
  },
  plans: {
    yearly: "Yearly",
    lifetime: "Lifetime",
    monthly_legacy: "Monthly",
  },
  prices: {
    yearly: "Yearly: %{price} a year",
    lifetime: "Lifetime: %{price} once",
  },
  noPrices: "Prices appear once the store answers.",
  waiting: "Waiting for the store…",
  outcomes: {
    purchased: "Pro is active",
    restored: "Pro is restored",
    nothing: "The store has no active Pro purchase for this account.",
    pending: "Your purchase is pending. Pro unlocks when the store clears it.",
  },

  reasons: {
    general: "Get more from every wait",
    waits: "Short waits and lists come with Pro",
    lists: "Cooldown lists come with Pro",
    spending: "Spending comes with Pro",
    lifetime: "Pay once and keep Pro",
  },
  benefits: {
    unlimited: "Stash as many items as you like",
    lists: "Cooldown lists, each with its own wait",
    waits: "Waits as short as 10 minutes",
    spending: "Spending and a monthly budget",
  },
  testStore: "This is a test store. No money is charged.",
  renewal:
    "Yearly renews each year at the store's price until you cancel. Cancel in the store's subscription settings at least 24 hours before it renews. Lifetime is one payment.",
  stillSubscribed:
    "Buying lifetime does not cancel your subscription. After the purchase, cancel it on the store's subscription page, which opens next.",
  cancelSubscription:
    "Your subscription still renews until you cancel it in the store's subscription settings.",

  terms: {
    title: "Terms",
    parts: [
      [
        "What Cooldown is",
        "Cooldown helps you wait before buying. It never holds or moves money, and its scores and totals are not financial advice. Details read from a shop's page can be wrong, so check them before you buy.",
      ],
      [
        "Paying for Pro",
        "Your device's app store takes the payment, at the price it shows and under its own terms. Pro belongs to that store account, and Restore purchases brings it to your other devices on the same store.",
      ],
      [
        "Renewing and cancelling",
        "A subscription renews by itself until you cancel it in the store's subscription settings, at least 24 hours before it renews. Deleting the app or buying lifetime does not cancel it. Ask the store for refunds.",
      ],
      [
        "When Pro ends",
        "Your items, lists and spending stay, and running waits finish. New saves follow the free plan, and lists and Spending become read-only.",
      ],
    ],
  },
  privacy: {
    title: "Privacy",
    parts: [
      [
        "Your data stays here",
        "Everything you stash is stored on this device and left out of cloud backups. There is no account, advertising or analytics.",
      ],
      [
        "What uses the network",
        "When you add a link, the app fetches that page and its photo, without cookies. The shop sees the request and your IP address. The app also asks your device's app store for prices and for your plan. It never sees your payment details.",
      ],
      [
        "Snapshots",
        "Cooldown keeps snapshots of your records on this device, so that it can undo a restore or repair damage. A deleted item stays in them for 7 days, or for 30 days in one made before a restore, a repair or an update, and goes when you next open the app after that.",
      ],
      [
        "Moving or removing it",
        "Back up everything, in Settings, makes a file that you choose where to send. Delete all data removes everything from this device at once, snapshots included, apart from the record that you have Pro.",
      ],
    ],
  },

  lists: {
    title: "Cooldown lists",
    list: "List",
    all: "All lists",
    add: "New list",
    edit: "Edit list",
    name: "List name",
    taken: "You already have a list called “%{name}”.",
    gone: "That list was deleted.",
    keepsDefault: "The default list can't be deleted.",
    defaultWait: "%{wait} · your default cooldown",
    hint: "Choosing a list sets an item's wait. Changing a list never moves a wait that is running.",
    readOnly: "Adding and changing lists needs Pro.",
    moveUp: "Move up",
    moveDown: "Move down",
    moved: "%{name} is now %{position} of %{total}",
    deleteTitle: "Delete “%{name}”?",
    deleteMessage: "Its items move to “%{name}” and keep their waits.",
    empty: "Nothing here from “%{name}”",
    showAll: "Show all lists",
  },
};
