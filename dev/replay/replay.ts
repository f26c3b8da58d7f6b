import { HOUR_MS, type TripSummary, toInstant } from "@vanwarden/contract";
import { only } from "../../server/src/platform/database/database";
import { DEMO_LOGINS } from "../demo/logins";
import { registerAccount } from "../tools/api-client";
import { issueCards } from "../tools/local-server";
import { tripsSettled } from "../tools/trips-settled";
import { SimulatedUnit } from "../unit/simulated-unit";
import type { RecordedRow } from "./read-drive";

// Recordings give no accuracy.
const ASSUMED_ACCURACY_M = 10;

/** Sends the rows in their own order as a new unit's backlog, shifted to end an hour ago. */
export async function replay(rows: RecordedRow[], serverUrl: string, databaseUrl: string) {
  const account = await registerAccount(serverUrl, DEMO_LOGINS.owner);
  const card = only(await issueCards(databaseUrl, 1));
  const { id } = await account.call("addVehicle", {
    body: { unitSerial: card.serial, pin: card.pin, name: "Replay" },
  });

  const shiftMs =
    Date.now() - HOUR_MS - rows.reduce((latest, { t }) => Math.max(latest, t), -Infinity);
  const unit = new SimulatedUnit({ serverUrl, card });
  unit.radio.addBacklog(
    rows.map(({ t, lat, lon, kmh, sats }) => ({
      at: toInstant(t + shiftMs),
      fix:
        sats === 0 || lat === null || lon === null
          ? undefined
          : { lat, lon, kmh, accuracyM: ASSUMED_ACCURACY_M },
    })),
  );
  unit.start();
  await unit.settled();
  unit.stop();
  await tripsSettled(databaseUrl);

  const trips: TripSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await account.call("listTrips", { id, query: { cursor } });
    trips.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { trips: trips.reverse(), state: await account.call("readState", { id }), shiftMs };
}
