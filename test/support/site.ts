import { onTestFinished } from "vitest";
import { throwAwayDatabase } from "../../dev/tools/databases";
import { spawnServer } from "../../dev/tools/server-process";
import { SimulatedUnit } from "../../dev/unit/simulated-unit";
import { openDatabase } from "../../server/src/platform/database/database";
import { newAccount, newVehicle, registerPhone } from "./accounts";
import { openLink } from "./raw-link";
import { startRelay } from "./relay";
import { reading } from "./reports";

/** For one test: a database and a relay, on which it starts built servers as real processes. */
export async function openSite() {
  const database = await throwAwayDatabase();
  const db = openDatabase(database.url, 1);
  onTestFinished(() => db.close().then(database.drop), 60_000);
  const relay = await startRelay();

  return {
    db,
    relay,
    databaseUrl: database.url,

    async server(settings = {}) {
      const server = await spawnServer({
        DATABASE_URL: database.url,
        PUSH_RELAY_URL: relay.url,
        ...settings,
      });
      onTestFinished(() => server.stop("SIGKILL"));
      return server;
    },

    /** An online vehicle whose owner has a phone registered for pushes. */
    async vehicle(server, unitServer = server) {
      const vehicle = await newVehicle(await newAccount(server.url), database.url);
      await registerPhone(vehicle.account, `phone-${vehicle.id}`, { platform: "android" });
      const link = await openLink(unitServer.url, vehicle.card);
      await link.report({ state: reading() });
      return { ...vehicle, link };
    },

    unit(server, card) {
      const unit = new SimulatedUnit({ serverUrl: server.url, card });
      onTestFinished(() => unit.stop());
      unit.start();
      return unit;
    },
  };
}
