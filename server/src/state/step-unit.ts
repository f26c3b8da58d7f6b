import type { Coordinates, Place } from "@vanwarden/contract";
import type { Context } from "../platform/context";
import { only, type Queryable } from "../platform/database/database";
import type { RaisedEvent } from "../watch/event-batch";
import type { WatchInput } from "../watch/watch-input";
import { applyInput, noEffects } from "./effects";
import { lockUnitRecords } from "./unit-records";
import { writeHistory } from "./write-history";
import { writeState } from "./write-state";

/** For raising events on the main thread, which has to ask another for their addresses. */
export type StepContext = Context & { findPlace(point: Coordinates): Promise<Place | null> };

/** Tells the watch what has been done just now. Returns why a command failed, if it did. */
export async function stepUnit(
  tx: Queryable,
  { clock, findPlace }: StepContext,
  serial: string,
  input: Exclude<WatchInput, { kind: "report" | "records" | "deadline" }>,
): Promise<string | undefined> {
  const record = only(await lockUnitRecords(tx, [serial]));
  const now = clock.now();
  const effects = applyInput(noEffects(record), input, { now, outage: null });
  const position = effects.events[0]?.position;
  const place = position ? await findPlace(position).catch(() => null) : null;
  await writeHistory(tx, { now, findPlace: () => place }, await writeState(tx, [effects]));
  return effects.failure;
}

/** Stores an event of this moment, with its pushes. `byId` is the person who did it, if one did. */
export async function recordEvent(
  tx: Queryable,
  context: StepContext,
  serial: string,
  event: RaisedEvent,
): Promise<void> {
  await stepUnit(tx, context, serial, { kind: "event", event });
}
