export default {
  kept: "Money kept",
  next: "Next up",
  ready: "Ready",
  readyCount: {
    zero: "None ready yet",
    one: "1 ready to decide",
    other: "%{count} ready to decide",
  },
  readyOn: "Ready on %{day}",
  emptyTitle: "Nothing waiting",
  emptyHint: "Tap to stash something",
};
