import { EVENT_CATEGORIES, type TimelineEntry } from "@vanwarden/contract";
import { personWithId } from "../access/person";
import type { Queryable } from "../platform/database/database";

const ENTRIES_PER_END = 10;
const CATEGORIES = EVENT_CATEGORIES.filter((category) => category !== "service");

function fromEnd(direction: "ASC" | "DESC", count: number): string {
  const first = `ORDER BY occurred_at ${direction}, arrival ${direction} LIMIT ${count}`;
  return `(SELECT id FROM unnest($2::text[]) AS wanted(name), LATERAL (
    SELECT id, occurred_at, arrival FROM events
    WHERE vehicle_id = $1 AND category = wanted.name AND occurred_at BETWEEN $3 AND $4 ${first}
  ) AS e ${first})`;
}

/** How it began and how it stands, however many events lie between. */
export async function readTimeline(
  db: Queryable,
  vehicleId: string,
  from: string,
  to: string | null,
): Promise<TimelineEntry[]> {
  // One more than is shown, which tells whether any are left out.
  const rows = await db.query<Omit<TimelineEntry, "followsGap">>(
    `SELECT id, code, category, source, ${personWithId("by_id")} AS by, occurred_at AS "occurredAt",
       (SELECT json_build_object('kind', zone -> 'kind', 'label', zone -> 'label')
        FROM json_array_elements(snapshot -> 'zones') AS zone
        WHERE zone ->> 'id' = zone_id LIMIT 1) AS zone
     FROM events WHERE id = ANY(ARRAY(
       ${fromEnd("ASC", ENTRIES_PER_END + 1)} UNION ALL ${fromEnd("DESC", ENTRIES_PER_END)}
     ))
     ORDER BY occurred_at, arrival`,
    [vehicleId, CATEGORIES, from, to ?? "infinity"],
  );
  const hasGap = rows.length > 2 * ENTRIES_PER_END;
  if (hasGap) rows.splice(ENTRIES_PER_END, 1);
  return rows.map((row, index) => ({ ...row, followsGap: hasGap && index === ENTRIES_PER_END }));
}
