import { momentsAt, parseDay, parseTimeOfDay } from "@/domain/typed-moment";
import type { Copy } from "@/i18n/copy";

/** A date and a time of day, as a person types them. */
export type MomentText = { day: string; time: string };

export function toMomentText({ formats }: Copy, at: string | number): MomentText {
  return { day: formats.typedDay(at), time: formats.time(at) };
}

/** No moment where there is a problem, and two in the hour that the clocks repeat. */
export function readMomentText({ t, formats }: Copy, text: MomentText) {
  const monthFirst = formats.typedDay(new Date(2023, 10, 22).getTime()).startsWith("11");
  const day = parseDay(text.day, monthFirst);
  const time = parseTimeOfDay(text.time);
  const moments = day && time ? momentsAt(day, time) : [];
  const problems: Partial<MomentText> = {};
  if (!day) problems.day = t("lookup.dateProblem", { example: formats.typedDay(Date.now()) });
  if (!time) problems.time = t("lookup.timeProblem");
  else if (day && moments.length === 0) problems.time = t("lookup.skipped");
  return { day, moments, problems };
}
