import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { availableParallelism } from "node:os";
import { promisify } from "node:util";

export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

// Expo chooses NODE_ENV itself, and a test runner's would change the bundle.
const { NODE_ENV, ...inherited } = process.env;

export const EXPO_ENVIRONMENT = {
  ...inherited,
  // Babel makes much short-lived garbage.
  NODE_OPTIONS: `${inherited.NODE_OPTIONS ?? ""} --max-semi-space-size=64`,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_DEPENDENCY_VALIDATION: "1",
};

export function runExpo(folder: string | URL, args: string[], variables = {}) {
  const env = { ...EXPO_ENVIRONMENT, ...variables };
  return promisify(execFile)(process.execPath, [EXPO_CLI, ...args], { cwd: folder, env });
}

/** Metro would leave a core idle. */
export function exportWithExpo(folder: string | URL, args: string[], variables = {}) {
  return runExpo(
    folder,
    ["export", "--max-workers", String(availableParallelism()), ...args],
    variables,
  );
}
