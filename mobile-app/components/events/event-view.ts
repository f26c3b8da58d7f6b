import { eventTypeOf, isUrgent, type VehicleEvent, WATCH_CODES } from "@vanwarden/contract";
import type { IconName, Tone } from "@/design-system";

const FOB_CODES = [203, 204, 703];
const SERVER_CODES: number[] = Object.values(WATCH_CODES);

export function eventLook({ code, category }: VehicleEvent): { icon: IconName; tone: Tone } {
  const type = eventTypeOf(code);
  const urgentTone = type?.calm ? "caution" : "alarm";
  return { icon: type?.icon ?? "wrench", tone: isUrgent(category) ? urgentTone : "quiet" };
}

export function eventSource({ code, commandId }: VehicleEvent) {
  if (commandId) return "command";
  if (FOB_CODES.includes(code)) return "fob";
  return SERVER_CODES.includes(code) ? "server" : "unit";
}
