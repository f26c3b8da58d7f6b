import { createServer } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { FAILURE_STATUS, ROUTES, successStatus } from "@vanwarden/contract";
import cors from "cors";
import express from "express";
import { Server } from "socket.io";
import { sendStates, withKey } from "../../server/src/live/send-states";
import { finishRequests, listen } from "../../server/src/platform/http/listen";
import { createFixtures } from "./fixtures";

/**
 * Serves every route from `fixtures`, which a test may edit. An entry in `faults`, under a route's
 * name or "*", makes it `{ delayMs }`, `{ drop: true }` or `{ reject: code }`.
 */
export async function startFakeServer() {
  const api = express().use(cors());
  const http = createServer(api);
  const io = new Server(http, { allowRequest: (_, answer) => answer(null, !fake.refusesSockets) });
  io.on("connection", ({ handshake, data }) => {
    if (handshake.auth.smallStates) data.sentKeys = new Map();
  });

  const fake = {
    io,
    url: "",
    fixtures: createFixtures(),
    faults: {},
    refusesSockets: false,
    /** The names of the routes that were called. */
    calls: [],
    /** Whole or small, as the real server would send it. */
    sendState(state) {
      for (const socket of io.sockets.sockets.values())
        sendStates(socket, socket.data.sentKeys, [withKey(state)]);
    },
    stop() {
      io.engine.close();
      return finishRequests(http, 0);
    },
  };

  for (const [name, spec] of Object.entries(ROUTES)) {
    api[spec.method](spec.path, async (_, response) => {
      fake.calls.push(name);
      const { delayMs, drop, reject } = fake.faults[name] ?? fake.faults["*"] ?? {};
      await sleep(delayMs);
      if (drop) response.destroy();
      else if (reject)
        response.status(FAILURE_STATUS[reject]).json({ code: reject, message: reject });
      else
        response
          .status(successStatus(spec))
          .type(spec.download ?? "json")
          .send(fake.fixtures[name]);
    });
  }
  fake.url = `http://127.0.0.1:${await listen(http, "127.0.0.1", 0)}`;
  return fake;
}
