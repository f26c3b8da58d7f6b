import { buildBrowserApp } from "../../../dev/tools/browser-site";
import { buildServer } from "../../../server/build/build-server";

export default async function buildOnce() {
  await Promise.all([buildServer(), buildBrowserApp("--no-minify")]);
}
