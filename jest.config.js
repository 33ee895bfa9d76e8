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

const isFull = Boolean(process.env.FULL_TESTS);

const phone = (platform, files) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: { name: "metro", bundler: "jest", platform },
        plugins: [require.resolve("./tests/support/restartable")],
      },
    ],
  },
  testMatch: [`<rootDir>/tests/{screens,services}/**/${files}.test.js`],
  setupFiles: ["./tests/support/hermes.js", "./tests/support/quickStacks.js"],
  setupFilesAfterEnv: ["mocks/phone", "mocks/storage", "mocks/ui", "setup"].map(
    (name) => `./tests/support/${name}.js`,
  ),
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: "100%",
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...shared,
      displayName: "pure",
      testMatch: ["<rootDir>/tests/pure/**/*.test.js"],
      setupFiles: ["./tests/support/hermes.js"],
    },
    phone("ios", "*"),
    phone("android", isFull ? "*" : "*.both"),
  ],
};
