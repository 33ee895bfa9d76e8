export default {
  leaveTitle: "Discard what you typed?",
  keepEditing: "Keep editing",
};
