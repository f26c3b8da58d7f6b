import type { Fix, Point } from "../geo/fix";
import type { Queryable } from "../platform/database/database";
import { cleanInto, newFixCleaner } from "../trips/rules/fix-cleaner";
import { thinTrack } from "../trips/rules/thin-track";

const SAMPLES = 1000;
const LATEST_FIXES = 300;
const MAX_POINTS = 400;

export type TrailStart = { vehicleId: string; reportedAt: string; startFixMs: number | null };

/** However long the drive, it reads only evenly spaced fixes, and all of the latest. */
export async function readTrail(db: Queryable, start: TrailStart, now: number) {
  const fromMs = Date.parse(start.reportedAt);
  const fixesFrom = (ms: string) => `SELECT at_ms AS t, lat, lon, kmh FROM fixes
    WHERE vehicle_id = $1 AND at_ms BETWEEN ${ms} AND $3 AND lat IS NOT NULL`;
  const fixes = await db.query<Fix>(
    `WITH RECURSIVE spaced AS (
       (${fixesFrom("$2")} ORDER BY at_ms LIMIT 1)
       UNION ALL
       SELECT next.* FROM spaced, LATERAL (${fixesFrom("spaced.t + $4")} ORDER BY at_ms LIMIT 1) next
     )
     SELECT * FROM spaced UNION (${fixesFrom("$2")} ORDER BY at_ms DESC LIMIT ${LATEST_FIXES})
     UNION ${fixesFrom("$5")} AND at_ms = $5
     ORDER BY t`,
    [
      start.vehicleId,
      fromMs,
      now,
      Math.max(1, Math.ceil((now - fromMs) / SAMPLES)),
      start.startFixMs,
    ],
  );

  const points: Point[] = [];
  const cleaner = cleanInto(newFixCleaner(), (point) => points.push(point));
  for (const fix of fixes) cleaner.take(fix, null);
  cleaner.flush();
  return thinTrack(points, MAX_POINTS);
}
