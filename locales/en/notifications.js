export default {
  dueTitle: "Do you still want it?",
  dueBody: "%{name}, %{price}. The wait is over.",
  dueBodyNoPrice: "%{name}. The wait is over.",
  catchUpTitle: {
    one: "Do you still want it?",
    other: "Do you still want them?",
  },
  catchUpBody: {
    one: "%{name} is ready to decide.",
    other: "%{count} things are ready to decide, starting with %{name}.",
  },
  actions: { skip: "Skip it", buy: "Buy it", wait: "Wait a day" },
  weeklyTitle: "Your weekly summary is ready",
  weeklyBody: "See what you stashed, skipped and bought last week.",
  dueChannel: "Waits that end",
  quietChannel: "During quiet hours",
  weeklyChannel: "Weekly summary",
  banner: {
    off: "Notifications are off, so Cooldown can't tell you when a wait ends.",
    blocked:
      "Notifications are blocked. To hear when a wait ends, allow them in the browser's site settings.",
    turnOn: "Turn on",
    openSettings: "Open settings",
  },
  quiet: {
    title: "Quiet hours",
    off: "Off",
    span: "%{from} to %{to}",
    hint: "A wait that ends in these hours makes no sound. One reminder follows at %{time}. Waits shorter than a day always ring.",
    offHint: "With the same start and end, reminders ring at any hour.",
    turnOff: "Turn off",
    quietFrom: {
      name: "From %{time}",
      earlier: "Start earlier",
      later: "Start later",
    },
    quietTo: {
      name: "Until %{time}",
      earlier: "End earlier",
      later: "End later",
    },
  },
  settings: {
    title: "Notifications",
    notifyDue: "Cooldown ends",
    notifyDueHint: "When an item is ready to decide",
    notifyWeekly: "Weekly summary",
    notifyWeeklyHint: "On Mondays at %{time}",
    exact: "On-time reminders",
    exactHint:
      "Allow Cooldown under Alarms & reminders, or Android may deliver them late.",
    exactFailed:
      "Couldn't open it. Look for Alarms & reminders in your phone's settings.",
  },
};
