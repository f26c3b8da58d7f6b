import { type Coordinates, type HeaterTimer, toInstant } from "@vanwarden/contract";
import { personWithId } from "../access/person";
import { advanceCommands } from "../commands/command-store";
import { only, type Queryable } from "../platform/database/database";
import { nextStart } from "./next-start";

export type StoredTimer = Omit<HeaterTimer, "skipCode"> & {
  idempotencyKey: string | null;
  spot: Coordinates | null;
  plannedAt: string;
  lastDueAt: string | null;
  commandId: string | null;
};

const TIMER_COLUMNS = `t.id, vehicle_id AS "vehicleId", ${personWithId("t.user_id")} AS "setBy",
  idempotency_key AS "idempotencyKey", time_of_day AS time, weekdays, time_zone AS "timeZone",
  minutes, until, enabled, spot, next_at AS "nextAt", planned_at AS "plannedAt",
  last_due_at AS "lastDueAt", command_id AS "commandId"`;

export function readTimers(db: Queryable, vehicleId: string) {
  return db.query<StoredTimer>(
    `SELECT ${TIMER_COLUMNS} FROM heater_timers t
     WHERE vehicle_id = (SELECT id FROM vehicles WHERE id = $1 AND NOT removed)
     ORDER BY time_of_day, t.id`,
    [vehicleId],
  );
}

/** Stores a timer with its first start after `afterMs`. Its vehicle's unit must be locked. */
export async function saveTimer(
  tx: Queryable,
  timer: Omit<StoredTimer, "nextAt" | "plannedAt" | "setBy"> & { setBy: { id: string } },
  now: number,
  afterMs = now,
): Promise<StoredTimer> {
  const lastDueMs = timer.lastDueAt ? Date.parse(timer.lastDueAt) : 0;
  const nextMs = timer.enabled ? nextStart(timer, Math.max(afterMs, lastDueMs)) : null;
  const saved = { ...timer, nextAt: nextMs ? toInstant(nextMs) : null, plannedAt: toInstant(now) };
  const rows = await tx.query<StoredTimer>(
    `INSERT INTO heater_timers AS t (id, vehicle_id, idempotency_key, time_of_day, weekdays, time_zone,
       minutes, until, enabled, spot, next_at, planned_at, last_due_at, command_id, user_id)
     SELECT *, $2 FROM json_to_record($1) AS given(id uuid, "vehicleId" uuid, "idempotencyKey" text,
       time text, weekdays int[], "timeZone" text, minutes int, until timestamptz, enabled boolean,
       spot json, "nextAt" timestamptz, "plannedAt" timestamptz, "lastDueAt" timestamptz,
       "commandId" uuid)
     ON CONFLICT (id) DO UPDATE SET time_of_day = excluded.time_of_day, weekdays = excluded.weekdays,
       time_zone = excluded.time_zone, minutes = excluded.minutes, until = excluded.until,
       enabled = excluded.enabled, spot = excluded.spot, next_at = excluded.next_at,
       planned_at = excluded.planned_at, last_due_at = excluded.last_due_at,
       command_id = excluded.command_id
     RETURNING ${TIMER_COLUMNS}`,
    [JSON.stringify(saved), timer.setBy.id],
  );
  return only(rows);
}

/** Ends the starts of these timers that have not gone to the unit yet. */
export async function withdrawStarts(tx: Queryable, timers: Pick<StoredTimer, "commandId">[]) {
  const ids = timers.flatMap(({ commandId }) => commandId ?? []);
  const sql = {
    set: "status = 'failed', error = 'cancelled'",
    where: "c.id = ANY($1) AND c.dispatched_at IS NULL",
  };
  if (ids.length > 0) await advanceCommands(tx, sql, [ids]);
}

export async function deleteTimers(tx: Queryable, condition: string, values: unknown[]) {
  const deleted = await tx.query<Pick<StoredTimer, "commandId">>(
    `DELETE FROM heater_timers WHERE ${condition} RETURNING command_id AS "commandId"`,
    values,
  );
  await withdrawStarts(tx, deleted);
}

/** After a restore: someone may have switched any of them off since the dump, for a garage. */
export async function switchAllTimersOff(tx: Queryable): Promise<number> {
  const timers = await tx.query(
    `UPDATE heater_timers SET enabled = false, spot = NULL, next_at = NULL, command_id = NULL
     WHERE enabled RETURNING id`,
  );
  return timers.length;
}
