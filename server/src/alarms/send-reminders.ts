import { queueAlarmMails } from "../alerts/alarm-mails";
import { repeatPushes } from "../alerts/queue-pushes";
import type { VehicleAlarm } from "../events/store-alarms";
import type { Context } from "../platform/context";
import { openCauses, rankCauses } from "../watch/alarm-record";
import { FURTHEST_REMINDER_MS, planReminders, type Reminders } from "./reminder-plan";

// Few, because an event that joins one of these alarms waits for the step to end.
const ALARMS_PER_STEP = 25;

export type Channels = { deliversPushes: boolean; sendsMail: boolean };

type DueAlarm = VehicleAlarm & { isTaken: boolean; reminders: Reminders | null };

/** Queues the repeats and mails that are due. True when more may be waiting. */
export function sendReminders({ db, clock }: Context, { deliversPushes, sendsMail }: Channels) {
  return db.transaction(async (tx): Promise<boolean> => {
    const now = clock.now();
    const due = await tx.query<DueAlarm>(
      `UPDATE alarms SET due_ms = NULL WHERE id = ANY(ARRAY(
         SELECT id FROM alarms WHERE due_ms <= $1 OR due_ms > $2
         ORDER BY due_ms LIMIT ${ALARMS_PER_STEP} FOR NO KEY UPDATE SKIP LOCKED
       ))
       RETURNING id, vehicle_id AS "vehicleId", causes, raised_ms AS "raisedMs", reminders,
         taken_by IS NOT NULL AS "isTaken"`,
      [now, now + FURTHEST_REMINDER_MS],
    );
    if (due.length === 0) return false;

    const plans = due
      .filter(({ isTaken }) => !isTaken)
      .map((alarm) => ({
        id: alarm.id,
        vehicleId: alarm.vehicleId,
        eventIds: rankCauses(openCauses(alarm), alarm.raisedMs).map(({ eventId }) => eventId),
        ...planReminders(alarm, alarm.reminders, now),
      }));

    const toRepeat = plans.flatMap(({ repeatsNow, eventIds }) => (repeatsNow ? eventIds : []));
    if (deliversPushes) await repeatPushes(tx, toRepeat, now);

    const toMail = plans.map(({ vehicleId, eventIds, mailsAll, reminders: { mailedTo } }) => {
      return { vehicleId, eventIds, mailedTo, toAll: mailsAll || !deliversPushes };
    });
    for (const { vehicleId, userId } of sendsMail ? await queueAlarmMails(tx, toMail, now) : [])
      plans.find((plan) => plan.vehicleId === vehicleId)?.reminders.mailedTo.push(userId);

    await tx.query(
      `UPDATE alarms SET reminders = plan.reminders, due_ms = "dueMs"
       FROM json_to_recordset($1) AS plan(id uuid, reminders json, "dueMs" bigint)
       WHERE alarms.id = plan.id`,
      [JSON.stringify(plans)],
    );
    return due.length === ALARMS_PER_STEP;
  });
}
