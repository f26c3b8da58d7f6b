import type { Output } from "./equipment";
import type { Order, TrackerMemory } from "./tracker-memory";
import type { TrackerStep } from "./tracker-step";

/** It replaces whatever was wanted of that output before. */
export function placeOrder({ tracker, newId }: TrackerStep, order: Omit<Order, "id">): void {
  tracker.orders = { ...tracker.orders, [order.change.output]: { ...order, id: newId() } };
}

export function dropOrder(tracker: TrackerMemory, output: Output): void {
  tracker.orders = { ...tracker.orders, [output]: undefined };
}

export function setHoldEnd(
  tracker: TrackerMemory,
  output: Output,
  endsMs: number | undefined,
): void {
  const ends = { ...tracker.holdEndsMs, [output]: endsMs };
  tracker.holdEndsMs = ends.heater || ends.siren ? ends : undefined;
}

/** What to send now. The heater goes first, because it is a flame. */
export function openOrders({ heater, siren }: TrackerMemory["orders"], now: number): Order[] {
  return [heater, siren].flatMap((order) =>
    order && now <= (order.expiresMs ?? now) ? order : [],
  );
}
