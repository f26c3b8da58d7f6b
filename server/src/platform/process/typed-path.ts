import { resolve } from "node:path";

/** A path from the command line. npm runs scripts in their package, and notes the caller's folder. */
export function typedPath(path: string): string {
  const { INIT_CWD = ".", npm_package_json: manifest } = process.env;
  return resolve(manifest === resolve("package.json") ? INIT_CWD : ".", path);
}
