const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "sonner-native",
];
const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/server", "<rootDir>/(dev/)?dist"],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx", "<rootDir>/services/device/**/*.test.ts"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test-utils/setUpNativeMocks.ts"],
    // A timer then fires only while findBy or waitFor advances the clock, which they do inside act.
    fakeTimers: {
      enableGlobally: true,
      doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testMatch: ["**/*.test.ts", "!**/services/device/**"],
      transform: {
        "\\.[jt]sx?$": ["babel-jest", { caller: { preserveEnvVars: true } }],
      },
      setupFilesAfterEnv: ["<rootDir>/test-utils/seedPropertyTests.ts"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
