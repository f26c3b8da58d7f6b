import type { TimelineEntry } from "@vanwarden/contract";
import { personWithId } from "../access/person";
import type { Access } from "../access/vehicle-access";
import { HIDDEN_CODES, OF_ANY_CATEGORY } from "../events/read-events";
import type { Queryable } from "../platform/database/database";

const ENTRIES_PER_END = 10;

function fromEnd(direction: "ASC" | "DESC", count: number): string {
  return `(SELECT id FROM events
    WHERE vehicle_id = $1 AND occurred_at BETWEEN $2 AND $3 AND code <> ALL($4::int[])
      AND ${OF_ANY_CATEGORY}
    ORDER BY occurred_at ${direction}, arrival ${direction} LIMIT ${count})`;
}

/** How it began and how it stands, however many events lie between. */
export async function readTimeline(
  db: Queryable,
  { id, role }: Access,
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
    [id, from, to ?? "infinity", HIDDEN_CODES.get(role)],
  );
  const hasGap = rows.length > 2 * ENTRIES_PER_END;
  if (hasGap) rows.splice(ENTRIES_PER_END, 1);
  return rows.map((row, index) => ({ ...row, followsGap: hasGap && index === ENTRIES_PER_END }));
}
