import { HOUR_MS } from "@vanwarden/contract";
import { forgetOldGuesses } from "./accounts/guess-limits";
import { endDisusedSessions } from "./accounts/sessions";
import { dropExpiredPushes } from "./alerts/push-outbox";
import { timeOutAllCommands } from "./commands/command-store";
import type { Context } from "./context";
import { type Chore, startChore } from "./process/chore";
import { updateTrips } from "./trips/update-trips";
import { eraseRemovedVehicles } from "./vehicles/removal";
import { createSilenceWatch } from "./watch/silence";

/** Every process runs these. What is due stands in the database, so any one of them can do it. */
export function startChores(context: Context): Chore[] {
  const { db, log } = context;
  return [
    startChore(log, "time out commands", 500, () => timeOutAllCommands(context)),
    startChore(log, "watch for silence", 500, createSilenceWatch(context)),
    startChore(log, "update trips", 1500, () => updateTrips(context)),
    startChore(log, "erase removed vehicles", 5000, () => eraseRemovedVehicles(db)),
    startChore(log, "drop what has expired", HOUR_MS, async () => {
      await endDisusedSessions(context);
      await forgetOldGuesses(context);
      await dropExpiredPushes(context);
    }),
  ];
}
