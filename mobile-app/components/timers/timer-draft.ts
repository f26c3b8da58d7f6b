import {
  DAY_MS,
  type HeaterTimer,
  type HeaterTimerChange,
  MINUTE_MS,
  type NewHeaterTimer,
  SECOND_MS,
  TIMER_LIMITS,
  toInstant,
} from "@vanwarden/contract";
import { startOfDay } from "@/domain/days";
import { differences, pick } from "@/domain/edits";
import { parseTimeOfDay } from "@/domain/typed-moment";
import type { Copy } from "@/i18n/copy";
import { readMomentText } from "../dates/moment-text";
import { timeOfDay, WEEKDAYS } from "./timer-view";

const USUAL_DAYS = 7;

/** The time and the last day are as typed. */
export type TimerDraft = Omit<NewHeaterTimer, "until"> & { lastDay: string };
export type TimerProblems = Partial<Record<keyof TimerDraft, string>>;

/** The end of the last whole day within the limit. The minute allows for the phone's idea of the time. */
export function latestEnd(now: number): number {
  return startOfDay(now + TIMER_LIMITS.days * DAY_MS - MINUTE_MS) - SECOND_MS;
}

export function draftOf(
  copy: Copy,
  given: Partial<HeaterTimer> & { minutes: number },
  now: number,
): TimerDraft {
  const { formats } = copy;
  const {
    time = "07:00",
    weekdays = WEEKDAYS,
    timeZone = formats.timeZone,
    minutes,
    until,
  } = given;
  const end = until && Date.parse(until) > now ? until : startOfDay(now, USUAL_DAYS);
  return {
    time: timeOfDay(copy, time),
    weekdays,
    timeZone,
    minutes,
    lastDay: formats.typedDay(end),
  };
}

export function readDraft(copy: Copy, { lastDay, ...draft }: TimerDraft, now: number) {
  const { t, formats } = copy;
  const typedTime = parseTimeOfDay(draft.time);
  const [noon] = readMomentText(copy, { day: lastDay, time: "12:00" }).moments;
  const untilMs = noon ? startOfDay(noon, 1) - SECOND_MS : 0;

  const problems: TimerProblems = {};
  if (!typedTime) problems.time = t("timers.timeProblem");
  if (draft.weekdays.length === 0) problems.weekdays = t("timers.weekdaysProblem");
  if (untilMs <= now || untilMs > latestEnd(now))
    problems.lastDay = t("timers.lastDayProblem", { day: formats.typedDay(latestEnd(now)) });
  if (!typedTime || Object.keys(problems).length > 0) return { problems };

  const [hours, minutes] = typedTime.map((part) => String(part).padStart(2, "0"));
  return { problems, timer: { ...draft, time: `${hours}:${minutes}`, until: toInstant(untilMs) } };
}

/**
 * Only the edits, so that another phone's are kept. A timer that is on is not switched on again, which
 * would tie it to where the vehicle stands now, perhaps in a garage.
 */
export function changeOf(
  timer: HeaterTimer,
  shown: NewHeaterTimer | undefined,
  wanted: NewHeaterTimer,
  now: number,
): HeaterTimerChange {
  if (Date.parse(timer.until) <= now) return { ...wanted, enabled: true };
  const edits = shown ? pick(wanted, differences(wanted, shown)) : wanted;
  return timer.enabled ? edits : { ...edits, enabled: true };
}
