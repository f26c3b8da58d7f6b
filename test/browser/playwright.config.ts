import { defineConfig } from "@playwright/test";
import { findChromium } from "../../dev/tools/chromium";

// A page lives for seconds, in which optimising its code costs more than it saves.
const OPTIMISE_LATE =
  "--js-flags=--invocation-count-for-maglev=10000 --invocation-count-for-turbofan=50000";

const FINISH = "finish*.spec.ts";

export default defineConfig({
  globalSetup: "./support/build-once.ts",
  fullyParallel: true,
  forbidOnly: true,
  // A test waits for about a fifth of its time, so it takes three to fill two cores.
  workers: 3,
  projects: [
    { name: "stories", testIgnore: FINISH },
    { name: "finish", testMatch: FINISH },
  ],
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", OPTIMISE_LATE] },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    screenshot: "only-on-failure",
  },
});
