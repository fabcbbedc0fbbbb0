// The phone's time zone in every test.
process.env.TZ = "America/New_York";

const defineProject = (platform, testDirectory) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/${testDirectory}/**/*.test.js`],
  setupFilesAfterEnv: [
    "<rootDir>/__tests__/support/setup.js",
    "<rootDir>/__tests__/support/nativeMocks.js",
  ],
  clearMocks: true,
});

module.exports = {
  projects: [
    defineProject("ios", "__tests__"),
    // Only the device services differ by platform.
    defineProject("android", "__tests__/services/device"),
  ],
  // With an empty cache, a file's first render also compiles React Native's lazy modules.
  testTimeout: 300_000,
};
