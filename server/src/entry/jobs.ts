import { HOUR_MS } from "@vanwarden/contract";
import { forgetOldGuesses } from "../access/attempts";
import { endDisusedSessions } from "../access/sessions";
import { dropExpiredPushes } from "../alerts/push-outbox";
import { timeOutAllCommands } from "../commands/command-store";
import { eraseRemovedVehicles } from "../erasure/remove-vehicles";
import type { Context } from "../platform/context";
import { type Chore, startChore } from "../platform/jobs";

/** Every process runs these. What is due stands in the database, so any one of them can do it. */
export function startChores(context: Context): Chore[] {
  const { db, log, clock, worker } = context;
  return [
    startChore(log, "time out commands", 500, () => timeOutAllCommands(context)),
    startChore(log, "watch for silence", 500, () => worker.run("watchSilence", clock.now())),
    startChore(log, "update trips", 2000, () => worker.run("updateTrips")),
    startChore(log, "erase removed vehicles", 5000, () => eraseRemovedVehicles(db)),
    startChore(log, "drop what has expired", HOUR_MS, async () => {
      await endDisusedSessions(context);
      await forgetOldGuesses(context);
      await dropExpiredPushes(context);
    }),
  ];
}
