import { fileURLToPath } from "node:url";

// `src` and `dist` are siblings, so these hold for the source and for the bundle.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL("../migrations", import.meta.url));
export const GAZETTEER_FILE = fileURLToPath(new URL("../dist/towns.bin", import.meta.url));
export const COASTS_FILE = fileURLToPath(new URL("../dist/coasts.bin", import.meta.url));
export const WORKER_FILE = fileURLToPath(new URL("../dist/worker.js", import.meta.url));
