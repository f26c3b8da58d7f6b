import pg from "pg";
import type { Logger } from "pino";
import { connectionSettings } from "../database/database";
import { startJob } from "../jobs";
import { BUS_CHANNEL, type BusMessage, type Subscription } from "./topic";

type Subscriber = {
  subscriptions: Subscription[];
  /** Messages are lost from here on. */
  onLost(): void;
  /** Messages arrive again. If catching up fails, the subscription starts over. */
  onListening(): Promise<void>;
};

const HEARTBEAT_MS = 1000;

export async function subscribe(url: string, log: Logger, subscriber: Subscriber) {
  const receivers = new Map(subscriber.subscriptions);
  let current: pg.Client | null = null;

  function drop(client: pg.Client) {
    void client.end();
    if (current !== client) return;
    current = null;
    subscriber.onLost();
  }

  function deliver({ payload = "[]" }: pg.Notification) {
    try {
      for (const [topic, body] of JSON.parse(payload) as BusMessage[]) receivers.get(topic)?.(body);
    } catch (err) {
      log.error({ err }, "Could not pass on a message.");
    }
  }

  async function keepListening() {
    const client = current ?? new pg.Client(connectionSettings(url));
    try {
      if (client === current) return void (await client.query("SELECT"));
      client.on("error", () => drop(client)).on("notification", deliver);
      await client.connect();
      await client.query(`LISTEN ${BUS_CHANNEL}`);
      current = client;
      await subscriber.onListening();
    } catch (error) {
      drop(client);
      throw error;
    }
  }

  await keepListening();
  const heartbeat = startJob(log, "listen to the database", HEARTBEAT_MS, keepListening);

  return {
    async stop() {
      await heartbeat.stop();
      await current?.end();
    },
  };
}
