const defineProject = (platform, testDirectory) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/${testDirectory}/**/*.test.js`],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.js"],
  clearMocks: true,
});

module.exports = {
  projects: [
    defineProject("ios", "__tests__"),
    // Only the device services differ by platform.
    defineProject("android", "__tests__/services/device"),
  ],
  // With an empty cache, a file's first render also compiles React Native's lazy modules.
  testTimeout: 120_000,
};
