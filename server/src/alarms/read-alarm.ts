import { type Alarm, type Person, toInstant } from "@vanwarden/contract";
import type { StoredAlarm } from "../access/as-seen-by";
import { personWithId } from "../access/person";
import type { Access } from "../access/vehicle-access";
import type { Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";
import { alarmSince } from "../watch/alarm-record";
import { readTimeline } from "./read-timeline";

const STORED_ALARM = `json_build_object('id', alarms.id, 'causes', causes, 'raisedMs', raised_ms,
  'takenBy', ${personWithId("taken_by")})`;

/** SQL for a vehicle's open alarm as it is stored, or null. */
export function openAlarmOf(vehicleId: string): string {
  return `(SELECT ${STORED_ALARM} FROM alarms WHERE vehicle_id = ${vehicleId} AND open LIMIT 1)`;
}

/** Refuses a guest an alarm that has no cause in their time. */
export async function findAlarm(db: Queryable, id: string, { since }: Access) {
  const rows = await db.query<{ alarm: StoredAlarm }>(
    `SELECT ${STORED_ALARM} AS alarm FROM alarms WHERE id = $1`,
    [id],
  );
  return found(
    rows.flatMap(({ alarm }) => {
      const seen = alarmSince(alarm, since);
      return seen ? { ...seen, takenBy: alarm.takenBy } : [];
    }),
  );
}

export async function readAlarm(db: Queryable, id: string, vehicle: Access): Promise<Alarm> {
  const { summary, closing, takenBy } = await findAlarm(db, id, vehicle);
  const closedAt = closing ? toInstant(closing.atMs) : null;
  const [timeline, notes, [closer]] = await Promise.all([
    readTimeline(db, vehicle, summary.openedAt, closedAt),
    // Once a guest's part is closed, a further note is about what came before their time.
    db.query<Alarm["notes"][number]>(
      `SELECT text, ${personWithId("by_id")} AS by, written_at AS "writtenAt" FROM alarm_notes
       WHERE alarm_id = $1 AND written_at >= coalesce($2::timestamptz, '-infinity')
         AND ((written_at <= $3) IS NOT FALSE OR by_id = $4)
       ORDER BY written_at`,
      [id, vehicle.since, vehicle.since && closedAt, vehicle.userId],
    ),
    db.query<{ by: Person | null }>(`SELECT ${personWithId("$1")} AS by`, [closing?.byId]),
  ]);
  const closedBy = closer?.by ?? null;
  return {
    ...summary,
    vehicleId: vehicle.id,
    takenBy,
    closedAt,
    closedBy,
    closedWith: closing?.how ?? null,
    note: notes.findLast(({ by }) => closing && by?.id === closedBy?.id)?.text ?? null,
    notes,
    timeline,
  };
}
