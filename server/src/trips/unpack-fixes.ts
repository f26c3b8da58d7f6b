import { columnsOf, type Queryable } from "../platform/database/database";
import { decompressSamples } from "./compressed-samples";
import { ON_SAME_MOMENT } from "./fix-inbox";
import type { NewSpan } from "./rework";

/** Turns the packs that these spans reach into back into rows. Reworking them has them packed again. */
export async function unpackFixes(tx: Queryable, spans: NewSpan[]): Promise<void> {
  if (spans.length === 0) return;
  const packs = await tx.query<{ vehicleId: string; samples: Buffer }>(
    `DELETE FROM fix_packs pack USING unnest($1::uuid[], $2::bigint[], $3::bigint[])
       AS span(vehicle_id, from_ms, to_ms)
     WHERE pack.vehicle_id = span.vehicle_id AND pack.to_ms >= span.from_ms AND pack.from_ms <= span.to_ms
     RETURNING pack.vehicle_id AS "vehicleId", samples`,
    columnsOf(spans, "vehicleId", "fromMs", "toMs"),
  );
  for (const { vehicleId, samples } of packs) {
    const rows = decompressSamples(samples).map((each) => {
      return { ...each, predates: each.ignition === null };
    });
    await tx.query(
      `INSERT INTO fixes AS old (vehicle_id, at_ms, lat, lon, kmh, ignition, predates_ignition, boundary)
       SELECT $1, * FROM json_to_recordset($2) AS sample(
         t bigint, lat float8, lon float8, kmh float8, ignition boolean, predates boolean, boundary text)
       ${ON_SAME_MOMENT}`,
      [vehicleId, JSON.stringify(rows)],
    );
  }
}
