const expo = require("eslint-config-expo/flat");
const globals = require("globals");
const { readdirSync } = require("node:fs");

// Each folder may import only from those after it in its list, so no circle can form.
const ORDERS = {
  ".": "app components services rules utils",
  components: `settings onboarding share stash progress weekly detail decide worthIt form lists data
    reminders kept patterns spending pro item inputs shell store skeleton ui`,
  services: `startup backup autofill commands export sync incoming notifier widget photos billing
    queries db wording device`,
  rules: "patterns export forms fields",
};

const zonesOf = (parent, order) => {
  const names = order.split(/\s+/);
  const unlisted = readdirSync(parent, { withFileTypes: true }).find(
    (entry) =>
      parent !== "." && entry.isDirectory() && !names.includes(entry.name),
  );
  if (unlisted)
    throw new Error(`Give ${parent}/${unlisted.name} a place in ORDERS.`);
  const folders = names.map((name) => `${parent}/${name}`);
  return folders.slice(1).map((target, index) => ({
    target,
    from: folders.slice(0, index + 1),
    message: "Imports run one way: see ORDERS in eslint.config.js.",
  }));
};
const zones = Object.entries(ORDERS).flatMap((entry) => zonesOf(...entry));

module.exports = [
  { ignores: ["dist/", "build/", ".expo/", "android/", "ios/"] },
  ...expo,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-named-as-default-member": "off",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["app/**/*.jsx", "components/**/*.jsx"],
    rules: { "react/jsx-no-literals": "error" },
  },
  {
    files: [
      "rules/**",
      "utils/**",
      "services/autofill/{extractProduct.js,page/**}",
    ],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native*", "expo*", "@expo/*"] },
      ],
    },
  },
  {
    files: ["*.js", "{bench,plugins,scripts,tests}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
];
