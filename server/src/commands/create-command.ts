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
import { publish } from "../platform/bus/publish";
import { Refusal } from "../platform/http/refusal";
import { type StepContext, stepUnit } from "../state/step-unit";
import { lockVehicle } from "../state/unit-records";
import { switchFor } from "../watch/tracker/obey";
import {
  COMMAND_COLUMNS,
  failCommandsOfVehicles,
  insertCommand,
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

function newCommand(
  vehicleId: string,
  { type, params }: CommandRequest,
  queued: boolean,
  now: number,
): Command {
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

export function createCommand(
  context: StepContext,
  { vehicle, body: request, idempotencyKey, query }: Call<"sendCommand">,
) {
  const { db, clock } = context;
  const { id: vehicleId, unitSerial } = vehicle;
  return db.transaction(async (tx): Promise<Command> => {
    await lockVehicle(tx, vehicle);
    const now = clock.now();
    await timeOutCommands(tx, now, vehicleId);

    const [earlier] = await tx.query<Command & { repeated: boolean }>(
      `SELECT ${COMMAND_COLUMNS}, (idempotency_key = $2) IS TRUE AS repeated FROM commands c
       WHERE vehicle_id = $1 AND (open OR idempotency_key = $2) ORDER BY repeated DESC`,
      [vehicleId, idempotencyKey],
    );
    const situation = await readSituation(tx, vehicleId);
    const isTracker = situation.fittings.capabilities?.guardedBy === "server";
    // Nothing holds up a Disarm that needs no unit.
    const goesFirst = isTracker && request.type === "disarm";
    if (earlier) {
      const { repeated, ...command } = earlier;
      if (repeated) return command;
      if (!goesFirst) throw new Refusal("command_pending", "Another command is still pending.");
    }

    if (query.notAfter && now > Date.parse(query.notAfter)) {
      throw new Refusal("invalid", "notAfter: the request arrived too late");
    }
    const refusal = findRefusal(request, situation);
    if (refusal) throw new Refusal(refusal.code, REFUSAL_MESSAGES[refusal.code], refusal);

    if (earlier && ARMS_INTO[earlier.type])
      await failCommandsOfVehicles(tx, [vehicleId], "cancelled");

    const queued =
      isOffline(situation.reading, now) && !isDoneAtOnce(situation.fittings, request.type);
    const command = newCommand(vehicleId, request, queued, now);
    if (isTracker && !queued && !switchFor(request)) {
      const failure = await stepUnit(tx, context, unitSerial, { kind: "command", command });
      command.status = failure ? "failed" : "done";
      command.error = failure ?? null;
      command.dispatchedAt = command.sentAt;
    }
    await insertCommand(tx, command, idempotencyKey);
    await publish(tx, [
      toPhones.message(["command", vehicleId, command]),
      toUnit.message(["outgoing", unitSerial]),
    ]);
    return command;
  });
}
