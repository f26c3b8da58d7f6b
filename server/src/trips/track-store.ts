import { columnsOf, type Queryable } from "../platform/database/database";
import type { Checkpoint, NewCheckpoint } from "./checkpoint";
import { PACKED_SAMPLES_SQL, packPoints, unpackSamples } from "./packed-fixes";
import type { ReworkPage } from "./rework";

type Position = { vehicleId: string; atMs: number };

/** Each vehicle's last checkpoint before the given time. */
export async function readCheckpointsBefore(tx: Queryable, positions: Position[]) {
  const rows = await tx.query<Checkpoint & Position>(
    `SELECT wanted.id AS "vehicleId", last.at_ms AS "atMs", last.finder
     FROM unnest($1::uuid[], $2::bigint[]) AS wanted(id, at_ms), LATERAL (
       SELECT at_ms, finder FROM track_checkpoints
       WHERE vehicle_id = wanted.id AND at_ms < wanted.at_ms ORDER BY at_ms DESC LIMIT 1
     ) AS last`,
    columnsOf(positions, "vehicleId", "atMs"),
  );
  return new Map(rows.map((row) => [row.vehicleId, row]));
}

/** For each position in turn: the samples that follow it, and the checkpoints among them. */
export async function readPagesAfter(
  tx: Queryable,
  positions: Position[],
  size: number,
): Promise<ReworkPage[]> {
  const rows = await tx.query<{ packed: Buffer; checkpoints: Checkpoint[] | null }>(
    `SELECT page.packed, (
       SELECT json_agg(json_build_object('atMs', at_ms, 'finder', finder)) FROM track_checkpoints
       WHERE vehicle_id = wanted.id AND at_ms > wanted.at_ms AND at_ms <= page.last_ms
     ) AS checkpoints
     FROM unnest($1::uuid[], $2::bigint[]) WITH ORDINALITY AS wanted(id, at_ms, turn), LATERAL (
       SELECT ${PACKED_SAMPLES_SQL} AS packed, max(at_ms) AS last_ms FROM (
         SELECT * FROM fixes WHERE vehicle_id = wanted.id AND at_ms > wanted.at_ms
         ORDER BY at_ms LIMIT $3
       ) AS following
     ) AS page
     ORDER BY wanted.turn`,
    [...columnsOf(positions, "vehicleId", "atMs"), size],
  );
  return rows.map(({ packed, checkpoints }) => {
    const samples = unpackSamples(packed);
    return { samples, checkpoints: checkpoints ?? [], isLast: samples.length < size };
  });
}

export async function writeCheckpoints(tx: Queryable, checkpoints: NewCheckpoint[]) {
  if (checkpoints.length === 0) return;
  const rows = checkpoints.map((each) => ({
    ...each,
    points: packPoints(each.points).toString("base64"),
  }));
  await tx.query(
    `INSERT INTO track_checkpoints
     SELECT "vehicleId", "atMs", finder, decode(points, 'base64')
     FROM json_to_recordset($1) AS given("vehicleId" uuid, "atMs" bigint, finder text, points text)
     ON CONFLICT (vehicle_id, at_ms) DO UPDATE SET finder = excluded.finder, points = excluded.points`,
    [JSON.stringify(rows)],
  );
}
