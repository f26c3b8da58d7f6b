import { createServer, type Socket } from "node:net";
import { MINUTE_MS } from "@vanwarden/contract";
import type { Context } from "../../platform/context";
import { batchEach } from "../../platform/database/batcher";
import { createRareWarnings } from "../../platform/process/rare-warnings";
import { findByImeis } from "../../units/tracker-registry";
import type { TrackerPort } from "../../units/unit-port";
import { createStoringTurns } from "./storing-turns";
import { type Gateway, TrackerConnection } from "./tracker-connection";

const MAX_AWAITING_HANDSHAKE = 4096;

const SOCKET_OPTIONS = {
  noDelay: true,
  // A device that has said all it has still gets its acknowledgements.
  allowHalfOpen: true,
  // A mobile link can die without a word.
  keepAlive: true,
  keepAliveInitialDelay: 5 * MINUTE_MS,
};

/** Serves Teltonika's trackers, with a TCP server that is not listening yet. */
export function openTeltonikaGateway(context: Context, port: TrackerPort) {
  const connections = new Set<TrackerConnection>();
  const awaitingHandshake = new Set<TrackerConnection>();
  const gateway: Gateway = {
    port,
    clock: context.clock,
    inTurn: createStoringTurns(),
    warn: createRareWarnings(context),
    findTracker: batchEach(findByImeis.bind(null, context.db)),
  };

  async function serve(socket: Socket) {
    // A real device names itself at once, so the one that has been silent longest makes room.
    const [oldest] = awaitingHandshake;
    if (oldest && awaitingHandshake.size >= MAX_AWAITING_HANDSHAKE) {
      awaitingHandshake.delete(oldest);
      oldest.close();
    }
    const connection = new TrackerConnection(gateway, socket, () => {
      awaitingHandshake.delete(connection);
    });
    for (const set of [connections, awaitingHandshake]) set.add(connection);
    await connection.finished;
    for (const set of [connections, awaitingHandshake]) set.delete(connection);
  }

  const server = createServer(SOCKET_OPTIONS, serve);
  return {
    server,

    /** Applies a change to one tracker's installation or, without an IMEI, any that were missed. */
    reload(imei?: string) {
      for (const connection of connections)
        if (!imei || connection.imei === imei) void connection.reload();
    },

    async close() {
      server.close();
      await Promise.all([...connections].map((connection) => connection.stop()));
    },
  };
}
