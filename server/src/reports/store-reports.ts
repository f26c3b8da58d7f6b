import type { Context } from "../context";
import { type Batcher, createBatcher } from "../database/batcher";
import type { Queryable } from "../database/database";
import { isBadData } from "../database/errors";
import { type Arrival, applyReport } from "./apply-report";
import { newFindings } from "./findings";
import { readLiveVehicles, writeFindings } from "./live-vehicles";

/** `releases_command`: stored, and it is the fresh state that a queued command has waited for. */
export type ReportOutcome = "stored" | "releases_command" | "superseded" | "unstorable";

export type ReportStore = Batcher<Arrival, ReportOutcome>;

const connectionOf = ({ serial, epoch }: { serial: string; epoch: number }) => `${serial}/${epoch}`;

/** Locks the units and advances their counters, except for connections that have been replaced. */
async function claimSequences(tx: Queryable, arrivals: Arrival[]) {
  const highest = new Map<string, { serial: string; epoch: number; seq: number }>();
  for (const arrival of arrivals) {
    const { serial, epoch, report } = arrival;
    const seq = Math.max(report.seq, highest.get(connectionOf(arrival))?.seq ?? 0);
    highest.set(connectionOf(arrival), { serial, epoch, seq });
  }
  const units = await tx.query<{ serial: string; epoch: number; lastSeq: number }>(
    `WITH held AS (
       SELECT serial, epoch, last_seq, seq
       FROM json_to_recordset($1) AS sent(serial text, epoch bigint, seq bigint)
       JOIN units USING (serial, epoch) ORDER BY serial FOR NO KEY UPDATE OF units
     )
     UPDATE units SET last_seq = greatest(held.last_seq, held.seq) FROM held
     WHERE units.serial = held.serial RETURNING held.serial, held.epoch, held.last_seq AS "lastSeq"`,
    [JSON.stringify([...highest.values()])],
  );
  return new Map(units.map((unit) => [unit.serial, unit]));
}

function commitReports(context: Context, arrivals: Arrival[]): Promise<ReportOutcome[]> {
  return context.db.transaction(async (tx) => {
    const units = await claimSequences(tx, arrivals);
    const vehicles = await readLiveVehicles(tx, [...units.keys()]);
    const findings = newFindings();
    const now = context.clock.now();

    const outcomes = arrivals.map((arrival): ReportOutcome => {
      const { serial, epoch, report } = arrival;
      const unit = units.get(serial);
      if (unit?.epoch !== epoch) return "superseded";
      const vehicle = vehicles.get(serial);
      if (!vehicle || report.seq <= unit.lastSeq) return "stored";

      unit.lastSeq = report.seq;
      applyReport(findings, vehicle, arrival, now);
      return vehicle.hasQueuedCommand && findings.newReadings.has(vehicle)
        ? "releases_command"
        : "stored";
    });
    await writeFindings(tx, context, findings);
    return outcomes;
  });
}

export function weighReport({ report }: Pick<Arrival, "report">): number {
  return 1 + (report.events?.length ?? 0);
}

export const REPORT_LANES = 2;

export function createReportStore(context: Context): ReportStore {
  return createBatcher<Arrival, ReportOutcome>({
    commit: (arrivals) => commitReports(context, arrivals),
    resultOfFailure: (error) => (isBadData(error) ? "unstorable" : undefined),
    weigh: weighReport,
    maxWeight: 400,
    lanes: REPORT_LANES,
  });
}
