import { DAY_MS, SECOND_MS, toInstant } from "@vanwarden/contract";
import { accessAt } from "../access/vehicle-access";
import { addMails } from "../mail/mail-outbox";
import type { Queryable } from "../platform/database/database";
import { choicesOf } from "./alert-choices";
import { type Listener, levelFor } from "./alert-level";
import { readStoredAlerts } from "./stored-alerts";

const RETRY_FOR_MS = DAY_MS;
const PUSH_STUCK_AFTER_MS = 30 * SECOND_MS;

type AlarmToMail = {
  vehicleId: string;
  /** Its causes. A person is told of the first that they want to hear of. */
  eventIds: string[];
  /** The people who have had this alarm's mail. */
  mailedTo: string[];
  /** Otherwise only to those whom pushes don't reach. */
  toAll: boolean;
};

type Addressee = Listener & {
  vehicleId: string;
  userId: string;
  email: string;
  hasWorkingPush: boolean;
};

function readAddressees(tx: Queryable, vehicleIds: string[], now: number) {
  return tx.query<Addressee>(
    `SELECT a.vehicle_id AS "vehicleId", u.id AS "userId", u.email, a.role, a.since,
       ${choicesOf("a")} AS choices,
       EXISTS (SELECT FROM sessions s JOIN devices d ON d.session_id = s.id WHERE s.user_id = u.id)
         AND NOT EXISTS (SELECT FROM pushes WHERE user_id = u.id AND queued_at <= $3 AND expires_at > $2)
         AS "hasWorkingPush"
     FROM ${accessAt("$2")} a JOIN users u ON u.id = a.user_id
     WHERE a.vehicle_id = ANY($1) AND u.email_confirmed FOR KEY SHARE OF u`,
    [vehicleIds, toInstant(now), toInstant(now - PUSH_STUCK_AFTER_MS)],
  );
}

/** Mails these alarms to confirmed addresses, by each person's choices. Returns who gets which. */
export async function queueAlarmMails(tx: Queryable, alarms: AlarmToMail[], now: number) {
  if (alarms.length === 0) return [];
  const alarmOf = new Map(alarms.map((alarm) => [alarm.vehicleId, alarm]));
  const addressees = (await readAddressees(tx, [...alarmOf.keys()], now)).filter((person) => {
    const alarm = alarmOf.get(person.vehicleId);
    return !alarm?.mailedTo.includes(person.userId) && (alarm?.toAll || !person.hasWorkingPush);
  });
  if (addressees.length === 0) return [];

  const alerts = await readStoredAlerts(
    tx,
    alarms.flatMap(({ eventIds }) => eventIds),
  );
  const mails = addressees.flatMap((person) => {
    const { vehicleId, userId, email } = person;
    const alert = alerts.find(
      ({ code, occurredAt, ...of }) =>
        of.vehicleId === vehicleId &&
        levelFor(person, { code, occurredMs: Date.parse(occurredAt) }) !== "off",
    );
    return alert ? { vehicleId, userId, email, eventId: alert.eventId } : [];
  });
  await addMails(tx, mails, now, RETRY_FOR_MS);
  return mails;
}
