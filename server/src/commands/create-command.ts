import { randomUUID } from "node:crypto";
import {
  ARMS_INTO,
  COMMAND_TIMEOUT_MS,
  type Command,
  type CommandRefusal,
  type CommandRequest,
  findRefusal,
  isDoneAtOnce,
  isOffline,
  queueWaitMs,
  toInstant,
} from "@vanwarden/contract";
import type { Call } from "../access/handlers";
import { toPhones, toUnit } from "../access/topics";
import { holdAccess } from "../access/vehicle-access";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { invalidField, Refusal } from "../platform/http/refusal";
import type { StepContext } from "../state/step-unit";
import { lockVehicle } from "../state/unit-records";
import { switchFor } from "../watch/tracker/switches";
import { applyCommand } from "./apply-command";
import { displaceCommand } from "./cancel-command";
import {
  COMMAND_COLUMNS,
  failCommandsOfVehicles,
  insertCommand,
  type NewCommand,
  timeOutCommands,
} from "./command-store";
import { readSituation } from "./situation";

const REFUSAL_MESSAGES: Record<CommandRefusal["code"], string> = {
  not_fitted: "This vehicle does not have that equipment.",
  gas_alarm: "That is not possible during a gas alarm.",
  on_ferry: "The heater stays off on a ferry.",
  in_workshop: "The heater stays off in the workshop.",
  battery_low: "Battery too low",
  zones_open: "Some zones are not closed.",
};

export function newCommand(
  vehicleId: string,
  { type, params }: CommandRequest,
  queued: boolean,
  now: number,
): Omit<Command, "sentBy" | "fromTimer"> {
  return {
    id: randomUUID(),
    vehicleId,
    type,
    params,
    status: "pending",
    error: null,
    queued,
    sentAt: toInstant(now),
    dispatchedAt: null,
    expiresAt: toInstant(now + (queued ? queueWaitMs(type) : COMMAND_TIMEOUT_MS)),
  };
}

export function announceCommand(tx: Queryable, serial: string, command: Command) {
  return publish(tx, [
    toPhones.message(["command", command.vehicleId, command]),
    toUnit.message(["outgoing", serial]),
  ]);
}

/** It is stored first, so that its events find who sent it. */
async function carryOutAtOnce(
  tx: Queryable,
  context: StepContext,
  serial: string,
  sent: NewCommand,
  idempotencyKey?: string | null,
): Promise<Command> {
  const done = { ...sent, status: "done", dispatchedAt: sent.sentAt } as const;
  const command = await insertCommand(tx, done, idempotencyKey);
  const error = await applyCommand(tx, context, serial, command);
  if (!error) return command;
  await tx.query("UPDATE commands SET status = 'failed', error = $2 WHERE id = $1", [
    command.id,
    error,
  ]);
  return { ...command, status: "failed", error };
}

export function createCommand(
  context: StepContext,
  { vehicle, userId, body: request, idempotencyKey, query }: Call<"sendCommand">,
) {
  const { db, clock } = context;
  const { id: vehicleId, unitSerial } = vehicle;
  return db.transaction(async (tx): Promise<Command> => {
    await holdAccess(tx, vehicle);
    await lockVehicle(tx, vehicle);
    const now = clock.now();
    const [, [earlier], situation] = await Promise.all([
      timeOutCommands(tx, now, vehicleId),
      tx.query<Command & { repeated: boolean }>(
        `SELECT ${COMMAND_COLUMNS}, (idempotency_key = $2) IS TRUE AS repeated FROM commands c
         WHERE vehicle_id = $1 AND (open OR idempotency_key = $2) ORDER BY repeated DESC`,
        [vehicleId, idempotencyKey],
      ),
      readSituation(tx, vehicleId),
    ]);
    const isTracker = situation.fittings.capabilities?.guardedBy === "server";
    // Nothing holds up a Disarm that needs no unit.
    const goesFirst = isTracker && request.type === "disarm";
    if (earlier) {
      const { repeated, ...command } = earlier;
      if (repeated) return command;
      if (!goesFirst && !command.fromTimer)
        throw new Refusal("command_pending", "Another command is still pending.");
    }

    if (query.notAfter && now > Date.parse(query.notAfter)) {
      throw invalidField("notAfter", "the request arrived too late");
    }
    const refusal = findRefusal(request, situation);
    if (refusal) throw new Refusal(refusal.code, REFUSAL_MESSAGES[refusal.code], refusal);

    if (earlier?.fromTimer) await displaceCommand(tx, earlier.id);
    if (earlier && ARMS_INTO[earlier.type])
      await failCommandsOfVehicles(tx, [vehicleId], "cancelled");

    const queued =
      isOffline(situation.reading, now) && !isDoneAtOnce(situation.fittings, request.type);
    const sent = {
      ...newCommand(vehicleId, request, queued, now),
      senderId: userId,
      fromTimer: false,
    };
    const command =
      isTracker && !queued && !switchFor(request)
        ? await carryOutAtOnce(tx, context, unitSerial, sent, idempotencyKey)
        : await insertCommand(tx, sent, idempotencyKey);
    await announceCommand(tx, unitSerial, command);
    return command;
  });
}
