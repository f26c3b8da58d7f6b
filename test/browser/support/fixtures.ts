import { test as base, expect } from "@playwright/test";
import { serveBrowserApp } from "../../../dev/tools/browser-site";
import { throwAwayDatabase } from "../../../dev/tools/databases";
import { startLocalServer } from "../../../dev/tools/local-server";
import { tripsSettled } from "../../../dev/tools/trips-settled";
import { INSTALLERS } from "../../../dev/tracker/install-tracker";
import { FULLY_FITTED } from "../../../dev/unit/motor-home";
import { SimulatedUnit } from "../../../dev/unit/simulated-unit";
import { startFakeServer } from "../../fake-server/fake-server";
import { linkCard, newAccount, newVehicle } from "../../support/accounts";
import { adjustableClock } from "../../support/clock";
import { fixAt } from "../../support/reports";
import { asPhone } from "./phone";

// Chromium's own lines about requests that a test made fail.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection/;

// A page that has compiled the app before starts it in a third of the time.
const sparePages = {};

export { expect };

export const test = base.extend({
  site: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads what a fixture needs from this pattern
    async ({}, provide) => {
      const site = await serveBrowserApp();
      await provide(site);
      await site.stop();
    },
    { scope: "worker" },
  ],

  /** The real server on its own database. */
  backend: [
    async ({ site }, provide) => {
      const database = await throwAwayDatabase();
      const clock = adjustableClock();
      const server = await startLocalServer({
        databaseUrl: database.url,
        clock,
        pushSender: site.pushSender,
        browserOrigins: [site.url],
      });
      await provide({ database, clock, server });
      await server.stop();
      await database.drop();
    },
    { scope: "worker" },
  ],

  /** A new account on that server. */
  async world({ backend: { database, clock, server } }, provide) {
    const account = await newAccount(server.url);
    const units = [];

    async function startUnit(
      card,
      { fittings, state, fix = fixAt(45.905, 6.127), history = [] } = {},
    ) {
      const unit = new SimulatedUnit({
        serverUrl: server.url,
        card,
        clock,
        fittings: { ...FULLY_FITTED, ...fittings },
      });
      units.push(unit);
      Object.assign(unit.firmware.board.reading, state);
      unit.firmware.fix = fix ?? undefined;
      unit.radio.addBacklog(history);
      unit.start();
      await unit.settled();
      if (history.some((report) => report.fix)) await tripsSettled(database.url);
      return unit;
    }

    async function vehicle({ names, ...options } = {}) {
      const added = await newVehicle(account, database.url, names);
      const unit = await startUnit(added.card, options);
      return {
        ...added,
        unit,
        path: `/vehicles/${added.id}`,
        act: (change) => unit.firmware.act(change),
      };
    }

    async function tracker(protocol, { names, wiring, fix = fixAt(45.905, 6.127), history } = {}) {
      const site = { ...server, serverUrl: server.url, databaseUrl: database.url, clock };
      const { card, unit } = await INSTALLERS[protocol](site, fix, wiring);
      units.push(unit);
      const { id } = await linkCard(account, card, names);
      unit.start(history);
      await unit.settled();
      return { id, unit, path: `/vehicles/${id}` };
    }

    await provide({
      url: server.url,
      databaseUrl: database.url,
      clock,
      account,
      startUnit,
      vehicle,
      tracker,
    });
    for (const unit of units) unit.stop();
    clock.advance(Date.now() - clock.now());
  },

  /** Starts the app on a wiped phone. Anything that it writes to the console fails the test. */
  async launch({ browser, site, locale, colorScheme, viewport }, provide) {
    const [used, complaints] = [[], []];
    await provide(async (serverUrl, session, path = "/", { ownClock = false } = {}) => {
      // A page can neither change its locale nor get the real clock back.
      const kind = [locale, ownClock].join();
      const page = sparePages[kind]?.pop() ?? (await browser.newPage());
      used.push({ page, kind });
      await Promise.all([page.setViewportSize(viewport), page.emulateMedia({ colorScheme })]);
      await site.prepare(page, serverUrl, session);
      page.on("pageerror", (error) => complaints.push(error.stack));
      page.on("console", (line) => {
        if (["error", "warning"].includes(line.type()) && !NETWORK_NOISE.test(line.text()))
          complaints.push(line.text());
      });
      if (ownClock) await page.clock.install();
      await page.goto(site.url + path);
      return Object.assign(asPhone(page), { complaints });
    });
    for (const { page, kind } of used) {
      await page.context().setOffline(false);
      // A screen that is still closing goes back in the history, which aborts this.
      await expect(() => page.goto(`${site.url}/blank`)).toPass();
      page.removeAllListeners("console").removeAllListeners("pageerror");
      sparePages[kind] = [...(sparePages[kind] ?? []), page];
    }
    expect(complaints).toEqual([]);
  },

  open: ({ world, launch }, provide) => provide((path) => launch(world.url, world.account, path)),

  async fake({ launch }, provide) {
    const fake = await startFakeServer();
    const path = `/vehicles/${fake.fixtures.addVehicle.id}`;
    const open = (at = path, options = {}) => launch(fake.url, fake.fixtures.signIn, at, options);
    await provide(Object.assign(fake, { path, open }));
    await fake.stop();
  },
});
