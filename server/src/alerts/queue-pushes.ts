import { DAY_MS, isFailedTimerStart, type VehicleState } from "@vanwarden/contract";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import type { EventBatch } from "../watch/event-batch";
import { addPushes, pushesQueued } from "./add-pushes";
import { levelFor } from "./alert-level";
import { fanOut } from "./fan-out";
import { isLate, priorityOf } from "./priority";
import { type Recipient, readRecipients } from "./read-recipients";
import { type AlertedEvent, readStoredAlerts } from "./stored-alerts";
import { isThrottled, type TimedEvent } from "./throttle";

const RETRY_FOR_MS = DAY_MS;

type Alert = ReturnType<typeof toAlert>;

function toAlert(event: AlertedEvent, now: number, { isUndated = false, isReminder = false }) {
  const { vehicleId, eventId, code, zone, detail, isRequested } = event;
  const occurredAt = isUndated ? null : event.occurredAt;
  const late = isLate(occurredAt, now);
  return {
    vehicleId,
    eventId,
    code,
    detail,
    zoneKind: zone?.kind,
    zoneLabel: zone?.label,
    occurredAt,
    occurredMs: Date.parse(event.occurredAt),
    isLate: late,
    isRequested,
    requestedBy: isFailedTimerStart(code) ? event.byId : undefined,
    isReminder,
    priority: priorityOf(code, late),
  };
}

function pushesFor(recipient: Recipient, alerts: Map<string, Alert[]>, now: number) {
  const { userId, deviceIds } = recipient;
  const wanted = recipient.vehicles.flatMap(({ vehicleId, pushed, ...listener }) => {
    const had: TimedEvent[] = pushed.filter(({ to }) => to?.some((id) => deviceIds.includes(id)));
    const heard = (alerts.get(vehicleId) ?? []).flatMap((alert) => {
      const isRequested = alert.isRequested || alert.requestedBy === userId;
      const level = levelFor(listener, { ...alert, isRequested });
      if (level === "off" || (!alert.isReminder && isThrottled(alert, had, now))) return [];
      had.push(alert);
      return { ...alert, userId, silent: level === "silent" };
    });
    return heard[0]?.isReminder ? (heard.find(({ silent }) => !silent) ?? heard[0]) : heard;
  });
  return fanOut(wanted, recipient).reverse();
}

/** Where not all can be pushed, the first are chosen. The chosen go in reverse order. */
async function queueAlerts(tx: Queryable, alerts: Alert[], now: number) {
  const byVehicle = new Map<string, Alert[]>(alerts.map(({ vehicleId }) => [vehicleId, []]));
  for (const alert of alerts) byVehicle.get(alert.vehicleId)?.push(alert);

  const pushes = (await readRecipients(tx, [...byVehicle.keys()], now))
    .filter(({ deviceIds }) => deviceIds.length > 0)
    .flatMap((recipient) => pushesFor(recipient, byVehicle, now));
  await addPushes(tx, pushes, now, RETRY_FOR_MS);
  return pushes;
}

/**
 * Writes a push for each phone of the vehicles' people. Returns the events that notify, by id, with
 * one device of each person who gets it.
 */
export async function queuePushes(tx: Queryable, batches: EventBatch<VehicleState>[], now: number) {
  const alerts = batches.flatMap(({ snapshot: { vehicleId, zones }, events, isUndated }) =>
    events.flatMap((event) => {
      if (event.detail?.muted) return [];
      const zone = zones.find(({ id }) => id === event.zoneId) ?? null;
      return toAlert({ ...event, vehicleId, zone }, now, { isUndated });
    }),
  );
  const newestFirst = alerts.sort((a, b) => a.occurredMs - b.occurredMs).reverse();
  const pushed = new Map<string, { isLate: boolean; deviceIds: number[] }>();
  for (const { eventId, isLate, deviceIds } of await queueAlerts(tx, newestFirst, now)) {
    const others = pushed.get(eventId)?.deviceIds ?? [];
    pushed.set(eventId, { isLate, deviceIds: [...others, ...deviceIds.slice(0, 1)] });
  }
  return pushed;
}

/** Pushes stored events again. Of each vehicle's, a person gets the first of their loudest. */
export async function repeatPushes(tx: Queryable, eventIds: string[], now: number): Promise<void> {
  if (eventIds.length === 0) return;
  const events = await readStoredAlerts(tx, eventIds);
  const alerts = events.map((event) => toAlert(event, now, { isReminder: true }));
  await queueAlerts(tx, alerts, now);
  await publish(tx, [pushesQueued.message(null)]);
}
