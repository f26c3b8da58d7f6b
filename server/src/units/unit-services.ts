import { batchEach, createBatcher } from "../platform/database/batcher";
import { BadData } from "../platform/database/errors";
import { createFailureLog } from "../platform/process/failure-log";
import { recordSettingsAnswers } from "../settings/change-settings";
import { endConnections } from "../state/connections";
import { toTrackerReport } from "../state/seen-records";
import type { StepContext } from "../state/step-unit";
import { REPORT_LANES, type ReportOutcome, type UnitReport } from "../state/unit-report";
import { isLate } from "../watch/tracker/date-records";
import type { TrackerRecord } from "../watch/tracker/tracker-record";
import { handshake } from "./handshake";
import { readOutgoing } from "./outgoing";

export type UnitServices = ReturnType<typeof createUnitServices>;

function mayBeAlarm(report: UnitReport): boolean {
  if ("observation" in report)
    return !report.observation.isBacklog && Boolean(report.observation.events?.length);
  const { signals } = report.record;
  const values = Object.values(signals).concat(Object.values(signals.zonesOpen ?? {}));
  // Not the ignition, which is on in every record of a drive.
  const contactsOn = values.filter((value) => value === true).length - (signals.ignition ? 1 : 0);
  return contactsOn > 0 && !isLate(report.record);
}

/** What connections ask of the database. It is batched, because after a restart thousands ask at once. */
export function createUnitServices(
  context: StepContext,
  commit: (reports: UnitReport[]) => Promise<ReportOutcome[]>,
) {
  const storeReports = createBatcher<UnitReport, ReportOutcome>({
    commit,
    resultOfFailure: (error) => (error instanceof BadData ? "unstorable" : undefined),
    weigh: (report) => ("record" in report ? 1 : 1 + (report.observation.events?.length ?? 0)),
    isUrgent: mayBeAlarm,
    maxWeight: 200,
    lanes: REPORT_LANES,
  });
  return {
    context,
    failures: createFailureLog(context.log, "serve a unit"),
    endConnection: batchEach(endConnections.bind(null, context.db)),
    handshake: batchEach(handshake.bind(null, context)),
    readOutgoing: batchEach(readOutgoing.bind(null, context)),
    recordSettingsAnswer: batchEach(recordSettingsAnswers.bind(null, context)),
    storeReports,
    async storeRecords(serial: string, records: TrackerRecord[]) {
      await storeReports(records.map((record) => toTrackerReport(serial, record)));
    },
  };
}
