import { permits, type Role } from "../access";
import type { Language } from "../language";
import { ALARM_EVENTS } from "./alarm-events";
import { EMERGENCY_EVENTS } from "./emergency-events";
import { ENGINE_EVENTS } from "./engine-events";
import type { EventType } from "./event-type";
import { GAS_EVENTS } from "./gas-events";
import { HEATER_EVENTS } from "./heater-events";
import { SECURITY_EVENTS } from "./security-events";
import { SERVICE_EVENTS } from "./service-events";

export { TRACKER_CODES } from "./tracker-codes";

export const EVENT_CATALOGUE = {
  ...ALARM_EVENTS,
  ...SECURITY_EVENTS,
  ...SERVICE_EVENTS,
  ...ENGINE_EVENTS,
  ...HEATER_EVENTS,
  ...GAS_EVENTS,
  ...EMERGENCY_EVENTS,
};

type Catalogue = typeof EVENT_CATALOGUE;
export type EventCode = `${keyof Catalogue}` extends `${infer Code extends number}` ? Code : never;
type KnownEventType = EventType & { icon: Catalogue[keyof Catalogue]["icon"] };

/** Raised by the server, because a jammed or unplugged unit can't. */
export const WATCH_CODES = {
  moved: 150,
  contactLost: 151,
  notWatched: 370,
} as const;

const UNKNOWN_TITLE = { en: "Service event", de: "Service-Ereignis" };

export function eventTypeOf(code: number): KnownEventType | undefined {
  const types: Record<number, KnownEventType> = EVENT_CATALOGUE;
  return types[code];
}

export function mayKnowOf(role: Role, code: number): boolean {
  const needs = eventTypeOf(code)?.needs;
  return !needs || permits(role, needs);
}

export function eventTitle(code: number, language: Language): string {
  return eventTypeOf(code)?.[language] ?? `${UNKNOWN_TITLE[language]} #${code}`;
}
