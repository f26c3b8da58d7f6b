import pg from "pg";
import type { Logger } from "pino";
import { connectionSettings } from "../database/database";
import { startChore } from "../jobs";
import { NOTICE_CHANNEL, type Notice } from "./publish";

type Subscriber = {
  onNotice(notice: Notice): void;
  /** Notices are lost from here on. */
  onLost(): void;
  /** Notices arrive again. If catching up fails, the listener starts over. */
  onListening(): Promise<void>;
};

const HEARTBEAT_MS = 1000;

export async function listenForNotices(url: string, log: Logger, subscriber: Subscriber) {
  let current: pg.Client | null = null;

  function drop(client: pg.Client) {
    void client.end();
    if (current !== client) return;
    current = null;
    subscriber.onLost();
  }

  function deliver({ payload = "[]" }: pg.Notification) {
    try {
      for (const notice of JSON.parse(payload) as Notice[]) subscriber.onNotice(notice);
    } catch (err) {
      log.error({ err }, "Could not pass on a notice.");
    }
  }

  async function keepListening() {
    const client = current ?? new pg.Client(connectionSettings(url));
    try {
      if (client === current) return void (await client.query("SELECT"));
      client.on("error", () => drop(client)).on("notification", deliver);
      await client.connect();
      await client.query(`LISTEN ${NOTICE_CHANNEL}`);
      current = client;
      await subscriber.onListening();
    } catch (error) {
      drop(client);
      throw error;
    }
  }

  await keepListening();
  const heartbeat = startChore(log, "listen to the database", HEARTBEAT_MS, keepListening);

  return {
    async stop() {
      await heartbeat.stop();
      await current?.end();
    },
  };
}
