import { categoryOfCode, DAY_MS, type VehicleState } from "@vanwarden/contract";
import type { Queryable } from "../platform/database/database";
import type { EventBatch } from "../watch/event-batch";
import { addPushes } from "./add-pushes";
import { fanOut } from "./fan-out";
import { isLate, priorityOf } from "./priority";
import { type Recipient, readRecipients } from "./read-recipients";
import { isThrottled } from "./throttle";

const RETRY_FOR_MS = DAY_MS;

type Batch = EventBatch<VehicleState>;
type Alert = ReturnType<typeof toAlerts>[number];

function toAlerts({ snapshot: { vehicleId, zones }, events, isUndated }: Batch, now: number) {
  return events.map(({ eventId, code, zoneId, occurredAt: storedAt }) => {
    const zone = zones.find(({ id }) => id === zoneId);
    const occurredAt = isUndated ? null : storedAt;
    const late = isLate(occurredAt, now);
    return {
      vehicleId,
      eventId,
      code,
      zoneKind: zone?.kind,
      zoneLabel: zone?.label,
      occurredAt,
      occurredMs: Date.parse(storedAt),
      isLate: late,
      priority: priorityOf(code, late),
    };
  });
}

function pushesFor(recipient: Recipient, alerts: Map<string, Alert[]>, now: number) {
  const wanted = recipient.vehicles.flatMap(({ vehicleId, notify, pushed }) =>
    (alerts.get(vehicleId) ?? []).flatMap((alert) => {
      const choice = notify[categoryOfCode(alert.code)];
      if (choice === "off" || isThrottled(alert, pushed, now)) return [];
      pushed.push(alert);
      return { ...alert, userId: recipient.userId, silent: choice === "silent" };
    }),
  );
  return fanOut(wanted, recipient).reverse();
}

/** Writes a push for each phone of the vehicles' people, and returns the events that notify, by id. */
export async function queuePushes(
  tx: Queryable,
  batches: Batch[],
  now: number,
): Promise<Map<string, { isLate: boolean }>> {
  // Where not all can be pushed, the newest are chosen. The chosen go in the order they happened.
  const newestFirst = batches
    .flatMap((batch) => toAlerts(batch, now))
    .sort((a, b) => a.occurredMs - b.occurredMs)
    .reverse();
  const byVehicle = new Map<string, Alert[]>(
    batches.map(({ snapshot }) => [snapshot.vehicleId, []]),
  );
  for (const alert of newestFirst) byVehicle.get(alert.vehicleId)?.push(alert);

  const pushes = (await readRecipients(tx, [...byVehicle.keys()], now))
    .filter(({ deviceIds }) => deviceIds.length > 0)
    .flatMap((recipient) => pushesFor(recipient, byVehicle, now));
  await addPushes(tx, pushes, now, RETRY_FOR_MS);
  return new Map(pushes.map((push) => [push.eventId, push]));
}
