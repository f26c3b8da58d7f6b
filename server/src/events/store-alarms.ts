import { withdrawReminders } from "../alerts/withdraw-reminders";
import { type AlarmRecord, openCauses } from "../watch/alarm-record";

export type VehicleAlarm = AlarmRecord & { vehicleId: string };

/** The last form of each, since one transaction may change an alarm several times. */
export function toAlarmRows(alarms: VehicleAlarm[], now: number): string {
  const latest = new Map(alarms.map((alarm) => [alarm.id, alarm]));
  const rows = [...latest.values()].map((alarm) => {
    const open = openCauses(alarm).length > 0;
    return { ...alarm, open, dueMs: open ? now : null };
  });
  return JSON.stringify(rows);
}

/** WITH queries that store `toAlarmRows`. They ride on the events' statement, to save a round trip. */
export function storeAlarms(rows: string): string {
  return `stored_alarms AS (
    INSERT INTO alarms AS a (id, vehicle_id, open, causes, raised_ms, due_ms)
    SELECT * FROM json_to_recordset(${rows}) AS given(
      id uuid, "vehicleId" uuid, open boolean, causes json, "raisedMs" bigint, "dueMs" bigint)
    ON CONFLICT (id) DO UPDATE SET open = excluded.open, causes = excluded.causes,
      raised_ms = excluded.raised_ms, due_ms = excluded.due_ms,
      taken_by = CASE WHEN a.raised_ms = excluded.raised_ms THEN a.taken_by END,
      reminders = CASE WHEN a.raised_ms = excluded.raised_ms THEN a.reminders END
    RETURNING vehicle_id, open
  ), ${withdrawReminders("SELECT vehicle_id FROM stored_alarms WHERE NOT open")}`;
}
