import {
  type AlertChoices,
  type AlertChoicesChange,
  DEFAULT_ALERT_CHOICES,
} from "@vanwarden/contract";
import { only, type Queryable } from "../platform/database/database";

type Chooser = { vehicleId: string; userId: string };

/** SQL for the AlertChoices that belong to the `vehicle_id` and `user_id` of `row`. */
export function choicesOf(row: string): string {
  return `coalesce((
    SELECT json_build_object('notify', notify, 'notifyExceptions', exceptions) FROM alert_choices c
    WHERE c.vehicle_id = ${row}.vehicle_id AND c.user_id = ${row}.user_id
  ), '${JSON.stringify(DEFAULT_ALERT_CHOICES)}')`;
}

/** Reads everyone's choices on these vehicles, and gives a function that looks them up. */
export async function readChoicesOn(db: Queryable, vehicleIds: string[]) {
  const keyOf = ({ vehicleId, userId }: Chooser) => `${vehicleId} ${userId}`;
  const rows = await db.query<Chooser & { choices: AlertChoices }>(
    `SELECT vehicle_id AS "vehicleId", user_id AS "userId", ${choicesOf("a")} AS choices
     FROM alert_choices a WHERE vehicle_id = ANY($1)`,
    [vehicleIds],
  );
  const byKey = new Map(rows.map((row) => [keyOf(row), row.choices]));
  return (chooser: Chooser) => byKey.get(keyOf(chooser)) ?? DEFAULT_ALERT_CHOICES;
}

export function changeChoices(
  tx: Queryable,
  { vehicleId, userId }: Chooser,
  { notify = {}, notifyExceptions = {} }: AlertChoicesChange,
): Promise<AlertChoices> {
  return tx
    .query<AlertChoices>(
      `INSERT INTO alert_choices AS c VALUES ($1, $2, $3::jsonb || $4, jsonb_strip_nulls($5))
       ON CONFLICT (vehicle_id, user_id) DO UPDATE
         SET notify = c.notify || $4, exceptions = jsonb_strip_nulls(c.exceptions || $5)
       RETURNING notify, exceptions AS "notifyExceptions"`,
      [vehicleId, userId, DEFAULT_ALERT_CHOICES.notify, notify, notifyExceptions],
    )
    .then(only);
}
