import { measured, toPhones, toUnit } from "../access/topics";
import { redateEvents } from "../events/redate-events";
import type { VehicleAlarm } from "../events/store-alarms";
import { type EventContext, storeEvents, type VehicleEvents } from "../events/store-events";
import { publish } from "../platform/bus/publish";
import type { BusMessage } from "../platform/bus/topic";
import type { Queryable } from "../platform/database/database";
import { slicesOf } from "../platform/slices";
import { addTrendSamples, type TrendSample } from "../trends/trend-store";
import { postFixes, type VehicleSample } from "../trips/fix-inbox";
import type { EventBatch } from "../watch/event-batch";
import type { Effects } from "./effects";
import { isUrgentChange } from "./urgent-change";

// As many as fit into one notification.
const IDS_PER_MESSAGE = 200;

function ofVehicle<Batch extends Pick<EventBatch, "snapshot">>(
  batch: Batch,
  vehicleId: string,
  revision: number,
) {
  return { ...batch, snapshot: { vehicleId, revision, ...batch.snapshot } };
}

/** Stores what came with the new state of many vehicles, a statement for each kind, and tells phones. */
export async function writeHistory(tx: Queryable, context: EventContext, written: Effects[]) {
  const fixes: VehicleSample[] = [];
  const samples: TrendSample[] = [];
  const batches: VehicleEvents[] = [];
  const changedAlarms: VehicleAlarm[] = [];
  const messages: BusMessage[] = [];
  const measuredIds: string[] = [];

  for (const { before, after, measurements, events, redated, alarms } of written) {
    const { vehicleId, revision } = after;
    if (vehicleId === null) continue;
    for (const { atMs, isUndated, fix, state } of measurements) {
      const ignition = isUndated ? undefined : state?.ignition;
      if (fix)
        fixes.push({ vehicleId, t: fix.t, lat: fix.lat, lon: fix.lon, kmh: fix.kmh, ignition });
      else if (ignition !== undefined) fixes.push({ vehicleId, t: atMs, ignition });
      if (state) samples.push({ vehicleId, atMs, state });
    }
    for (const batch of events) batches.push(ofVehicle(batch, vehicleId, revision));
    // Before the new events are stored, since one of those may have the time that these had.
    if (redated)
      await redateEvents(
        tx,
        context,
        redated.map((batch) => ofVehicle(batch, vehicleId, revision)),
      );
    for (const alarm of alarms) changedAlarms.push({ ...alarm, vehicleId });
    if (alarms.length > 0) messages.push(toPhones.message(["vehicle", vehicleId]));
    if (events.length > 0 || isUrgentChange(before.watch, after.watch))
      messages.push(toPhones.message(["state", vehicleId]));
    else measuredIds.push(vehicleId);
    if (after.watch.memory.tracker?.orders !== before.watch.memory.tracker?.orders)
      messages.push(toUnit.message(["outgoing", after.serial]));
  }
  messages.push(...slicesOf(measuredIds, IDS_PER_MESSAGE).map(measured.message));

  await postFixes(tx, fixes, context.now);
  await addTrendSamples(tx, samples);
  await publish(tx, messages.concat(await storeEvents(tx, context, batches, changedAlarms)));
}
