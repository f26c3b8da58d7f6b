import { HOUR_MS } from "@vanwarden/contract";
import { dropOldAttempts } from "../access/attempts";
import { endDisusedSessions } from "../access/sessions";
import { releaseAlarms } from "../alarms/release-alarms";
import { type Channels, sendReminders } from "../alarms/send-reminders";
import { pushOutbox } from "../alerts/push-outbox";
import { timeOutAllCommands } from "../commands/command-store";
import { eraseRemovedVehicles } from "../erasure/erase-history";
import { hasErasures } from "../erasure/erase-positions";
import { expirePositions } from "../erasure/retention";
import { dropExpiredCodes } from "../mail/codes";
import { mailOutbox } from "../mail/mail-outbox";
import { applyDueGrant, dropOldGrants } from "../people/change-grants";
import { type Job, startJob } from "../platform/jobs";
import { hasOutdatedStatements } from "../rentals/outdated-statements";
import { alertOverdueRental } from "../rentals/overdue";
import type { Pulse } from "../state/pulse";
import { forgetOldRecords, packSeenRecords } from "../state/seen-records";
import type { StepContext } from "../state/step-unit";
import { dropExpiredReports } from "../theft/theft-store";
import { createTimerJob } from "../timers/run-timers";
import { hasTripWork } from "../trips/new-spans";
import { hasFixesToPack } from "../trips/pack-fixes";
import type { Workers } from "./worker/start-worker";

/** Every process runs these. What is due stands in the database, so any one of them can do it. */
export function startJobs(
  context: StepContext,
  workers: Workers,
  pulse: Pulse,
  channels: Channels,
): Job[] {
  const { db, clock, log } = context;
  return [
    startJob(log, "time out commands", 500, () => timeOutAllCommands(context)),
    startJob(log, "watch for silence", 500, async () =>
      workers.reports.run("runDeadlines", await pulse.beat()),
    ),
    startJob(
      log,
      "update trips",
      500,
      async () => (await hasTripWork(db)) && workers.trips.run("updateTrips", clock.now()),
    ),
    startJob(
      log,
      "update statements",
      500,
      async () =>
        (await hasOutdatedStatements(db)) && workers.trips.run("updateStatements", clock.now()),
    ),
    startJob(log, "alert of overdue rentals", 1000, () => alertOverdueRental(context)),
    startJob(log, "run heater timers", 500, createTimerJob(context)),
    startJob(log, "remind of open alarms", 500, () => sendReminders(context, channels)),
    startJob(log, "release taken alarms", 1000, () => releaseAlarms(context)),
    startJob(
      log,
      "pack fixes",
      1000,
      async () => (await hasFixesToPack(db)) && workers.trips.run("packFixes"),
    ),
    startJob(log, "begin and end grants", 500, () => applyDueGrant(context)),
    startJob(
      log,
      "erase positions",
      300,
      async () => (await hasErasures(db)) && workers.trips.run("erasePositions", clock.now()),
    ),
    startJob(log, "pack seen records", 5000, () => packSeenRecords(context)),
    startJob(log, "expire positions", 1000, () => expirePositions(context)),
    startJob(log, "erase removed vehicles", 5000, () => eraseRemovedVehicles(db)),
    startJob(log, "drop what has expired", HOUR_MS, async () => {
      await endDisusedSessions(context);
      await dropOldAttempts(context);
      await dropOldGrants(context);
      await pushOutbox.dropExpired(context);
      await mailOutbox.dropExpired(context);
      await dropExpiredCodes(context);
      await dropExpiredReports(context);
      await forgetOldRecords(context);
    }),
  ];
}
