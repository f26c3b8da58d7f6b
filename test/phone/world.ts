import { setTimeout as sleep } from "node:timers/promises";
import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { throwAwayDatabase } from "../../dev/tools/databases";
import { issueCards, startLocalServer } from "../../dev/tools/local-server";
import { tripsSettled } from "../../dev/tools/trips-settled";
import { toRelayEntry } from "../../server/src/alerts/relay-entry";
import { linkCard, newAccount, PASSWORD } from "../support/accounts";
import { startMail } from "../support/mail";
import { openLink } from "../support/raw-link";
import { driveAt, fixAt, reading } from "../support/reports";

const APPLE_APP = { topic: "com.vanwarden.app", sandbox: false };

const inAnnecy = (report) => ({ ...report, fix: { ...report.fix, lon: 6.13 } });

/** The real server on its own database, with what it would post to the push relay. */
export async function startWorld() {
  const database = await throwAwayDatabase();
  const relayEntries = [];
  const mail = await startMail();
  const server = await startLocalServer({
    mailSender: mail.sender,
    databaseUrl: database.url,
    async pushSender(pushes) {
      relayEntries.push(...pushes.map((push) => toRelayEntry(push, APPLE_APP, Date.now())));
      return pushes.map(() => "sent");
    },
  });

  async function addVehicle(account, card, names) {
    const { id } = await linkCard(account, card, names);
    return { id, link: await openLink(server.url, card) };
  }

  return {
    url: server.url,
    network: { fetch, Request, Response },
    sleep,
    relayEntries,

    /** An account whose one van drove into Annecy an hour ago, and was armed there. */
    async owner() {
      const account = { ...(await newAccount(server.url)), password: PASSWORD };
      const [card] = await issueCards(database.url, 1);
      const van = await addVehicle(account, card, { plate: "FR-HB 207" });
      await van.link.backlog(driveAt(33.36, Date.now() - HOUR_MS, 4, 45.88).map(inAnnecy));
      const parkedAt = Date.now() - 30 * MINUTE_MS;
      await van.link.backlog(
        [-1, 1].map((n) => ({ at: toInstant(parkedAt + n * MINUTE_MS), fix: fixAt(45.9, 6.13) })),
      );
      await van.link.report({
        state: reading({ armMode: "armed" }),
        fix: fixAt(45.9, 6.13),
        events: [{ code: 203 }],
      });
      await tripsSettled(database.url);
      return { account, van, parkedAt };
    },

    async addParkedVehicles(account, count) {
      const vehicles = [];
      for (const [n, card] of (await issueCards(database.url, count)).entries())
        vehicles.push(await addVehicle(account, card, { name: `Rental ${n}` }));
      await Promise.all(
        vehicles.map(({ link }, n) => link.report({ state: reading(), fix: fixAt(46 + n / 50) })),
      );
    },

    async stop() {
      await server.stop();
      await mail.stop();
      await database.drop();
    },
  };
}
