import { createServer } from "node:http";
import express from "express";
import { buildServer } from "../../server/build/build-server";
import { listen } from "../../server/src/platform/http/listen";
import { exitWithError } from "../../server/src/platform/process/operator-error";
import { consoleRoutes } from "../console/console-routes";
import { mailRoutes } from "../console/mail-routes";
import { mapRoutes } from "../console/map-routes";
import { createPushHub } from "../console/push-hub";
import { confirmDemoEmails } from "../demo/confirm-emails";
import { DEMO_LOGINS } from "../demo/logins";
import { startFleet } from "../demo/start-fleet";
import { recreateDatabase } from "../tools/databases";
import { startLocalServer } from "../tools/local-server";
import { senderTo, startMailbox } from "../tools/mailbox";
import { startBundler } from "./bundler";
import { readOptions } from "./options";

async function launch() {
  const options = await readOptions();
  const { host, ports, publicHost } = options;
  const databaseUrl = await recreateDatabase("vanwarden_dev");
  console.log("Bundling the app and loading the demo fleet. The first run takes about a minute.");
  const bundled = startBundler(options).catch(exitWithError);

  await buildServer();
  const pushes = createPushHub();
  const mailbox = await startMailbox();
  const server = await startLocalServer({
    databaseUrl,
    host,
    port: ports.server,
    pushSender: pushes.send,
    mailSender: await senderTo(mailbox.url),
    browserOrigins: ["localhost", "127.0.0.1", publicHost].map(
      (name) => `http://${name}:${ports.app}`,
    ),
  });
  const site = { serverUrl: server.url, teltonikaPort: server.teltonikaPort, databaseUrl };
  const fleet = await startFleet(site, options.fleet);
  await confirmDemoEmails(server.url, mailbox);
  await listen(
    createServer(
      express().use(pushes.routes, mailRoutes(mailbox), await mapRoutes(), consoleRoutes(fleet)),
    ),
    host,
    ports.console,
  );
  await bundled;

  const { owner, partner, rental, staff, guest, empty } = DEMO_LOGINS;
  console.log(`
  App            http://${publicHost}:${ports.app}
  Unit console   http://${publicHost}:${ports.console}
  Server         http://${publicHost}:${ports.server}

  Owner          ${owner.email}
  Their partner  ${partner.email}
  Rental company ${rental.email}
  Its staff      ${staff.email}
  Its guest      ${guest.email}
  Empty account  ${empty.email}
  Password       ${owner.password}

Ctrl-C stops everything.`);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit());
launch().catch(exitWithError);
