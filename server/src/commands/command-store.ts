import { type Command, isOpenCommand, toInstant } from "@vanwarden/contract";
import { personWithId } from "../access/person";
import { toPhones } from "../access/topics";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { only, type Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";

export const COMMAND_COLUMNS = `c.id, c.vehicle_id AS "vehicleId", c.type, c.params, c.status, c.error,
  c.queued, c.sent_at AS "sentAt", c.dispatched_at AS "dispatchedAt", c.expires_at AS "expiresAt",
  ${personWithId("c.sent_by")} AS "sentBy", c.from_timer AS "fromTimer"`;

/**
 * SQL for whether command `c` may still run at the parameter `now`. One from a clock that ran ahead
 * may not: its age is unknown. The minute allows for servers whose clocks differ a little.
 */
export function isInTime(now: string): string {
  return `(c.expires_at > ${now}
    AND greatest(c.sent_at, c.dispatched_at) <= ${now}::timestamptz + interval '1 minute')`;
}

export type NewCommand = Omit<Command, "sentBy"> & { senderId: string };

export async function insertCommand(
  tx: Queryable,
  command: NewCommand,
  idempotencyKey?: string | null,
): Promise<Command> {
  const rows = await tx.query<Command>(
    `INSERT INTO commands AS c (id, vehicle_id, type, params, status, error, queued, sent_at,
       dispatched_at, expires_at, sent_by, from_timer, idempotency_key)
     SELECT *, $2 FROM json_to_record($1) AS given(id uuid, "vehicleId" uuid, type text,
       params jsonb, status text, error text, queued boolean, "sentAt" timestamptz,
       "dispatchedAt" timestamptz, "expiresAt" timestamptz, "senderId" uuid, "fromTimer" boolean)
     RETURNING ${COMMAND_COLUMNS}`,
    [JSON.stringify(command), idempotencyKey],
  );
  return only(rows);
}

/** The only way that a command changes: an ended one never does, and phones hear of every step. */
export async function advanceCommands(
  tx: Queryable,
  sql: { set: string; where: string },
  values: unknown[],
): Promise<Command[]> {
  const commands = await tx.query<Command>(
    `UPDATE commands c SET ${sql.set} FROM vehicles v
     WHERE v.id = c.vehicle_id AND c.open AND ${sql.where} RETURNING ${COMMAND_COLUMNS}`,
    values,
  );
  await publish(
    tx,
    commands.map((each) => toPhones.message(["command", each.vehicleId, each])),
  );
  return commands;
}

export function timeOutCommands(tx: Queryable, now: number, vehicleId: string | null = null) {
  return advanceCommands(
    tx,
    {
      set: "status = 'timeout'",
      where: `NOT ${isInTime("$1")} AND ($2::uuid IS NULL OR v.id = $2)`,
    },
    [toInstant(now), vehicleId],
  );
}

export function timeOutAllCommands({ db, clock }: Context) {
  return db.transaction((tx) => timeOutCommands(tx, clock.now()));
}

export function failCommandsOfVehicles(tx: Queryable, vehicleIds: string[], error: string) {
  return advanceCommands(tx, { set: "status = 'failed', error = $2", where: "v.id = ANY($1)" }, [
    vehicleIds,
    error,
  ]);
}

/** `vehicleIdsSql` selects the vehicles, and reads `value` as $1. */
export function readOpenCommands(
  db: Queryable,
  vehicleIdsSql: string,
  value: unknown,
  now: number,
) {
  return db.query<Command>(
    `SELECT ${COMMAND_COLUMNS} FROM commands c
     WHERE c.open AND ${isInTime("$2")} AND c.vehicle_id IN (${vehicleIdsSql})`,
    [value, toInstant(now)],
  );
}

/** SQL for a vehicle's open command as JSON, or null. */
export function openCommandOf(vehicleId: string, now: string): string {
  return `(SELECT to_json(command) FROM (
    SELECT ${COMMAND_COLUMNS} FROM commands c
    WHERE c.open AND ${isInTime(now)} AND c.vehicle_id = ${vehicleId}
  ) command)`;
}

/** In JSON, PostgreSQL spells times in its own way. */
export function parseCommand({ sentAt, dispatchedAt, expiresAt, ...rest }: Command): Command {
  const respell = (time: string) => toInstant(Date.parse(time));
  return {
    ...rest,
    sentAt: respell(sentAt),
    dispatchedAt: dispatchedAt && respell(dispatchedAt),
    expiresAt: respell(expiresAt),
  };
}

/** Never answers "pending" for a command whose time has run out. */
export async function readCommand(tx: Queryable, id: string, now: number): Promise<Command> {
  const { inTime, ...command } = found(
    await tx.query<Command & { inTime: boolean }>(
      `SELECT ${COMMAND_COLUMNS}, ${isInTime("$2")} AS "inTime" FROM commands c WHERE c.id = $1`,
      [id, toInstant(now)],
    ),
  );
  if (inTime || !isOpenCommand(command)) return command;
  await timeOutCommands(tx, now, command.vehicleId);
  return readCommand(tx, id, now);
}
