import { roundAge } from "@vanwarden/contract";
import { startOfDay } from "@/domain/days";
import { failureCodeOf, RequestError } from "@/domain/request-error";
import type { Copy, CopyKey } from "./copy";

export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function describeAge({ t }: Copy, at: string | undefined, now: number): string {
  if (!at) return t("age.never");
  const { count, unit } = roundAge(now - Date.parse(at));
  return count > 0 ? t(`age.${unit}`, { n: count }) : t("age.now");
}

/** The time alone would pass for today's. */
export function describeMoment({ formats }: Copy, at: string | number, now: number): string {
  return startOfDay(new Date(at).getTime()) === startOfDay(now)
    ? formats.time(at)
    : formats.dayAndTime(at);
}

export function describeDay({ t, formats }: Copy, at: number, now: number): string {
  if (startOfDay(at) === startOfDay(now)) return t("common.today");
  return startOfDay(at) === startOfDay(now, -1) ? t("common.yesterday") : formats.day(at);
}

/** Rounded up, so that whoever waits that long is not refused again. */
function describeWait({ t }: Copy, seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes < 60) return minutes > 1 ? t("wait.minutes", { n: minutes }) : t("wait.minute");
  return minutes > 60 ? t("wait.hours", { n: Math.ceil(minutes / 60) }) : t("wait.hour");
}

export function describeFailure(copy: Copy, error: unknown, ownWords?: CopyKey): string {
  const waitS = (error instanceof RequestError && error.failure?.retryAfterS) || 0;
  return copy.t(ownWords ?? `failures.${failureCodeOf(error)}`, {
    wait: describeWait(copy, waitS),
  });
}
