import type { Context } from "../platform/context";
import { batchEach, createBatcher } from "../platform/database/batcher";
import { BadData } from "../platform/database/errors";
import { createFailureLog } from "../platform/process/failure-log";
import { recordSettingsAnswers } from "../settings/change-settings";
import { endConnections } from "../state/change-state";
import { REPORT_LANES, type ReportOutcome, type UnitReport } from "../state/unit-report";
import { handshake } from "./handshake";
import { readOutgoing } from "./outgoing";

export type UnitServices = ReturnType<typeof createUnitServices>;

/** What connections ask of the database. It is batched, because after a restart thousands ask at once. */
export function createUnitServices(
  context: Context,
  commit: (reports: UnitReport[]) => Promise<ReportOutcome[]>,
) {
  return {
    context,
    failures: createFailureLog(context.log, "serve a unit"),
    endConnection: batchEach(endConnections.bind(null, context.db)),
    handshake: batchEach(handshake.bind(null, context)),
    readOutgoing: batchEach(readOutgoing.bind(null, context)),
    recordSettingsAnswer: batchEach(recordSettingsAnswers.bind(null, context)),
    storeReports: createBatcher<UnitReport, ReportOutcome>({
      commit,
      resultOfFailure: (error) => (error instanceof BadData ? "unstorable" : undefined),
      weigh: ({ observation }) => 1 + (observation.events?.length ?? 0),
      isUrgent: ({ observation }) => !observation.isBacklog && Boolean(observation.events?.length),
      maxWeight: 200,
      lanes: REPORT_LANES,
    }),
  };
}
