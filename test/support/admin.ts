import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Runs the built admin program on a world's database, and resolves with what it prints. */
export async function runAdmin({ databaseUrl }, ...args) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["server/dist/admin.js", ...args],
    { env },
  );
  return stdout.trim();
}
