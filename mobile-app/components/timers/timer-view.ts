import { DAY_MS, type HeaterTimer, TIMER_CODES } from "@vanwarden/contract";
import { startOfDay } from "@/domain/days";
import { momentsOfLocalTime } from "@/domain/local-time";
import type { Copy } from "@/i18n/copy";
import { timeZoneName, withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const OBSTACLES = [
  "offline",
  "battery_low",
  "gas_alarm",
  "on_ferry",
  "in_workshop",
  "fault",
  "moved",
  "no_position",
] as const;

/** A moment at which the phone's clock shows this. 1 January 2024 was a Monday. */
function sampleMoment(time: string, weekday = 1): number {
  return momentsOfLocalTime(Date.parse(`2024-01-01T${time}:00Z`) + (weekday - 1) * DAY_MS)[0] ?? 0;
}

export function timeOfDay({ formats }: Copy, time: string): string {
  return formats.time(sampleMoment(time));
}

export function weekdayName({ formats }: Copy, weekday: number): string {
  return formats.weekday(sampleMoment("12:00", weekday));
}

function describeWeekdays(copy: Copy, weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) return copy.t("timers.everyDay");
  const names = weekdays.map((weekday) => weekdayName(copy, weekday));
  const isRun = Math.max(...weekdays) - Math.min(...weekdays) + 1 === weekdays.length;
  return isRun && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(", ");
}

/** By the phone's clock. A start in a saved list may have passed. */
export function describeNextStart(copy: Copy, timers: HeaterTimer[], now: number) {
  const { t, formats } = copy;
  const [next] = timers
    .map(({ nextAt, skipCode }) => ({ at: Date.parse(nextAt ?? ""), skipCode }))
    .filter(({ at }) => at >= now)
    .sort((a, b) => a.at - b.at);
  if (!next) return undefined;

  const { at, skipCode } = next;
  const nearDays = {
    [startOfDay(now)]: t("common.today"),
    [startOfDay(now, 1)]: t("timers.tomorrow"),
  };
  const day = nearDays[startOfDay(at)] ?? `${formats.weekday(at)} ${formats.shortDay(at)}`;
  return t(skipCode ? "timers.nextInDoubt" : "timers.next", {
    when: `${day}, ${formats.time(at)}`,
  });
}

export function describeTimer(copy: Copy, timer: HeaterTimer, now: number) {
  const { t, formats } = copy;
  const hasEnded = Date.parse(timer.until) < now || (timer.enabled && !timer.nextAt);
  const isOn = timer.enabled && !hasEnded;
  const obstacle = OBSTACLES.find((reason) => isOn && TIMER_CODES[reason] === timer.skipCode);
  return {
    time: timeOfDay(copy, timer.time),
    schedule: joinParts(
      timer.timeZone !== formats.timeZone && timeZoneName(timer.timeZone),
      describeWeekdays(copy, timer.weekdays),
      withUnit(formats.minutes(timer.minutes)),
      t("timers.until", { day: formats.shortDay(timer.until) }),
    ),
    isOn,
    hasEnded,
    obstacle: obstacle && t(`timers.obstacles.${obstacle}`),
    isElsewhere: obstacle === "moved" || obstacle === "no_position",
  };
}
