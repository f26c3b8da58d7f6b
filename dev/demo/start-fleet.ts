import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { only } from "../../server/src/platform/database/database";
import type { UnitCard } from "../../server/src/units/registry";
import { type ApiClient, registerAccount } from "../tools/api-client";
import { issueCards, startLocalServer } from "../tools/local-server";
import { seededRandom } from "../tools/random";
import { parkedFix } from "../unit/drive";
import { FULLY_FITTED } from "../unit/motor-home";
import { SimulatedUnit, type UnitOptions } from "../unit/simulated-unit";
import { type DemoUnit, setOff } from "./demo-unit";
import { liveThrough } from "./history";
import { DEMO_LOGINS } from "./logins";
import { ROADS, townsOf } from "./roads";
import { type DemoVehicle, demoVehicles } from "./vehicles";

const HISTORY_DAYS = 30;
const SILENT_FOR_MS = 3 * HOUR_MS;
const NEXT_DRIVE_EVERY_MS = 45 * MINUTE_MS;

type Site = { serverUrl: string; databaseUrl: string };

async function install(
  site: Site,
  account: ApiClient,
  card: UnitCard,
  vehicle: DemoVehicle,
): Promise<DemoUnit> {
  const { name, plate, historyDays: days = HISTORY_DAYS, silent } = vehicle;
  await account.call("addVehicle", {
    body: { unitSerial: card.serial, pin: card.pin, name, plate },
  });

  const fittings = { ...FULLY_FITTED, ...vehicle.fittings };
  const [road, random] = [townsOf(ROADS[vehicle.road]), seededRandom(name)];
  const clock = { now: () => Date.now() - (silent ? SILENT_FOR_MS : 0) };
  const past = liveThrough({ fittings, road, days, untilMs: clock.now(), random });

  function resume(options: Partial<UnitOptions>) {
    const resumed = new SimulatedUnit({ ...site, card, fittings, ...options });
    resumed.firmware.fix = past.fix;
    resumed.firmware.board.reading = past.reading;
    return resumed;
  }

  // A live report can't be backdated, so a server whose clock is behind takes a silent unit's last one.
  const earlierServer = silent && (await startLocalServer({ ...site, clock }));
  const unit = resume({});
  const sender = earlierServer ? resume({ serverUrl: earlierServer.url, clock }) : unit;
  sender.radio.addBacklog(past.reports);
  sender.start();
  await sender.settled();
  if (earlierServer) {
    sender.stop();
    await earlierServer.stop();
    unit.start();
    unit.radio.switchOff();
  }
  if (vehicle.scene) unit.firmware.act(vehicle.scene);
  return { name, card, unit, road, random };
}

function startSpare({ serverUrl }: Site, card: UnitCard): DemoUnit {
  const unit = new SimulatedUnit({ serverUrl, card });
  const [lat, lon] = ROADS.savoy.Annecy;
  unit.firmware.fix = parkedFix({ lat, lon });
  unit.start();
  return {
    name: "Spare unit",
    card,
    unit,
    road: townsOf(ROADS.savoy),
    random: seededRandom("spare"),
  };
}

/** Fills an empty database through the real API and link. The first unit returned has no owner. */
export async function startFleet(site: Site, rentals: number): Promise<DemoUnit[]> {
  const accounts = {
    owner: await registerAccount(site.serverUrl, DEMO_LOGINS.owner),
    rental: await registerAccount(site.serverUrl, DEMO_LOGINS.rental),
    empty: await registerAccount(site.serverUrl, DEMO_LOGINS.empty),
  };
  const vehicles = demoVehicles(rentals);
  const cards = await issueCards(site.databaseUrl, vehicles.length + 1);
  const nextCard = () => only(cards.splice(0, 1));

  const fleet = [startSpare(site, nextCard())];
  for (const vehicle of vehicles) {
    const demo = await install(site, accounts[vehicle.account], nextCard(), vehicle);
    fleet.push(demo);
    if (!vehicle.keepsDriving) continue;
    setOff(demo, "driven");
    setInterval(() => setOff(demo, "driven"), NEXT_DRIVE_EVERY_MS).unref();
  }
  return fleet;
}
