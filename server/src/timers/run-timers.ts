import { isOpenCommand, type SkipReason, TIMER_CODES, toInstant } from "@vanwarden/contract";
import { readAccessThrough } from "../access/vehicle-access";
import { readCommand, timeOutCommands } from "../commands/command-store";
import { readSituation } from "../commands/situation";
import { CLOCKS_DIFFER_MS } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { recordEvent, type StepContext } from "../state/step-unit";
import { lockUnits } from "../state/unit-records";
import { readOtherCommands, sendStart } from "./start-command";
import { judgeOutcome, judgeStart, LATEST_START_MS } from "./start-rules";
import { deleteTimers, readTimers, type StoredTimer, saveTimer } from "./timer-store";

type Waiting = { id: string; vehicleId: string; serial: string };
type Run = { tx: Queryable; context: StepContext; timer: StoredTimer; serial: string; now: number };

function recordSkip({ tx, context, timer, serial }: Run, reason: SkipReason) {
  const code = TIMER_CODES[reason];
  return recordEvent(tx, context, serial, { code, source: "timer", byId: timer.setBy.id });
}

async function followCommand(run: Run, commandId: string) {
  const { tx, timer, now } = run;
  const command = await readCommand(tx, commandId, now);
  // One that a person displaced on its way may still light the heater until it expires.
  const mayStillRun = command.error === "abandoned" && now < Date.parse(command.expiresAt);
  if (isOpenCommand(command) || mayStillRun) return;

  const reason = judgeOutcome(command, (await readSituation(tx, timer.vehicleId)).reading);
  if (reason) await recordSkip(run, reason);
  await tx.query("UPDATE heater_timers SET command_id = NULL WHERE id = $1", [timer.id]);
}

async function startOrSkip(run: Run, dueAt: string, serverStartedMs: number) {
  const { tx, timer, serial, now } = run;
  const { vehicleId, spot, setBy } = timer;
  const dueMs = Date.parse(dueAt);
  const [access] = await readAccessThrough(
    tx,
    setBy.id,
    { resource: "vehicles", id: vehicleId },
    now,
  );
  if (!access) return deleteTimers(tx, "id = $1", [timer.id]);

  await timeOutCommands(tx, now, vehicleId);
  const commands = await readOtherCommands(tx, vehicleId, dueAt, now);
  const situation = await readSituation(tx, vehicleId);
  const verdict = judgeStart({ dueMs, spot, situation, commands, serverStartedMs }, now);
  if (verdict === "wait") return;

  let commandId = null;
  if (verdict === "start")
    commandId = await sendStart(tx, serial, timer, dueMs + LATEST_START_MS, now);
  else await recordSkip(run, verdict);
  // After days without a server, one event tells of them all, and today's start may still be in time.
  await saveTimer(tx, { ...timer, commandId, lastDueAt: dueAt }, now, now - LATEST_START_MS);
}

/** The unit's lock and one transaction make each start happen once, on any number of servers. */
function runTimer(context: StepContext, { id, vehicleId, serial }: Waiting, startedMs: number) {
  return context.db.transaction(async (tx) => {
    await lockUnits(tx, [serial]);
    const timer = (await readTimers(tx, vehicleId)).find((each) => each.id === id);
    if (!timer) return;

    const { commandId, nextAt, plannedAt } = timer;
    const now = context.clock.now();
    const run = { tx, context, timer, serial, now };
    if (nextAt && Date.parse(nextAt) <= now) await startOrSkip(run, nextAt, startedMs);
    else if (Date.parse(plannedAt) > now + CLOCKS_DIFFER_MS) await saveTimer(tx, timer, now);
    else if (commandId) await followCommand(run, commandId);
  });
}

export function createTimerJob(context: StepContext) {
  const { db, clock } = context;
  const startedMs = clock.now();

  return async function runTimers(): Promise<void> {
    const now = clock.now();
    // In no fixed order, so that servers share the work, and a timer that fails holds up no other.
    const waiting = await db.query<Waiting>(
      `SELECT t.id, v.id AS "vehicleId", v.unit_serial AS serial FROM (
         SELECT id, vehicle_id FROM heater_timers WHERE next_at <= $1
         UNION SELECT id, vehicle_id FROM heater_timers WHERE planned_at > $2
         UNION SELECT id, vehicle_id FROM heater_timers WHERE command_id IS NOT NULL
       ) t JOIN vehicles v ON v.id = t.vehicle_id AND NOT v.removed ORDER BY random() LIMIT 200`,
      [toInstant(now), toInstant(now + CLOCKS_DIFFER_MS)],
    );
    for (const timer of waiting) await runTimer(context, timer, startedMs);
  };
}
