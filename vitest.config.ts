import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";
import { BaseSequencer, type TestSpecification } from "vitest/node";

const SERVER_TESTS = fileURLToPath(new URL("test/", import.meta.url));

/** Tests with a server often wait for it, so the pure ones are kept to fill the cores at the end. */
class PureTestsLast extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = ({ moduleId }: TestSpecification) => (moduleId.startsWith(SERVER_TESTS) ? 0 : 1);
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("mobile-app", import.meta.url)) } },
  test: {
    include: ["**/*.test.ts"],
    exclude: ["**/node_modules/**", "test/phone/**"],
    globalSetup: "test/support/build-once.ts",
    setupFiles: "test/support/before-each-file.ts",
    // Each worker runs servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    sequence: { sequencer: PureTestsLast },
    isolate: false,
    unstubEnvs: true,
    // These only end a test that hangs, so they leave room for a slow or busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000, interval: 20 } },
  },
});
