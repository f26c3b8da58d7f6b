import {
  COMMAND_TIMEOUT_MS,
  type Command,
  type CommandRefusal,
  findRefusal,
  isOffline,
  queueWaitMs,
  toInstant,
} from "@vanwarden/contract";
import type { Call } from "../access/handlers";
import { toPhones, toUnit } from "../access/topics";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { only } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";
import { lockVehicle } from "../state/unit-records";
import { COMMAND_COLUMNS, timeOutCommands } from "./command-store";
import { readSituation } from "./situation";

const REFUSAL_MESSAGES: Record<CommandRefusal["code"], string> = {
  not_fitted: "This vehicle does not have that equipment.",
  gas_alarm: "That is not possible during a gas alarm.",
  battery_low: "Battery too low",
  zones_open: "Some zones are not closed.",
};

export function createCommand(
  { db, clock }: Context,
  { vehicle, body: request, idempotencyKey, query }: Call<"sendCommand">,
) {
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
    if (earlier) {
      const { repeated, ...command } = earlier;
      if (repeated) return command;
      throw new Refusal("command_pending", "Another command is still pending.");
    }

    if (query.notAfter && now > Date.parse(query.notAfter)) {
      throw new Refusal("invalid", "notAfter: the request arrived too late");
    }
    const situation = await readSituation(tx, vehicleId);
    const refusal = findRefusal(request, situation);
    if (refusal) throw new Refusal(refusal.code, REFUSAL_MESSAGES[refusal.code], refusal);

    const queued = isOffline(situation.reading, now);
    const expiresAt = toInstant(now + (queued ? queueWaitMs(request.type) : COMMAND_TIMEOUT_MS));
    const command = only(
      await tx.query<Command>(
        `INSERT INTO commands AS c
           (vehicle_id, idempotency_key, type, params, status, queued, sent_at, expires_at)
         VALUES ($1, $2, $3, $4, 'pending', $5, $6, $7) RETURNING ${COMMAND_COLUMNS}`,
        [
          vehicleId,
          idempotencyKey,
          request.type,
          request.params,
          queued,
          toInstant(now),
          expiresAt,
        ],
      ),
    );
    await publish(tx, [
      toPhones.message(["command", vehicleId, command]),
      toUnit.message(["outgoing", unitSerial]),
    ]);
    return command;
  });
}
