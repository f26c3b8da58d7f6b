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
import type { Queryable } from "../platform/database/database";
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

  /** Asks here first, since the thread starts only with its first task. */
  const onTripsThread = (
    name: string,
    everyMs: number,
    hasWork: (db: Queryable) => Promise<boolean>,
    task: "updateTrips" | "updateStatements" | "packFixes" | "erasePositions",
  ) =>
    startJob(
      log,
      name,
      everyMs,
      async () => (await hasWork(db)) && workers.trips.run(task, clock.now()),
    );

  return [
    startJob(log, "time out commands", 500, () => timeOutAllCommands(context)),
    startJob(log, "watch for silence", 500, async () =>
      workers.reports.run("runDeadlines", await pulse.beat()),
    ),
    onTripsThread("update trips", 500, hasTripWork, "updateTrips"),
    onTripsThread("update statements", 500, hasOutdatedStatements, "updateStatements"),
    startJob(log, "alert of overdue rentals", 1000, () => alertOverdueRental(context)),
    startJob(log, "run heater timers", 500, createTimerJob(context)),
    startJob(log, "remind of open alarms", 500, () => sendReminders(context, channels)),
    startJob(log, "release taken alarms", 1000, () => releaseAlarms(context)),
    onTripsThread("pack fixes", 1000, hasFixesToPack, "packFixes"),
    startJob(log, "begin and end grants", 500, () => applyDueGrant(context)),
    onTripsThread("erase positions", 300, hasErasures, "erasePositions"),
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
