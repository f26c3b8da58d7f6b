import { toInstant } from "@vanwarden/contract";
import { program } from "commander";
import { buildServer } from "../../server/build/build-server";
import { exitWithError } from "../../server/src/platform/process/operator-error";
import { typedPath } from "../../server/src/platform/process/typed-path";
import { throwAwayDatabase } from "../tools/databases";
import { startLocalServer } from "../tools/local-server";
import { readDrive } from "./read-drive";
import { readTraffic } from "./read-traffic";
import { replay } from "./replay";
import { type ReplayServer, replayTraffic } from "./replay-traffic";

function print({ trips, state, shiftMs }: Awaited<ReturnType<typeof replay>>) {
  const asRecorded = (at: string) => toInstant(Date.parse(at) - shiftMs).replace(/\.\d+/, "");
  for (const trip of trips) {
    console.log(
      `${asRecorded(trip.startAt)} to ${asRecorded(trip.endAt)}: ${trip.distanceKm.toFixed(2)} km, top ${trip.maxKmh.toFixed(0)} km/h`,
    );
    console.log(`  ${trip.startAddress ?? "No address"} → ${trip.endAddress ?? "No address"}`);
  }
  const km = trips.reduce((sum, { distanceKm }) => sum + distanceKm, 0);
  const top = Math.max(0, ...trips.map(({ maxKmh }) => maxKmh));
  console.log(`Trips: ${trips.length}, ${km.toFixed(2)} km in all, top ${top.toFixed(0)} km/h`);
  console.log(`Stored position: ${state?.fixAt ? `${state.lat}, ${state.lon}` : "none"}`);
}

/** Reads the file, and gives the function that sends it. */
async function load(file: string) {
  if (/\.teltonika(\.txt)?$/i.test(file)) return replayTraffic.bind(null, await readTraffic(file));
  const rows = await readDrive(file);
  return ({ url }: ReplayServer, databaseUrl: string) => replay(rows, url, databaseUrl);
}

async function run(file: string) {
  const sendTo = await load(typedPath(file));
  await buildServer();
  const database = await throwAwayDatabase();
  try {
    const server = await startLocalServer({ databaseUrl: database.url });
    print(await sendTo(server, database.url).finally(server.stop));
  } finally {
    await database.drop();
  }
}

program
  .name("npm run replay --")
  .description("Sends a recorded drive through a simulated unit and a throw-away server.")
  .argument(
    "<file>",
    "CSV with the columns t,lat,lon,kmh,sats, or a tracker's traffic in a .teltonika file",
  )
  .action(run)
  .parseAsync()
  .catch(exitWithError);
