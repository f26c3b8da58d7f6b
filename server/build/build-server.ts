import { rename, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import manifest from "../package.json" with { type: "json" };
import { COASTS_FILE, GAZETTEER_FILE } from "../src/paths";
import { packCoasts } from "./pack-coasts";
import { packTowns } from "./pack-towns";

/** A server that starts meanwhile must not read half a file. */
async function writeWhole(file: string, content: Buffer): Promise<void> {
  const draft = `${file}.${process.pid}`;
  await writeFile(draft, content);
  await rename(draft, file);
}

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
    // Every thread loads zod, which as a package is a hundred files.
    external: Object.keys(manifest.dependencies).filter((name) => name !== "zod"),
    platform: "node",
    format: "esm",
    target: "node20",
  });
  await writeWhole(GAZETTEER_FILE, await packTowns());
  await writeWhole(COASTS_FILE, packCoasts());
}
