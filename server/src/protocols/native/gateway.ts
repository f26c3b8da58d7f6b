import { type IncomingMessage, STATUS_CODES } from "node:http";
import type { Duplex } from "node:stream";
import { MAX_FRAME_BYTES } from "@vanwarden/contract";
import { type WebSocket, WebSocketServer } from "ws";
import type { Context } from "../../platform/context";
import { batchEach } from "../../platform/database/batcher";
import { checkLogins, type Login } from "../../units/registry";
import type { UnitPort } from "../../units/unit-port";
import { createBacklogTurns } from "./backlog-turns";
import { createPositionTurns } from "./position-turns";
import { type Gateway, UnitConnection } from "./unit-connection";

const PING_EVERY_MS = 60_000;
const CLOSE_WITHIN_MS = 1000;

export function refuseUpgrade(socket: Duplex, status: number): void {
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0`;
  socket.end(`${head}\r\n\r\n`, () => socket.destroy());
}

function readLogin(authorization = ""): Login | null {
  const text = Buffer.from(/^Basic +(\S+)$/i.exec(authorization)?.[1] ?? "", "base64").toString();
  const [, serial, key] = /^(\d{10}):(.+)$/.exec(text) ?? [];
  return serial && key ? { serial, key } : null;
}

/** Accepts the WebSockets of units that speak our own protocol. */
export function openNativeGateway(context: Context, port: UnitPort) {
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const checkLogin = batchEach(checkLogins.bind(null, context));
  const connections = new Set<UnitConnection>();
  const suspected = new Set<string>();
  const gateway: Gateway = {
    port,
    clock: context.clock,
    turns: createBacklogTurns(),
    positionTurns: createPositionTurns(),
    suspectSharedKey(serial, sign) {
      if (suspected.has(serial + sign)) return;
      suspected.add(serial + sign);
      context.log.warn({ serial }, `A unit ${sign}. Two units may share one key.`);
    },
  };

  const pinger = setInterval(() => {
    for (const { socket } of connections) socket.ping();
  }, PING_EVERY_MS);

  function admit(serial: string, socket: WebSocket) {
    const connection = new UnitConnection(gateway, serial, socket);
    connections.add(connection);
    socket.on("close", () => connections.delete(connection));
  }

  return {
    async accept(request: IncomingMessage, socket: Duplex, head: Buffer) {
      try {
        const login = readLogin(request.headers.authorization);
        if (!login || !(await checkLogin(login))) return refuseUpgrade(socket, 401);
        server.handleUpgrade(request, socket, head, (upgraded) => admit(login.serial, upgraded));
      } catch {
        refuseUpgrade(socket, 503);
      }
    },

    async close() {
      clearInterval(pinger);
      const closed = new Promise((resolve) => server.close(resolve));
      await Promise.all([...connections].map((connection) => connection.stop()));
      const deadline = setTimeout(() => {
        for (const socket of server.clients) socket.terminate();
      }, CLOSE_WITHIN_MS);
      await closed;
      clearTimeout(deadline);
    },
  };
}
