export default {
  title: "Settings",
  shopping: "Shopping",
  currencyHint: "For new items. Saved ones keep theirs.",
  defaultWait: "Default cooldown",

  theme: {
    title: "Appearance",
    system: "System",
    light: "Light",
    dark: "Dark",
  },

  categories: {
    title: "Categories",
    builtIn: "Built in",
    add: "Add category",
    addTitle: "New category",
    rename: "Rename",
    renameTitle: "Rename category",
    name: "Name",
    taken: "You already have “%{name}”.",
    notCustom: "Only your own categories can be changed.",
    deleteTitle: "Delete “%{name}”?",
    deleteMessage: "Its items and purchases move to Other.",
  },
};
