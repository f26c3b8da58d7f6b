import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("mobile-app", import.meta.url)) } },
  test: {
    include: ["**/*.test.ts"],
    exclude: ["**/node_modules/**", "test/phone/**"],
    globalSetup: "test/support/build-once.ts",
    setupFiles: "test/support/before-each-file.ts",
    // Each worker runs servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    isolate: false,
    unstubEnvs: true,
    // These only end a test that hangs, so they leave room for a slow or busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000, interval: 20 } },
  },
});
