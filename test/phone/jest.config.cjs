const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: `${__dirname}/../..`,
  roots: ["<rootDir>/test/phone", "<rootDir>/mobile-app"],
  testMatch: ["<rootDir>/test/phone/*.test.tsx"],
  testEnvironment: "<rootDir>/test/phone/environment.mjs",
  transform: {
    "/node_modules/(react-native|@react-native)/(?!Libraries/Renderer/implementations/).*\\.js$": [
      "babel-jest",
      {
        presets: [require.resolve("expo/internal/babel-preset")],
        caller: { name: "metro", bundler: "metro", engine: "hermes", platform },
      },
    ],
    "\\.[jt]sx?$": ["<rootDir>/test/phone/quick-transform.cjs", { platform }],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!.*(react-native|expo|navigation|flash-list|sentry|supercluster|kdbush))",
    "/node_modules/(@react-native/babel-preset|@testing-library)/",
  ],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/mobile-app/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/phone/native-stubs.tsx"],
});

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: `${__dirname}/build-once.mjs`,
  // The first test also compiles every library.
  testTimeout: 300_000,
  maxWorkers: 2,
};
