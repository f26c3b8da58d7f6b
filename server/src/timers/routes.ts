import { randomUUID } from "node:crypto";
import {
  DAY_MS,
  type HeaterTimer,
  mayChangeTimer,
  TIMER_CODES,
  TIMER_LIMITS,
  takesCommand,
  toInstant,
} from "@vanwarden/contract";
import type { Call, Handlers } from "../access/handlers";
import { holdAccess, type Viewer } from "../access/vehicle-access";
import { readSituation, type Situation } from "../commands/situation";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { forbidden, found, invalidField, Refusal } from "../platform/http/refusal";
import { lockVehicle } from "../state/unit-records";
import { findObstacle, spotOf } from "./start-rules";
import {
  deleteTimers,
  readTimers,
  type StoredTimer,
  saveTimer,
  withdrawStarts,
} from "./timer-store";

type TimerRoute = "listHeaterTimers" | "addHeaterTimer" | "changeHeaterTimer" | "deleteHeaterTimer";

/** Its spot stays on the server: it may be from before a guest's time. */
function toHeaterTimer(stored: StoredTimer, situation: Situation, now: number): HeaterTimer {
  const { idempotencyKey, spot, plannedAt, lastDueAt, commandId, ...timer } = stored;
  const obstacle = timer.nextAt ? findObstacle(spot, situation, now) : null;
  return { ...timer, skipCode: obstacle && TIMER_CODES[obstacle] };
}

function checkEnd(until: string, access: Viewer, now: number): string {
  const untilMs = Date.parse(until);
  if (untilMs <= now || untilMs > now + TIMER_LIMITS.days * DAY_MS) {
    throw invalidField("until", `must lie within the next ${TIMER_LIMITS.days} days`);
  }
  return toInstant(Math.min(untilMs, Date.parse(access.until ?? until)));
}

/** One that has ended makes way. */
async function makeRoom(tx: Queryable, timers: StoredTimer[], now: number) {
  if (timers.length < TIMER_LIMITS.perVehicle) return;
  const ended = timers.find(({ until }) => Date.parse(until) < now);
  if (ended) return deleteTimers(tx, "id = $1", [ended.id]);
  throw new Refusal("too_many_timers", `A vehicle has at most ${TIMER_LIMITS.perVehicle} timers.`);
}

async function lockTimer(tx: Queryable, { id, vehicle, userId }: Call<"deleteHeaterTimer">) {
  await lockVehicle(tx, vehicle);
  const timer = found((await readTimers(tx, vehicle.id)).filter((each) => each.id === id));
  if (!mayChangeTimer(vehicle.role, userId, timer)) throw forbidden();
  return timer;
}

export function timerRoutes({ db, clock }: Context): Handlers<TimerRoute> {
  return {
    async listHeaterTimers({ vehicle }) {
      const timers = await readTimers(db, vehicle.id);
      if (timers.length === 0) return [];
      const situation = await readSituation(db, vehicle.id);
      return timers.map((timer) => toHeaterTimer(timer, situation, clock.now()));
    },

    addHeaterTimer: ({ vehicle, userId, body, idempotencyKey }) =>
      db.transaction(async (tx) => {
        await holdAccess(tx, vehicle);
        await lockVehicle(tx, vehicle);
        const now = clock.now();
        const until = checkEnd(body.until, vehicle, now);
        const situation = await readSituation(tx, vehicle.id);
        if (!takesCommand(situation.fittings, "heater_start"))
          throw new Refusal("not_fitted", "This vehicle has no heater.");

        const timers = await readTimers(tx, vehicle.id);
        const repeated = timers.find(
          (timer) => timer.idempotencyKey === idempotencyKey && timer.setBy.id === userId,
        );
        if (!repeated) await makeRoom(tx, timers, now);
        const blank = {
          id: randomUUID(),
          vehicleId: vehicle.id,
          setBy: { id: userId },
          idempotencyKey: idempotencyKey ?? null,
          lastDueAt: null,
          commandId: null,
        };
        const wanted = { ...body, until, enabled: true, spot: spotOf(situation.reading) };
        const saved = await saveTimer(tx, { ...(repeated ?? blank), ...wanted }, now);
        return toHeaterTimer(saved, situation, now);
      }),

    changeHeaterTimer: (call) =>
      db.transaction(async (tx) => {
        const { vehicle, body } = call;
        const timer = { ...(await lockTimer(tx, call)), ...body };
        const now = clock.now();
        const situation = await readSituation(tx, vehicle.id);
        if (body.until) timer.until = checkEnd(body.until, vehicle, now);
        if (body.enabled) timer.spot = spotOf(situation.reading);
        if (!timer.enabled) {
          await withdrawStarts(tx, [timer]);
          timer.commandId = null;
          timer.spot = null;
        }
        // A start that is due just now is kept.
        const afterMs = timer.nextAt ? Math.min(now, Date.parse(timer.nextAt) - 1) : now;
        return toHeaterTimer(await saveTimer(tx, timer, now, afterMs), situation, now);
      }),

    async deleteHeaterTimer(call) {
      await db.transaction(async (tx) => {
        const { id } = await lockTimer(tx, call);
        await deleteTimers(tx, "id = $1", [id]);
      });
    },
  };
}
