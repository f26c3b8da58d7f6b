import { rename, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import { GAZETTEER_FILE } from "../src/paths";
import { packTowns } from "./pack-towns";

export async function buildServer(): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL("..", import.meta.url)),
    entryPoints: {
      main: "src/entry/main.ts",
      admin: "src/entry/admin/main.ts",
      worker: "src/entry/worker/main.ts",
    },
    outdir: "dist",
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
  });
  // A server that starts meanwhile must not read half a file.
  const draft = `${GAZETTEER_FILE}.${process.pid}`;
  await writeFile(draft, await packTowns());
  await rename(draft, GAZETTEER_FILE);
}
