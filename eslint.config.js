const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// Each layer may import only from those after it.
const LAYERS = ["app", "components", "services", "rules", "utils"];
const zones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports run one way: ${LAYERS.join(" → ")}.`,
}));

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
    files: ["rules/**", "utils/**", "services/autofill/extractProduct.js"],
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
