import { defineConfig } from "@playwright/test";
import { launchOptions } from "./test/support/chromium.js";

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  workers: "75%",
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    // Far from Eastern time, so that a date which shifts with the device's zone shows.
    timezoneId: "Pacific/Auckland",
    screenshot: "only-on-failure",
  },
});
