import { createServer } from "node:http";
import { UNIT_LINK_PATH } from "@vanwarden/contract";
import { identify } from "../access/sessions";
import { startPushDelivery } from "../alerts/push-delivery";
import type { PushSender } from "../alerts/push-sender";
import { createPhoneFeed } from "../live/phone-feed";
import { openPhoneSockets, PHONE_SOCKET_PATH } from "../live/phone-sockets";
import { listenForNotices } from "../platform/bus/subscribe";
import type { Context } from "../platform/context";
import { openDatabase } from "../platform/database/database";
import { migrate } from "../platform/database/migrate";
import { createApi } from "../platform/http/create-api";
import { finishRequests, listen } from "../platform/http/listen";
import { openUnitGateway, refuseUpgrade } from "../protocols/native/gateway";
import { startChores } from "./jobs";
import { allRoutes } from "./routes";
import { startWorker } from "./worker/start-worker";

export type ServerOptions = Pick<Context, "clock" | "log"> & {
  databaseUrl: string;
  host: string;
  port: number;
  trustProxy: number | string;
  pushSender: PushSender | null;
  browserOrigins: string[];
};

export type RunningServer = { port: number; stop(): Promise<void> };

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, clock, log, pushSender, browserOrigins } = options;
  await migrate(databaseUrl);
  const worker = startWorker(databaseUrl, log);
  // Before any unit can connect, so that the time without a server is excused first.
  await worker.run("watchSilence", clock.now());

  // Each kind of work has its own connections, so a rush of one kind can't delay a disarm or an alarm.
  const withPool = (size: number): Context => ({
    db: openDatabase(databaseUrl, size),
    clock,
    log,
    worker,
  });
  const contexts = {
    phones: withPool(5),
    guesses: withPool(2),
    units: withPool(3),
    chores: withPool(2),
  };

  const http = createServer(
    createApi({
      ...options,
      handlers: allRoutes(contexts.phones, contexts.guesses, pushSender !== null),
      identify: (token) => identify(contexts.phones, token),
    }),
  );
  const phones = openPhoneSockets(contexts.phones, http, browserOrigins);
  const feedPhones = createPhoneFeed(contexts.phones, phones);
  const units = openUnitGateway(contexts.units);
  const pushes = pushSender && startPushDelivery(contexts.chores, pushSender);
  const chores = startChores(contexts.chores);

  http.on("upgrade", (request, socket, head) => {
    const path = request.url?.split("?")[0];
    if (path?.startsWith(PHONE_SOCKET_PATH)) return;
    socket.on("error", socket.destroy);
    if (path === UNIT_LINK_PATH) void units.accept(request, socket, head);
    else refuseUpgrade(socket, 404);
  });

  const listener = await listenForNotices(databaseUrl, log, {
    onNotice(notice) {
      switch (notice[0]) {
        case "pushes":
          return pushes?.wake();
        case "signed_out":
          return phones.signOut(notice[1]);
        case "linked":
        case "outgoing":
        case "connected":
          return units.onNotice(notice);
        default:
          return feedPhones(notice);
      }
    },
    onLost: () => phones.setLive(false),
    async onListening() {
      await units.catchUp();
      phones.setLive(true);
    },
  });

  async function stop() {
    const requests = finishRequests(http);
    await units.close();
    phones.close();
    await Promise.all([
      requests,
      listener.stop(),
      pushes?.stop(),
      ...chores.map((chore) => chore.stop()),
    ]);
    await Promise.all([worker.stop(), ...Object.values(contexts).map(({ db }) => db.close())]);
  }

  try {
    return { port: await listen(http, options.host, options.port), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
