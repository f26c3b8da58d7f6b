import { createServer } from "node:http";
import express from "express";
import { onTestFinished } from "vitest";
import { listen } from "../../server/src/platform/http/listen";

/** Answers like gorush in sync mode. `mode` makes it hang or fail, and `errors` fails single tokens. */
export async function startRelay() {
  const relay = { url: "", mode: "up", errors: {}, platformsOff: [], seen: [], delivered: [] };

  const http = createServer(
    express().post("/api/push", express.json({ limit: "1mb" }), ({ body }, response) => {
      relay.seen.push(...body.notifications);
      if (relay.mode === "hanging") return;
      if (relay.mode === "down") return response.destroy();

      const taken = body.notifications.filter(
        ({ platform }) => !relay.platformsOff.includes(platform),
      );
      const failed = taken.filter(({ tokens }) => relay.errors[tokens[0]]);
      relay.delivered.push(...taken.filter((entry) => !failed.includes(entry)));
      const logs = failed.map(({ notif_id, tokens }) => ({
        notif_id,
        type: "failed-push",
        token: "****",
        error: relay.errors[tokens[0]],
      }));
      response.json({ success: "ok", counts: taken.length, logs });
    }),
  );
  relay.url = `http://127.0.0.1:${await listen(http, "127.0.0.1", 0)}/api/push`;
  onTestFinished(() => http.close().closeAllConnections());
  return relay;
}
