import { EventEmitter } from "node:events";
import { createServer } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import express from "express";
import { listen } from "../../server/src/platform/http/listen";

const MAX_ENTRIES = 100;

type Entry = { notif_id: string; platform: number; tokens: [string]; message: string };

/**
 * Behaves like gorush in sync mode. All requests feed one queue, from which `workers` each send a
 * push in `msPerPush`. It answers once a request's pushes are done, and carries on if the caller has
 * hung up. `mode` makes it hang or fail, and `errors` fails single tokens.
 */
export async function startStandInRelay() {
  const relay = Object.assign(new EventEmitter<{ delivered: [Entry] }>(), {
    url: "",
    mode: "up" as "up" | "hanging" | "down",
    workers: 4,
    msPerPush: 0,
    errors: {} as Record<string, string>,
    platformsOff: [] as number[],
    seen: [] as Entry[],
    delivered: [] as Entry[],
    queued: 0,
    longestQueue: 0,
    stop: () => http.close().closeAllConnections(),
  });
  const busyUntil: number[] = [];

  async function waitForWorker() {
    const now = performance.now();
    const freeAt = Array.from({ length: relay.workers }, (_, n) =>
      Math.max(now, busyUntil[n] ?? 0),
    );
    const startAt = Math.min(...freeAt);
    busyUntil[freeAt.indexOf(startAt)] = startAt + relay.msPerPush;
    await sleep(startAt + relay.msPerPush - now);
  }

  async function send(entry: Entry) {
    relay.longestQueue = Math.max(relay.longestQueue, ++relay.queued);
    if (relay.msPerPush > 0) await waitForWorker();
    relay.queued--;
    const error = relay.errors[entry.tokens[0]];
    if (error) return { notif_id: entry.notif_id, type: "failed-push", token: "****", error };
    relay.delivered.push(entry);
    relay.emit("delivered", entry);
    return [];
  }

  const http = createServer(
    express().post("/api/push", express.json({ limit: "1mb" }), async ({ body }, response) => {
      const entries: Entry[] = body.notifications;
      relay.seen.push(...entries);
      if (relay.mode === "hanging") return;
      if (relay.mode === "down") return response.destroy();
      if (entries.length === 0 || entries.length > MAX_ENTRIES) return response.sendStatus(400);

      const taken = entries.filter(({ platform }) => !relay.platformsOff.includes(platform));
      const logs = (await Promise.all(taken.map(send))).flat();
      return response.json({ success: "ok", counts: taken.length, logs });
    }),
  );
  relay.url = `http://127.0.0.1:${await listen(http, "127.0.0.1", 0)}/api/push`;
  return relay;
}
