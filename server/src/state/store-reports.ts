import { atlas } from "../geo/atlas";
import type { FindPlace } from "../geo/find-place";
import type { Database } from "../platform/database/database";
import type { Listening } from "../watch/silence";
import type { TrackerRecord } from "../watch/tracker/tracker-record";
import { applyInput, type Effects, noEffects } from "./effects";
import { noteRawInputs } from "./raw-inputs";
import { createRecordCopies } from "./record-copies";
import { dropResent } from "./seen-records";
import { lockUnitRecords, type UnitRecord } from "./unit-records";
import type { ReportOutcome, UnitReport } from "./unit-report";
import { writeHistory } from "./write-history";
import { writeState } from "./write-state";

function applyReports(unit: UnitRecord, reports: UnitReport[], listening: Listening): Effects {
  const effects = noEffects(unit);
  const { after } = effects;
  const records: TrackerRecord[] = [];
  for (const report of reports) {
    if ("record" in report) {
      records.push(report.record);
      continue;
    }
    const { epoch, count, observation, cursor } = report;
    if (epoch !== after.epoch || count <= after.storedCount) continue;
    after.storedCount = count;
    after.cursor = cursor;
    if (after.vehicleId)
      applyInput(effects, { kind: "report", epoch, observation }, listening, atlas);
  }

  if (after.tracker) {
    noteRawInputs(after, records, listening.now);
    // A tracker that only repeats itself could deliver no alarm, so to the watch it is silent.
    if (after.vehicleId && records.length > 0)
      applyInput(effects, { kind: "records", records }, listening, atlas);
  }
  return effects;
}

function groupBySerial(reports: UnitReport[]) {
  const bySerial = new Map<string, UnitReport[]>();
  for (const report of reports) {
    const earlier = bySerial.get(report.serial);
    if (earlier) earlier.push(report);
    else bySerial.set(report.serial, [report]);
  }
  return bySerial;
}

/** Stores many units' reports in one transaction. */
export function createReportStore(db: Database, findPlace: FindPlace) {
  const copies = createRecordCopies();

  return async (reports: UnitReport[], listening: Listening): Promise<ReportOutcome[]> => {
    const { now } = listening;
    const serials = [...new Set(reports.map(({ serial }) => serial))];
    const numbered = reports.filter((report) => "epoch" in report);
    const unnumbered = reports.filter((report) => "record" in report);

    const committed = await db.transaction(async (tx) => {
      const fresh = [...numbered, ...(await dropResent(tx, unnumbered))];
      const bySerial = groupBySerial(fresh);
      const write = (units: UnitRecord[]) =>
        writeState(
          tx,
          units.map((unit) => applyReports(unit, bySerial.get(unit.serial) ?? [], listening)),
        );

      const written = await write(copies.of(serials));
      // Whichever had no copy, or an outdated one, is read under its lock.
      const done = new Set(written.map(({ after }) => after.serial));
      const missing = serials.filter((serial) => !done.has(serial));
      written.push(...(await write(await lockUnitRecords(tx, missing))));
      await writeHistory(tx, { findPlace, now }, written);
      return written.map(({ after }) => after);
    });

    copies.keep(committed, now);
    const epochs = new Map(committed.map(({ serial, epoch }) => [serial, epoch]));
    return reports.map((report) =>
      "record" in report || epochs.get(report.serial) === report.epoch ? "stored" : "superseded",
    );
  };
}
