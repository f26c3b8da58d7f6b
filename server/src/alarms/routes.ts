import { ALARM_CODES, toInstant } from "@vanwarden/contract";
import type { Call, Handlers } from "../access/handlers";
import { toPhones } from "../access/topics";
import { withdrawReminders } from "../alerts/withdraw-reminders";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { invalidField } from "../platform/http/refusal";
import { recordEvent, type StepContext, stepUnit } from "../state/step-unit";
import { lockVehicle } from "../state/unit-records";
import { findAlarm, readAlarm } from "./read-alarm";

const NOTES_PER_PERSON = 10;

async function take(
  tx: Queryable,
  context: StepContext,
  { id, vehicle, userId }: Call<"takeAlarm">,
) {
  await lockVehicle(tx, vehicle);
  const { closing, takenBy } = await findAlarm(tx, id, vehicle);
  if (closing || takenBy) return;
  await tx.query("UPDATE alarms SET taken_by = $2 WHERE id = $1", [id, userId]);
  // Apart, so that it sees what the job has queued while the update waited for it.
  await tx.query(`WITH ${withdrawReminders("SELECT $1::uuid")} SELECT`, [vehicle.id]);
  await publish(tx, [toPhones.message(["vehicle", vehicle.id])]);
  await recordEvent(tx, context, vehicle.unitSerial, { code: ALARM_CODES.taken, byId: userId });
}

/** The note is kept even if someone else has closed the alarm while it was being typed. */
async function close(tx: Queryable, context: StepContext, call: Call<"closeAlarm">) {
  const { id, vehicle, userId, body } = call;
  await lockVehicle(tx, vehicle);
  const { closing } = await findAlarm(tx, id, vehicle);
  if (body.note) {
    const earlier = await tx.query(
      `WITH added AS (INSERT INTO alarm_notes VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING)
       SELECT FROM alarm_notes WHERE alarm_id = $1 AND by_id = $2 AND text <> $3`,
      [id, userId, body.note, toInstant(context.clock.now())],
    );
    if (earlier.length >= NOTES_PER_PERSON)
      throw invalidField("note", `an alarm takes ${NOTES_PER_PERSON} from each person`);
  }
  const input = { kind: "close_alarm", byId: userId, since: vehicle.since } as const;
  if (!closing) await stepUnit(tx, context, vehicle.unitSerial, input);
}

export function alarmRoutes(
  context: StepContext,
): Handlers<"readAlarm" | "takeAlarm" | "closeAlarm"> {
  const { db } = context;
  return {
    readAlarm: ({ id, vehicle }) => readAlarm(db, id, vehicle),

    async takeAlarm(call) {
      await db.transaction((tx) => take(tx, context, call));
      return readAlarm(db, call.id, call.vehicle);
    },

    async closeAlarm(call) {
      await db.transaction((tx) => close(tx, context, call));
      return readAlarm(db, call.id, call.vehicle);
    },
  };
}
