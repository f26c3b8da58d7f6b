import type { FindPlace } from "../geo/find-place";
import type { Database, Queryable } from "../platform/database/database";
import type { Listening } from "../watch/silence";
import { applyInput, type Effects, noEffects } from "./effects";
import { createRecordCopies } from "./record-copies";
import { lockUnitRecords, type UnitRecord } from "./unit-records";
import type { ReportOutcome, UnitReport } from "./unit-report";
import { writeHistory } from "./write-history";
import { writeState } from "./write-state";

function applyReports(record: UnitRecord, reports: UnitReport[], listening: Listening): Effects {
  const effects = noEffects(record);
  const { after } = effects;
  for (const { epoch, count, observation, cursor } of reports) {
    if (epoch !== after.epoch || count <= after.storedCount) continue;
    after.storedCount = count;
    after.cursor = cursor;
    if (after.vehicleId) applyInput(effects, { kind: "report", epoch, observation }, listening);
  }
  return effects;
}

/** Stores many units' reports in one transaction. */
export function createReportStore(db: Database, findPlace: FindPlace) {
  const copies = createRecordCopies();

  return async (reports: UnitReport[], listening: Listening): Promise<ReportOutcome[]> => {
    const { now } = listening;
    const bySerial = new Map<string, UnitReport[]>();
    for (const report of reports) {
      const earlier = bySerial.get(report.serial);
      if (earlier) earlier.push(report);
      else bySerial.set(report.serial, [report]);
    }
    const serials = [...bySerial.keys()];
    const write = (tx: Queryable, records: UnitRecord[]) =>
      writeState(
        tx,
        records.map((record) => applyReports(record, bySerial.get(record.serial) ?? [], listening)),
      );

    const committed = await db.transaction(async (tx) => {
      const written = await write(tx, copies.of(serials));
      // Whichever had no copy, or an outdated one, is read under its lock.
      const done = new Set(written.map(({ after }) => after.serial));
      const missing = serials.filter((serial) => !done.has(serial));
      written.push(...(await write(tx, await lockUnitRecords(tx, missing))));
      await writeHistory(tx, { findPlace, now }, written);
      return written.map(({ after }) => after);
    });

    copies.keep(committed, now);
    const epochs = new Map(committed.map(({ serial, epoch }) => [serial, epoch]));
    return reports.map(({ serial, epoch }) =>
      epochs.get(serial) === epoch ? "stored" : "superseded",
    );
  };
}
