import { createRelaySender } from "../alerts/relay-sender";
import { createSmtpSender } from "../mail/smtp-sender";
import { readEnvironment } from "../platform/process/environment";
import { limitHeapGrowth } from "../platform/process/heap";
import { createLog } from "../platform/process/log";
import { exitWithError } from "../platform/process/operator-error";
import { startServer } from "./start-server";

// Nothing acknowledged is lost by exiting, so a stalled database need not hold up a stop.
const STOP_WITHIN_MS = 15_000;

async function serve() {
  const environment = readEnvironment(process.env);
  const { HOST: host, PUSH_RELAY_URL: url, TELTONIKA_HOST, TELTONIKA_PORT } = environment;
  const { SMTP_URL: server, MAIL_FROM: from } = environment;
  const log = createLog(environment.LOG_LEVEL);
  const app = { topic: environment.PUSH_IOS_TOPIC, sandbox: environment.PUSH_IOS_SANDBOX };

  const { port, teltonikaPort, countUnits, stop } = await startServer({
    databaseUrl: environment.DATABASE_URL,
    host,
    port: environment.PORT,
    metricsPort: environment.METRICS_PORT,
    teltonika:
      TELTONIKA_PORT === undefined ? undefined : { host: TELTONIKA_HOST, port: TELTONIKA_PORT },
    trustProxy: environment.TRUST_PROXY,
    clock: Date,
    log,
    pushSender: url ? createRelaySender({ url, app, clock: Date, log }) : null,
    mailSender: server && from ? await createSmtpSender({ server, from, log }) : null,
    browserOrigins: [],
  });
  limitHeapGrowth(countUnits);
  const stopWanted = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  if (!url) log.warn("PUSH_RELAY_URL is not set, so alerts won't reach a closed app.");
  if (from && !server) log.warn("MAIL_FROM is set but SMTP_URL is not, so no mail is sent.");
  log.info({ host, port, teltonikaPort }, `Vanwarden is listening on ${host}:${port}.`);

  await stopWanted;
  setTimeout(() => process.exit(1), STOP_WITHIN_MS);
  await stop();
  process.exit(0);
}

serve().catch(exitWithError);
