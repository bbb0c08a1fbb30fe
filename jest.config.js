const esmPackages =
  "@noble|@scure|@exodus|@shopify|age-encryption|jschardet/dist|standard-navigation";

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/(dist|ios|android)/"],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "<rootDir>/__tests__/setup/resolver.js",
  // expo-router fakes the timers. They still run, so that work done in slices ends.
  fakeTimers: { advanceTimers: true },
  testMatch: ["**/__tests__/**/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/setup/hermes.ts", "<rootDir>/__tests__/setup/phone.ts"],
  transformIgnorePatterns: [
    `node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|${esmPackages}))`,
  ],
});

// Rules (*.test.ts) run once, on Node. Screens (*.test.tsx) run under each phone's preset.
module.exports = {
  globalSetup: "<rootDir>/__tests__/setup/timeZone.js",
  // With a cold cache, a file's first screen test also compiles the app.
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: "rules",
      testEnvironment: "node",
      testMatch: ["**/__tests__/**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/__tests__/setup/hermes.ts"],
      transform: { "\\.[jt]sx?$": ["babel-jest", { caller: { isServer: true, platform: "web" } }] },
      transformIgnorePatterns: [
        `node_modules/(?!(${esmPackages}|expo/virtual|content-disposition))`,
      ],
    },
    phone("ios"),
    phone("android"),
  ],
};
