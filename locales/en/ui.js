export default {
  leaveTitle: "Discard what you typed?",
  keepEditing: "Keep editing",
  undo: {
    label: "Undo",
    toast: { skipped: "Skipped %{name}", bought: "Bought %{name}" },
    announcement: {
      skipped: "Skipped %{name}. Undo is available for 10 seconds.",
      bought: "Bought %{name}. Undo is available for 10 seconds.",
    },
  },
};
