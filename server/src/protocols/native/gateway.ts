import { type IncomingMessage, STATUS_CODES } from "node:http";
import type { Duplex } from "node:stream";
import { MAX_FRAME_BYTES } from "@vanwarden/contract";
import { type WebSocket, WebSocketServer } from "ws";
import type { UnitNotice } from "../../platform/bus/publish";
import type { Context } from "../../platform/context";
import { readLogin } from "../../units/registry";
import { createLinkServices } from "../../units/unit-services";
import { UnitLink } from "./unit-connection";

const PING_EVERY_MS = 60_000;
const HELLO_WITHIN_MS = 30_000;
const CLOSE_WITHIN_MS = 1000;

export function refuseUpgrade(socket: Duplex, status: number): void {
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0`;
  socket.end(`${head}\r\n\r\n`, () => socket.destroy());
}

/** Holds the links of the units that are connected to this process. */
export function openUnitGateway(context: Context) {
  const services = createLinkServices(context);
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  // For a moment a unit can have two: a dead link, and the one that replaces it.
  const linksBySerial = new Map<string, UnitLink[]>();
  const linksOf = (serial: string) => linksBySerial.get(serial) ?? [];
  const allLinks = () => [...linksBySerial.values()].flat();

  const pinger = setInterval(() => {
    for (const link of allLinks()) link.socket.ping();
  }, PING_EVERY_MS);

  function admit(serial: string, socket: WebSocket) {
    const link = new UnitLink(services, serial, socket);
    linksBySerial.set(serial, [...linksOf(serial), link]);
    setTimeout(() => link.epoch === 0 && link.socket.close("noHello"), HELLO_WITHIN_MS).unref();
    socket.on("close", () => {
      const others = linksOf(serial).filter((other) => other !== link);
      if (others.length > 0) linksBySerial.set(serial, others);
      else linksBySerial.delete(serial);
    });
  }

  return {
    async accept(request: IncomingMessage, socket: Duplex, head: Buffer) {
      try {
        const login = readLogin(request.headers.authorization);
        if (!login || !(await services.checkLogin(login))) return refuseUpgrade(socket, 401);
        server.handleUpgrade(request, socket, head, (upgraded) => admit(login.serial, upgraded));
      } catch {
        refuseUpgrade(socket, 503);
      }
    },

    onNotice([kind, serial, epoch]: UnitNotice) {
      for (const link of linksOf(serial)) {
        if (kind !== "connected") link.checkOutgoing();
        if (link.epoch === 0) continue;
        if (kind === "linked") link.socket.send({ type: "poll" });
        if (kind === "connected" && link.epoch < epoch) link.socket.close("replaced");
      }
    },

    /** For when notices may have been missed. */
    async catchUp() {
      if (linksBySerial.size === 0) return;
      const missed = await context.db.query<{ serial: string; isNew: boolean }>(
        `SELECT v.unit_serial AS serial, r.reading IS NULL AS "isNew" FROM vehicles v
         JOIN readings r ON r.vehicle_id = v.id JOIN vehicle_settings t ON t.vehicle_id = v.id
         WHERE t.status = 'pending' OR v.id IN (SELECT vehicle_id FROM commands WHERE open)`,
      );
      for (const { serial, isNew } of missed)
        this.onNotice([isNew ? "linked" : "outgoing", serial]);
    },

    async close() {
      clearInterval(pinger);
      const closed = new Promise((resolve) => server.close(resolve));
      await Promise.all(allLinks().map((link) => link.stop()));
      const impatience = setTimeout(() => {
        for (const socket of server.clients) socket.terminate();
      }, CLOSE_WITHIN_MS);
      await closed;
      clearTimeout(impatience);
    },
  };
}
