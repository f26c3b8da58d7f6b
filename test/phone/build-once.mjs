import { tsImport } from "tsx/esm/api";

/** The server's threads run its built files. */
export default async function buildOnce() {
  const { buildServer } = await tsImport("../../server/build/build-server.ts", import.meta.url);
  await buildServer();
}
