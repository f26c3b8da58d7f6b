import { createServer } from "node:http";
import { UNIT_LINK_PATH } from "@vanwarden/contract";
import { withAccessCheck } from "../access/check-access";
import { identify } from "../access/sessions";
import { pushesQueued } from "../alerts/add-pushes";
import { wordAlarmMail } from "../alerts/alarm-mail-text";
import { startPushDelivery } from "../alerts/push-delivery";
import type { PushSender } from "../alerts/push-sender";
import { PHONE_SOCKET_PATH } from "../live/phone-sockets";
import { startMailDelivery } from "../mail/mail-delivery";
import type { MailSender } from "../mail/mail-sender";
import { subscribe } from "../platform/bus/subscribe";
import type { Context } from "../platform/context";
import { migrate } from "../platform/database/migrate";
import { createApi } from "../platform/http/create-api";
import { finishRequests, listen } from "../platform/http/listen";
import { refuseUpgrade } from "../protocols/native/gateway";
import { createPulse } from "../state/pulse";
import { createTheftEndpoint } from "../theft/page-endpoint";
import { startJobs } from "./jobs";
import { createMetrics } from "./metrics";
import { openPools } from "./open-pools";
import { allRoutes } from "./routes";
import { servePhones } from "./serve-phones";
import { serveUnits } from "./serve-units";
import { startWorkers } from "./worker/start-worker";

export type ServerOptions = Pick<Context, "clock" | "log"> & {
  databaseUrl: string;
  host: string;
  port: number;
  metricsPort?: number;
  /** Where Teltonika's trackers dial. Without it, nothing listens for them. */
  teltonika?: { host: string; port: number };
  trustProxy: number | string;
  pushSender: PushSender | null;
  mailSender: MailSender | null;
  browserOrigins: string[];
};

export type RunningServer = {
  port: number;
  teltonikaPort?: number;
  countUnits(): number;
  stop(): Promise<void>;
};

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, clock, log, pushSender, mailSender, browserOrigins } = options;
  await migrate(databaseUrl);
  const workers = startWorkers(databaseUrl, log);
  // A beat that waited for the thread to start would pass for an outage.
  await workers.reports.run("connect");
  const pulse = createPulse(clock, (beat) => workers.reports.run("recordBeat", beat));
  // Before any unit can connect, so that the time without a server is on record first.
  await pulse.beat();

  const pools = openPools(options, workers);
  for (const { db } of [pools.phones, pools.units]) await db.query("SELECT");

  const units = serveUnits(pools.units, async (reports) => {
    const outcomes = await workers.reports.run("storeReports", reports, pulse.listening());
    metrics.storedReports.inc(reports.length);
    return outcomes;
  });
  const metrics = createMetrics(pools.jobs, units.connected);

  const channels = { deliversPushes: pushSender !== null, sendsMail: mailSender !== null };
  const handlers = allRoutes({
    context: pools.phones,
    attempts: pools.attempts,
    workers,
    storesReports: () => pulse.isRegular() && !units.connected.isFailingToStore(),
    ...channels,
  });
  const theftPage = createTheftEndpoint(options, (...request) =>
    workers.trips.run("readTheftPage", ...request),
  );
  const http = createServer(
    createApi({
      ...options,
      otherEndpoints: [units.osmand, theftPage],
      handle: withAccessCheck(pools.phones, handlers),
      identify: (token) => identify(pools.phones, token),
    }),
  );
  const phones = servePhones(pools, http, browserOrigins);
  http.on("upgrade", (request, socket, head) => {
    const path = request.url?.split("?")[0];
    if (path?.startsWith(PHONE_SOCKET_PATH)) return;
    socket.on("error", socket.destroy);
    if (path === UNIT_LINK_PATH) void units.native.accept(request, socket, head);
    else refuseUpgrade(socket, 404);
  });

  const pushes = pushSender && startPushDelivery(pools.jobs, pushSender);
  const mails = mailSender && startMailDelivery(pools.jobs, mailSender, wordAlarmMail);
  const jobs = startJobs(pools.jobs, workers, pulse, channels);

  const listener = await subscribe(databaseUrl, log, {
    subscriptions: [
      ...phones.subscriptions,
      ...units.subscriptions,
      pushesQueued.subscription(() => pushes?.wake()),
    ],
    onLost: () => phones.setLive(false),
    async onListening() {
      await Promise.all([units.catchUp(), phones.checkFeed()]);
      phones.setLive(true);
    },
  });

  async function stop() {
    const requests = finishRequests(http);
    metrics.server.close().closeAllConnections();
    await units.stop();
    const running = [phones, listener, pushes, mails, ...jobs];
    await Promise.all([requests, ...running.map((part) => part?.stop())]);
    await Promise.all([
      ...Object.values(workers).map((worker) => worker.stop()),
      ...Object.values(pools).map(({ db }) => db.close()),
    ]);
  }

  try {
    if (options.metricsPort) await listen(metrics.server, "127.0.0.1", options.metricsPort);
    const { teltonika } = options;
    const teltonikaPort =
      teltonika &&
      (await listen(units.teltonika.server, teltonika.host, teltonika.port, "TELTONIKA_"));
    const port = await listen(http, options.host, options.port);
    return { port, teltonikaPort, countUnits: units.connected.count, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
