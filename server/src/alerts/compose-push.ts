import {
  categoryOfCode,
  isUrgent,
  type Language,
  type MeasurementSystem,
  SECOND_MS,
} from "@vanwarden/contract";
import type { Push } from "./push-sender";
import { type PushedEvent, pushMessage, TEST_MESSAGE, TEST_TITLE } from "./push-text";

export type OutboxRow = Pick<Push, "id" | "token" | "platform" | "silent" | "isRetry"> & {
  language: Language;
  system: MeasurementSystem;
  /** Null if it must not wait for a phone that is offline. */
  holdUntil: string | null;
  /** Null for a test alert. */
  event: (PushedEvent & { eventId: string; vehicleId: string; vehicleName: string }) | null;
};

function contentOf({ event, language, system }: OutboxRow, now: number) {
  if (!event) {
    const payload = { category: "test" } as const;
    return { title: TEST_TITLE, message: TEST_MESSAGE[language], payload, urgent: true };
  }
  const { eventId, vehicleId, vehicleName, code } = event;
  const category = categoryOfCode(code);
  return {
    title: vehicleName,
    message: pushMessage(event, now, language, system),
    payload: { eventId, vehicleId, category },
    urgent: isUrgent(category),
  };
}

export function composePush(row: OutboxRow, now: number): Push {
  const { event, language, system, holdUntil, ...push } = row;
  const holdForS = holdUntil ? Math.ceil((Date.parse(holdUntil) - now) / SECOND_MS) : 0;
  return { ...push, ...contentOf(row, now), holdForS };
}
