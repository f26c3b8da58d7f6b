import { toInstant } from "@vanwarden/contract";
import { toPhones } from "../access/topics";
import { accessAt } from "../access/vehicle-access";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { resumedReminders } from "./reminder-plan";

/** Hands an alarm back to everyone once its taker has lost access, or is a guest who sees no open cause. */
export function releaseAlarms({ db, clock }: Context): Promise<void> {
  return db.transaction(async (tx) => {
    const now = clock.now();
    const released = await tx.query<{ vehicleId: string }>(
      `UPDATE alarms SET taken_by = NULL, reminders = $2, due_ms = $3
       WHERE open AND taken_by IS NOT NULL AND (
         SELECT coalesce(since, '-infinity') FROM ${accessAt("$1")} a
         WHERE a.vehicle_id = alarms.vehicle_id AND a.user_id = taken_by
       ) <= (
         SELECT max((cause ->> 'occurredAt')::timestamptz) FROM json_array_elements(causes) AS cause
         WHERE cause ->> 'closed' IS NULL
       ) IS NOT TRUE
       RETURNING vehicle_id AS "vehicleId"`,
      [toInstant(now), resumedReminders(now), now],
    );
    await publish(
      tx,
      released.map(({ vehicleId }) => toPhones.message(["vehicle", vehicleId])),
    );
  });
}
