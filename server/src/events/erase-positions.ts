import { ERASED_POSITION, toInstant } from "@vanwarden/contract";
import { only, type Queryable } from "../platform/database/database";
import { OF_ANY_CATEGORY } from "./read-events";

const EVENTS_PER_STEP = 2000;

type Span = { vehicleId: string; fromMs: number; toMs: number };

/**
 * Erases the span's positions from the next events. Later ones count too, since an event without a fix
 * shows the last one known. Returns the time from which to go on, or null at the end.
 */
export async function eraseEventPositions(tx: Queryable, span: Span, nextMs: number) {
  const isWithin = (time: string) => `${time} >= $4 AND ${time} < $5`;
  const { until } = only(
    await tx.query<{ until: string | null }>(
      `WITH step AS (
         SELECT (SELECT occurred_at FROM events WHERE vehicle_id = $1 AND occurred_at >= $3
                 AND ${OF_ANY_CATEGORY} ORDER BY occurred_at OFFSET $2 LIMIT 1) AS until
       ),
       erased AS (
         UPDATE events SET lat = NULL, lon = NULL, place = NULL, snapshot = snapshot::jsonb || $6
         WHERE vehicle_id = $1 AND occurred_at BETWEEN $3 AND coalesce((TABLE step), 'infinity')
           AND ${OF_ANY_CATEGORY} AND (lat IS NOT NULL OR snapshot ->> 'lat' IS NOT NULL)
           AND (${isWithin("occurred_at")} OR ${isWithin("(snapshot ->> 'fixAt')::timestamptz")})
       )
       TABLE step`,
      [
        span.vehicleId,
        EVENTS_PER_STEP,
        ...[nextMs, span.fromMs, span.toMs].map(toInstant),
        ERASED_POSITION,
      ],
    ),
  );
  return until === null ? null : Date.parse(until) + 1;
}
