import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "../dev/servers/chromium.js";

// expo-camera runs here, on Chromium's fake video device.
const flowProject = {
  name: "flows",
  testDir: "flows",
  use: { launchOptions: getChromiumOptions(["--use-fake-device-for-media-stream"]) },
};

// With no video device, the preview's camera shows a drawn room.
export const screenTourProject = {
  name: "accessibility",
  testDir: "screens",
  timeout: 300_000,
  use: { launchOptions: getChromiumOptions(["--use-fake-device-for-media-stream=device-count=0"]) },
};

export default defineConfig({
  outputDir: "../test-results",
  globalSetup: "./support/globalSetup.js",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    permissions: ["camera", "clipboard-read", "clipboard-write"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [flowProject, screenTourProject],
});
