import type { FindPlace } from "../geo/find-place";
import type { Database, Queryable } from "../platform/database/database";
import { readReport } from "../protocols/native/read-report";
import { applyReport } from "../watch/step";
import { type Findings, newFindings } from "./effects";
import { createRecordCopies } from "./record-copies";
import { hasOwner, lockUnitRecords, saveUnitRecords, type UnitRecord } from "./unit-records";
import type { ReportOutcome, SentReport } from "./unit-report";
import { writeFindings } from "./write-state";

type Slot = { sent: SentReport; outcome: ReportOutcome };

/** Applies one unit's reports to its record, and sets their outcomes. */
function fold(record: UnitRecord, slots: Slot[], now: number) {
  let findings: Findings | undefined;

  function apply({ epoch, arrivedMs, text }: SentReport): ReportOutcome {
    if (epoch !== record.epoch) return "superseded";
    const report = readReport(text);
    if (typeof report === "string") return { refused: report };
    if (report.seq <= record.lastSeq) return "stored";

    record.lastSeq = report.seq;
    if (!hasOwner(record)) return "stored";
    findings ??= newFindings(record);
    applyReport(findings, { epoch, arrivedMs, report }, now);
    return record.hasQueuedCommand && findings.hasNewReading ? "releases_command" : "stored";
  }

  for (const slot of slots) slot.outcome = apply(slot.sent);
  return { record, findings };
}

/** Stores many units' reports in one transaction. */
export function createReportCommitter(db: Database, findPlace: FindPlace) {
  const copies = createRecordCopies();

  return async (reports: SentReport[], now: number): Promise<ReportOutcome[]> => {
    const bySerial = new Map<string, Slot[]>();
    const slots = reports.map((sent) => {
      const slot: Slot = { sent, outcome: "superseded" };
      const earlier = bySerial.get(sent.serial);
      if (earlier) earlier.push(slot);
      else bySerial.set(sent.serial, [slot]);
      return slot;
    });

    async function foldAndSave(tx: Queryable, records: UnitRecord[]) {
      const folded = records.map((record) => fold(record, bySerial.get(record.serial) ?? [], now));
      const outdated = await saveUnitRecords(tx, records);
      return folded.filter(({ record }) => !outdated.includes(record.serial));
    }

    const committed = await db.transaction(async (tx) => {
      const serials = [...bySerial.keys()];
      const saved = await foldAndSave(
        tx,
        serials.flatMap((serial) => copies.take(serial) ?? []),
      );
      // Whichever had no copy, or an outdated one, is read under its lock.
      const done = new Set(saved.map(({ record }) => record.serial));
      const missing = serials.filter((serial) => !done.has(serial));
      saved.push(...(await foldAndSave(tx, await lockUnitRecords(tx, missing))));
      await writeFindings(
        tx,
        { findPlace, now },
        saved.flatMap(({ findings }) => findings ?? []),
      );
      return saved.map(({ record }) => record);
    });

    copies.handBack(committed, now);
    return slots.map(({ outcome }) => outcome);
  };
}
