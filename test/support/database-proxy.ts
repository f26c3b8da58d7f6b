import { connect, createServer } from "node:net";
import pg from "pg";
import { onTestFinished } from "vitest";
import { listen } from "../../server/src/platform/http/listen";

const NO_FREE_CONNECTION = Buffer.from("E\0\0\0\x25SFATAL\0C53300\0Mtoo many clients\0\0");

/**
 * Stands between a server and PostgreSQL. It can cut the connections, silently swallow their bytes, or
 * refuse new ones as a full database does.
 */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const sockets = new Set();
  let fault = null;

  const faults = { cut: (socket) => socket.destroy(), stall: (socket) => socket.unpipe().resume() };
  const proxy = createServer((client) => {
    if (fault === "full")
      return client.on("error", () => {}).once("data", () => client.end(NO_FREE_CONNECTION));
    const upstream = host.startsWith("/")
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      sockets.add(socket.on("error", () => {}));
      faults[fault]?.(socket);
    }
  });
  const login = [user, password ?? ""].map(encodeURIComponent).join(":");
  const url = `postgres://${login}@127.0.0.1:${await listen(proxy, "127.0.0.1", 0)}/${database}`;

  function inject(kind) {
    fault = kind;
    for (const socket of sockets) faults[kind]?.(socket);
  }
  onTestFinished(() => {
    inject("cut");
    proxy.close();
  });

  return {
    url,
    inject,
    /** New connections work again. Stalled ones stay dead, as behind a firewall that forgot them. */
    mend() {
      fault = null;
    },
  };
}
