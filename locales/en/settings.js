export default {
  title: "Settings",
  shopping: "Shopping",
  currencyHint: "For new items. Saved ones keep theirs.",
  defaultWait: "Default cooldown",
};
