import { defineConfig } from "@playwright/test";
import { findChromium } from "../../dev/tools/chromium";

export default defineConfig({
  globalSetup: "./support/build-once.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 12_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
    actionTimeout: 12_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    screenshot: "only-on-failure",
  },
});
