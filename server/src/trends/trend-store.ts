import { HOUR_MS, type ReportedState, type TrendHour, toInstant } from "@vanwarden/contract";
import type { Queryable } from "../platform/database/database";

export type TrendSample = { vehicleId: string; atMs: number; state: ReportedState };

const COLUMN_PREFIXES = {
  batteryV: "battery",
  engineTempC: "engine",
  interiorTempC: "interior",
  outsideTempC: "outside",
};

function eachMeasure(toSql: (column: string, field: string) => string): string {
  return Object.entries(COLUMN_PREFIXES)
    .map(([field, column]) => toSql(column, `"${field}"`))
    .join(", ");
}

const ADD_SAMPLES = `
  INSERT INTO trend_hours AS old
  SELECT id, to_timestamp(hour * 3600.0),
    ${eachMeasure((_, value) => `min(${value}), max(${value}), coalesce(sum(${value}), 0), count(${value})`)}
  FROM json_to_recordset($1) AS sample(id uuid, hour int, ${eachMeasure((_, field) => `${field} float8`)})
  GROUP BY id, hour
  ON CONFLICT (vehicle_id, hour) DO UPDATE SET ${eachMeasure(
    (name) => `
      ${name}_min = least(old.${name}_min, excluded.${name}_min),
      ${name}_max = greatest(old.${name}_max, excluded.${name}_max),
      ${name}_sum = old.${name}_sum + excluded.${name}_sum,
      ${name}_count = old.${name}_count + excluded.${name}_count`,
  )}`;

const READ_HOURS = `
  SELECT hour, ${eachMeasure(
    (name, field) => `
      CASE WHEN ${name}_count > 0 THEN json_build_object(
        'min', ${name}_min, 'mean', round(${name}_sum::numeric / ${name}_count, 3), 'max', ${name}_max
      ) END AS ${field}`,
  )}
  FROM trend_hours WHERE vehicle_id = $1 AND hour > $2 AND hour < $3 ORDER BY hour`;

export async function addTrendSamples(tx: Queryable, samples: TrendSample[]): Promise<void> {
  if (samples.length === 0) return;
  const rows = samples.map(({ vehicleId, atMs, state }) => ({
    id: vehicleId,
    hour: Math.floor(atMs / HOUR_MS),
    batteryV: state.batteryV,
    engineTempC: state.engineTempC,
    interiorTempC: state.interiorTempC,
    outsideTempC: state.outsideTempC,
  }));
  await tx.execute(ADD_SAMPLES, [JSON.stringify(rows)]);
}

/** Every hour that overlaps the range and has a reading. */
export function readTrendHours(db: Queryable, vehicleId: string, fromMs: number, toMs: number) {
  return db.query<TrendHour>(READ_HOURS, [vehicleId, toInstant(fromMs - HOUR_MS), toInstant(toMs)]);
}
