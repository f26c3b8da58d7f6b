import { momentsOfLocalTime } from "./local-time";

type Day = [year: number, monthIndex: number, day: number];
type TimeOfDay = [hours: number, minutes: number, seconds: number];

/** Reads 2027-01-07, 7.1.2027, 7.1.27, and 7/1/2027 in the order of the phone's locale. */
export function parseDay(text: string, monthFirst: boolean): Day | null {
  const [, first = "", mark, second, third = ""] =
    /^(\d{1,4})\s*([-./ ])\s*(\d{1,2})\s*[-./ ]\s*(\d{1,4})\.?$/.exec(text.trim()) ?? [];
  const inLocalOrder = monthFirst && mark !== "." ? [third, first, second] : [third, second, first];
  const [shortYear = 0, month = 0, day = 0] = (
    first.length === 4 ? [first, second, third] : inLocalOrder
  ).map(Number);
  const year = shortYear < 100 ? 2000 + shortYear : shortYear;
  const isReal =
    year >= 2000 &&
    year < 3000 &&
    new Date(year, month - 1, day).getMonth() === month - 1 &&
    day <= 31;
  return isReal ? [year, month - 1, day] : null;
}

/** Reads 14:05, 14.05, 1405, 14h05, 14:05:30, 14:05 Uhr and 2:05 pm. */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const match = /^(\d{1,2}?)(?:[:.,h]?(\d\d))?(?:[:.](\d\d))?(?:([ap])\.?m\.?|uhr|h)?$/.exec(
    text.toLowerCase().replace(/\s/g, ""),
  );
  if (!match) return null;
  const [hours = 0, minutes = 0, seconds = 0] = match
    .slice(1, 4)
    .map((digits) => Number(digits ?? 0));
  const half = match[4];
  if (minutes > 59 || seconds > 59 || hours > (half ? 12 : 23)) return null;
  return [half ? (hours % 12) + (half === "p" ? 12 : 0) : hours, minutes, seconds];
}

export function momentsAt(day: Day, time: TimeOfDay): number[] {
  return momentsOfLocalTime(Date.UTC(...day, ...time));
}
