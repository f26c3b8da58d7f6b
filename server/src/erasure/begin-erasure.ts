import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "@vanwarden/contract";
import { toPhones } from "../access/topics";
import { publish } from "../platform/bus/publish";
import { columnsOf, only, type Queryable } from "../platform/database/database";
import { noEffects } from "../state/effects";
import { lockUnitRecords } from "../state/unit-records";
import { writeState } from "../state/write-state";
import type { TimeSpan } from "../trips/rules/ignition";
import { clip, merge, without } from "../trips/rules/spans";
import { forgetErased } from "../watch/erased-positions";
import { eraseTimerSpots } from "./timer-spots";

const WAIT = { times: 50, everyMs: 100 };

/**
 * From this commit on, no report stores a position of this span, and a job erases those that are stored.
 * Writing the state also outdates the reports thread's copy of it. Needs `lockVehicle`.
 */
export async function beginErasure(tx: Queryable, serial: string, span: TimeSpan, now: number) {
  const effects = noEffects(only(await lockUnitRecords(tx, [serial])));
  const { vehicleId, erased, watch } = effects.before;
  if (!vehicleId || span.fromMs >= span.toMs) return;
  // A clock that ran ahead must not keep today's positions out.
  const before = clip([...(erased ?? [])], { fromMs: 0, toMs: now + MINUTE_MS });
  const spans = merge([...before, span]);
  // Version 1.0.0 could give a late event a later position, so all events that have one are looked at.
  const eventsFromMs = before[0]?.fromMs === 0 ? before[0].toMs : 0;

  effects.after.watch = forgetErased(watch, spans);
  await writeState(tx, [effects]);
  await eraseTimerSpots(tx, vehicleId, spans, effects.after.watch.memory.lastFix);
  await tx.query(
    `WITH noted AS (UPDATE vehicles SET erased_spans = $2 WHERE id = $1)
     INSERT INTO erasures (vehicle_id, from_ms, to_ms, track_before_ms, events_from_ms, inbox_id)
     SELECT $1, from_ms, to_ms, to_ms, $5, (SELECT max(id) FROM fix_inbox)
     FROM unnest($3::bigint[], $4::bigint[]) AS span(from_ms, to_ms)`,
    [
      vehicleId,
      JSON.stringify(spans),
      ...columnsOf(without([span], before), "fromMs", "toMs"),
      eventsFromMs,
    ],
  );
  await publish(tx, [toPhones.message(["state", vehicleId])]);
}

/** Gives the job a few seconds, in which most erasures finish. */
export async function awaitErasures(db: Queryable, vehicleId: string): Promise<void> {
  for (let waits = 0; waits < WAIT.times; waits += 1) {
    const open = await db.query("SELECT FROM erasures WHERE vehicle_id = $1", [vehicleId]);
    if (open.length === 0) return;
    await sleep(WAIT.everyMs);
  }
}
