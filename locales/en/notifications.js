export default {
  dueTitle: "Do you still want it?",
  dueBody: "%{name}, %{price}. The wait is over.",
  dueBodyNoPrice: "%{name}. The wait is over.",
  actions: { skip: "Skip it", buy: "Buy it", wait: "Wait a day" },
  weeklyTitle: "Your weekly summary is ready",
  weeklyBody: "See what you stashed, skipped and bought last week.",
  dueChannel: "Waits that end",
  weeklyChannel: "Weekly summary",
};
