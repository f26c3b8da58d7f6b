import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, beforeAll } from "vitest";
import { throwAwayDatabase } from "../../dev/tools/databases";
import { startLocalServer } from "../../dev/tools/local-server";
import { tripsSettled } from "../../dev/tools/trips-settled";
import { openDatabase } from "../../server/src/platform/database/database";
import { newAccount, newVehicle, registerPhone } from "./accounts";
import { adjustableClock } from "./clock";
import { letIn, offerOf } from "./people";
import { openPhone } from "./phone-socket";
import { openLink } from "./raw-link";
import { reading } from "./reports";

const ALL_SENT = `NOT EXISTS (SELECT FROM alarms WHERE due_ms <= $1)
  AND NOT EXISTS (SELECT FROM pushes WHERE expires_at > to_timestamp($1 / 1000.0))
  AND NOT EXISTS (SELECT FROM mails WHERE expires_at > to_timestamp($1 / 1000.0))`;
const DEADLINES_MET = `EXISTS (SELECT FROM service_pulse WHERE beat_ms > $1)
  AND NOT EXISTS (SELECT FROM units WHERE due_ms <= $1 OR check_ms <= $1)
  AND NOT EXISTS (SELECT FROM grants WHERE due_at <= to_timestamp($1 / 1000.0))`;

/** For one test file: the real server on its own database, with a clock and a push sender handed in. */
export function setUpWorld({ beforeStart, ...options } = {}) {
  const clock = adjustableClock();
  const pushes = [];
  let database;
  let server;

  async function pushSender(batch) {
    pushes.push(...batch);
    return batch.map(() => "sent");
  }
  const start = (port) =>
    startLocalServer({
      databaseUrl: database.url,
      port,
      teltonika: { host: "127.0.0.1", port: world.teltonikaPort },
      clock,
      pushSender,
      ...options,
    });

  async function until(condition) {
    const now = clock.now();
    while ((await world.db.query(`SELECT WHERE ${condition}`, [now])).length === 0) await sleep(20);
  }

  const world = {
    clock,
    url: "",
    teltonikaPort: 0,
    databaseUrl: "",
    db: undefined,
    account: () => newAccount(world.url),
    phone: ({ token, smallStates }) => openPhone(world.url, token, smallStates),
    link: (card, fittings) => openLink(world.url, card, { clock, fittings }),
    pushesOf: ({ id }) => pushes.filter(({ payload }) => payload.vehicleId === id),
    tripsSettled: () => tripsSettled(database.url),

    /** A new account with this role. `span` is `{ from, until, allVehicles }`, with times in ms. */
    person: async (vehicle, role, span) =>
      letIn(vehicle.account, await world.account(), offerOf(clock, vehicle, role, span)),

    /** A vehicle whose unit has never been heard. */
    unheardVehicle: async (names) => newVehicle(await world.account(), database.url, names),

    async vehicle({ state = {}, fix, fittings, names } = {}) {
      const vehicle = await world.unheardVehicle(names);
      const link = await world.link(vehicle.card, fittings);
      await link.report({ state: reading(state), fix });
      return { ...vehicle, link };
    },

    /** Gives its owner a phone. `pushes` waits for those that are due, and gives all so far. */
    async withPhone(added) {
      const vehicle = await added;
      await registerPhone(vehicle.account, vehicle.id);
      return { ...vehicle, pushes: () => world.allSent().then(() => world.pushesOf(vehicle)) };
    },

    /** Resolves once every push and mail that is due has gone, an open alarm's repeats included. */
    allSent: () => until(ALL_SENT),

    /** As `allSent`, after the silence watch has run at the present time. */
    jobsDone: () => until(`${DEADLINES_MET} AND ${ALL_SENT}`),

    after(ms) {
      clock.advance(ms);
      return world.jobsDone();
    },

    async restart(downMs = 0) {
      await server.stop();
      clock.advance(downMs);
      server = await start(server.port);
    },
  };

  beforeAll(async () => {
    database = await throwAwayDatabase();
    await beforeStart?.(database.url);
    server = await start(0);
    Object.assign(world, {
      url: server.url,
      teltonikaPort: server.teltonikaPort,
      databaseUrl: database.url,
      db: openDatabase(database.url, 1),
    });
  });
  afterAll(async () => {
    await Promise.all([server.stop(), world.db.close()]);
    await database.drop();
  });
  return world;
}
