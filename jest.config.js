const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "standard-navigation",
  "@shopify/flash-list",
  "i18n-js",
  "make-plural",
  "htmlparser2",
  "entities",
  "dom(handler|utils|elementtype|-serializer)",
  "@exodus/bytes",
  "country-to-currency",
];

const shared = {
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
  modulePathIgnorePatterns: ["<rootDir>/(build|dist)/"],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/{screens,services}/**/*.test.{js,jsx}"],
  setupFiles: ["./tests/support/hermes.js"],
  setupFilesAfterEnv: ["./tests/support/setup.js"],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "pure",
      testMatch: ["<rootDir>/tests/pure/**/*.test.js"],
      setupFiles: ["./tests/support/hermes.js"],
    },
    phone("ios"),
    phone("android"),
  ],
};
