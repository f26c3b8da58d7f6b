import { once } from "node:events";
import { Server as HttpServer } from "node:http";
import type { AddressInfo, Server } from "node:net";
import { reasonOf } from "../database/errors";
import { OperatorError } from "../process/operator-error";

// After a restart, every unit connects at once.
const WAITING_CONNECTIONS = 4096;
// A proxy answers 502 if we close a connection just as it sends on it. Caddy keeps one for 2 minutes.
const IDLE_CONNECTION_MS = 180_000;

/** Resolves with the port, which the system chooses when 0 is asked for. */
export async function listen(
  server: Server,
  host: string,
  port: number,
  settingsPrefix = "",
): Promise<number> {
  if (server instanceof HttpServer) {
    server.keepAliveTimeout = IDLE_CONNECTION_MS;
    // This one counts for a spare connection that has not carried a request yet.
    server.headersTimeout = IDLE_CONNECTION_MS;
  }
  try {
    await once(server.listen({ host, port, backlog: WAITING_CONNECTIONS }), "listening");
  } catch (error) {
    throw new OperatorError(
      `Port ${port} on ${host} can't be used (${reasonOf(error)}): free it, or set another ${settingsPrefix}PORT or ${settingsPrefix}HOST.`,
    );
  }
  return (server.address() as AddressInfo).port;
}

/** Stops listening, and resolves once the requests in flight are answered or have had their time. */
export async function finishRequests(server: HttpServer, withinMs = 5000): Promise<void> {
  const sweeper = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), withinMs);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweeper);
  clearTimeout(deadline);
}
