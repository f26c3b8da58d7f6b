import { columnsOf, only, type Queryable } from "../platform/database/database";
import { decodeSamples, ENCODED_SAMPLES_SQL, encodePoints } from "./binary-fixes";
import { type Checkpoint, type NewCheckpoint, resumeFinder } from "./checkpoint";
import { decompressSamples } from "./compressed-samples";
import type { ReworkPage } from "./rework";
import { UNSETTLED } from "./rules/trip-finder";

const FIRST_PAGE_SIZE = 300;
const PAGE_SIZE = 10_000;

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

/** The finder as it was at the last checkpoint before `atMs`, and that checkpoint's time. */
export async function resumeBefore(tx: Queryable, vehicleId: string, atMs: number) {
  return resumeFinder((await readCheckpointsBefore(tx, [{ vehicleId, atMs }])).get(vehicleId));
}

type PageRow = {
  rows: Buffer;
  pack: Buffer | null;
  isBeforePack: boolean;
  checkpoints: Checkpoint[] | null;
};

/** For each position in turn: the rows or the pack that follow it, and the checkpoints among them. */
export async function readPagesAfter(
  tx: Queryable,
  positions: Position[],
  size: number,
): Promise<ReworkPage[]> {
  const pages = await tx.query<PageRow & Pick<Position, "atMs">>(
    `SELECT wanted.at_ms AS "atMs", page.rows, pack.to_ms IS NOT NULL AS "isBeforePack",
       CASE WHEN page.last_ms IS NULL THEN pack.samples END AS pack, (
         SELECT json_agg(json_build_object('atMs', at_ms, 'finder', finder)) FROM track_checkpoints
         WHERE vehicle_id = wanted.id AND at_ms > wanted.at_ms
           AND at_ms <= coalesce(page.last_ms, pack.to_ms)
       ) AS checkpoints
     FROM unnest($1::uuid[], $2::bigint[]) WITH ORDINALITY AS wanted(id, at_ms, turn)
     LEFT JOIN LATERAL (
       SELECT * FROM fix_packs WHERE vehicle_id = wanted.id AND to_ms > wanted.at_ms
       ORDER BY to_ms LIMIT 1
     ) AS pack ON true, LATERAL (
       SELECT ${ENCODED_SAMPLES_SQL} AS rows, max(at_ms) AS last_ms FROM (
         SELECT * FROM fixes WHERE vehicle_id = wanted.id AND at_ms > wanted.at_ms
           AND at_ms < coalesce(pack.from_ms, ${UNSETTLED})
         ORDER BY at_ms LIMIT $3
       ) AS following
     ) AS page
     ORDER BY wanted.turn`,
    [...columnsOf(positions, "vehicleId", "atMs"), size],
  );
  return pages.map(({ atMs, rows, pack, isBeforePack, checkpoints }) => {
    const samples = pack
      ? decompressSamples(pack).filter(({ t }) => t > atMs)
      : decodeSamples(rows);
    const isLast = !isBeforePack && samples.length < size;
    return { samples, checkpoints: checkpoints ?? [], isPack: pack !== null, isLast };
  });
}

/** Page by page. The first is short, since most readers need no more. */
export async function* readSamplesAfter(tx: Queryable, { vehicleId, atMs }: Position) {
  for (let [afterMs, size] = [atMs, FIRST_PAGE_SIZE]; ; size = PAGE_SIZE) {
    const { samples, isLast } = only(
      await readPagesAfter(tx, [{ vehicleId, atMs: afterMs }], size),
    );
    yield samples;
    if (isLast) return;
    afterMs = samples.at(-1)?.t ?? afterMs;
  }
}

/** Also notes where the vehicle stood, so that those rows get packed. */
export async function writeCheckpoints(tx: Queryable, checkpoints: NewCheckpoint[]) {
  if (checkpoints.length === 0) return;
  const rows = checkpoints.map((each) => ({
    ...each,
    points: encodePoints(each.points).toString("base64"),
  }));
  await tx.query(
    `WITH given AS (
       SELECT * FROM json_to_recordset($1)
         AS given("vehicleId" uuid, "atMs" bigint, finder text, points text, "sampleCount" int)
     ),
     standing AS (
       INSERT INTO unpacked_fixes AS old
       SELECT "vehicleId", min("atMs"), sum("sampleCount") FROM given WHERE points = '' GROUP BY 1
       ON CONFLICT (vehicle_id) DO UPDATE SET from_ms = least(old.from_ms, excluded.from_ms),
         sample_count = old.sample_count + excluded.sample_count
     )
     INSERT INTO track_checkpoints
     SELECT "vehicleId", "atMs", finder, decode(points, 'base64') FROM given
     ON CONFLICT (vehicle_id, at_ms) DO UPDATE SET finder = excluded.finder, points = excluded.points`,
    [JSON.stringify(rows)],
  );
}
