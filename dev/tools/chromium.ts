import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { OperatorError } from "../../server/src/platform/process/operator-error";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const onPath = NAMES.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)));
  const path = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);
  if (!path)
    throw new OperatorError("Chromium was not found: put it on PATH, or set CHROMIUM_PATH to it.");
  return path;
}
