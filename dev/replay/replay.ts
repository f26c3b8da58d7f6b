import { toInstant } from "@vanwarden/contract";
import { only } from "../../server/src/platform/database/database";
import { issueCards } from "../tools/local-server";
import { SimulatedUnit } from "../unit/simulated-unit";
import type { RecordedRow } from "./read-drive";
import { addReplayVehicle, shiftToRecentPast } from "./replay-vehicle";

// Recordings give no accuracy.
const ASSUMED_ACCURACY_M = 10;

/** Sends the rows in their own order as a new unit's backlog, shifted to end an hour ago. */
export async function replay(rows: RecordedRow[], serverUrl: string, databaseUrl: string) {
  const card = only(await issueCards(databaseUrl, 1));
  const vehicle = await addReplayVehicle(serverUrl, databaseUrl, card);
  const shiftMs = shiftToRecentPast(rows.map(({ t }) => t));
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
  return { ...(await vehicle.outcome()), shiftMs };
}
