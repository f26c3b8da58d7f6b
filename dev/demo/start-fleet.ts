import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { only } from "../../server/src/platform/database/database";
import type { UnitCard } from "../../server/src/units/registry";
import { type ApiClient, registerAccount } from "../tools/api-client";
import { issueCards, startLocalServer } from "../tools/local-server";
import { seededRandom } from "../tools/random";
import { INSTALLERS, type Site } from "../tracker/install-tracker";
import { parkedFix } from "../unit/drive";
import { FULLY_FITTED } from "../unit/motor-home";
import { SimulatedUnit, type UnitOptions } from "../unit/simulated-unit";
import { type DemoUnit, setOff } from "./demo-unit";
import { simulateHistory } from "./history";
import { DEMO_LOGINS } from "./logins";
import { inviteDemoPeople } from "./people";
import { rentOut } from "./rentals";
import { ROADS, townsOf } from "./roads";
import { type DemoVehicle, demoVehicles, FEATURED_RENTALS } from "./vehicles";

const HISTORY_DAYS = 30;
const SILENT_FOR_MS = 3 * HOUR_MS;
const NEXT_DRIVE_EVERY_MS = 45 * MINUTE_MS;

function addVehicle(account: ApiClient, card: UnitCard, { name, plate }: DemoVehicle) {
  return account.call("addVehicle", {
    body: { unitSerial: card.serial, pin: card.pin, name, plate },
  });
}

/** The history arrives as backlog, whose alarms would otherwise still be open. */
async function closePastAlarm(account: ApiClient, { serial }: UnitCard) {
  const vehicles = await account.call("listVehicles");
  const id = vehicles.find(({ unitSerial }) => unitSerial === serial)?.openAlarm?.id;
  if (id) await account.call("closeAlarm", { id, body: { note: "Checked, and all is well." } });
}

function pastOf(vehicle: DemoVehicle, untilMs: number) {
  const fittings = { ...FULLY_FITTED, ...vehicle.fittings };
  const [road, random] = [townsOf(ROADS[vehicle.road]), seededRandom(vehicle.name)];
  const days = vehicle.historyDays ?? HISTORY_DAYS;
  return { fittings, road, random, ...simulateHistory({ fittings, road, days, untilMs, random }) };
}

async function installTracker(
  site: Site,
  account: ApiClient,
  protocol: keyof typeof INSTALLERS,
  vehicle: DemoVehicle,
): Promise<DemoUnit> {
  const { road, random, ...past } = pastOf(vehicle, Date.now());
  const { card, unit } = await INSTALLERS[protocol](site, past.fix);
  await addVehicle(account, card, vehicle);
  unit.start(past.reports);
  await unit.settled();
  return { name: vehicle.name, card, unit, road, random };
}

async function installUnit(
  site: Site,
  account: ApiClient,
  card: UnitCard,
  vehicle: DemoVehicle,
): Promise<DemoUnit> {
  const { name, silent } = vehicle;
  await addVehicle(account, card, vehicle);
  const clock = { now: () => Date.now() - (silent ? SILENT_FOR_MS : 0) };
  const { fittings, road, random, ...past } = pastOf(vehicle, clock.now());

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
  await closePastAlarm(account, card);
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
  // The silent one goes first: its earlier server would make armed vehicles seem silent too.
  const vehicles = demoVehicles(rentals).sort((a, b) => Number(!a.silent) - Number(!b.silent));
  const cards = await issueCards(
    site.databaseUrl,
    vehicles.filter(({ tracker }) => !tracker).length + 1,
  );
  const nextCard = () => only(cards.splice(0, 1));

  const fleet = [startSpare(site, nextCard())];
  for (const vehicle of vehicles) {
    const account = accounts[vehicle.account];
    const demo = await (vehicle.tracker
      ? installTracker(site, account, vehicle.tracker, vehicle)
      : installUnit(site, account, nextCard(), vehicle));
    fleet.push(demo);
    if (!vehicle.keepsDriving) continue;
    setOff(demo, "driven");
    setInterval(() => setOff(demo, "driven"), NEXT_DRIVE_EVERY_MS).unref();
  }
  await rentOut(accounts.rental, FEATURED_RENTALS);
  await inviteDemoPeople(site.serverUrl, accounts);
  return fleet;
}
