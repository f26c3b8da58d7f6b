import { z } from "zod";
import { estimateAccuracyM } from "../../geo/accuracy";
import { parseInput } from "../../platform/http/refusal";
import type { TrackerRecord } from "../../watch/tracker/tracker-record";
import type { SentPosition } from "./read-request";

// As seconds this is the year 5138, and as milliseconds 1973.
const FIRST_TIME_IN_MS = 1e11;
// In a query, the plus before an offset arrives as a space.
const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:[\d:.]+) ?(?:Z|([+ -])(\d\d):?(\d\d)?)?$/i;

function toMs(text: string): number {
  const number = Number(text);
  if (!Number.isNaN(number)) return Math.round(number < FIRST_TIME_IN_MS ? number * 1000 : number);
  const [, date, time, sign, hours = "00", minutes = "00"] = DATE_AND_TIME.exec(text) ?? [];
  if (!date) return Number.NaN;
  return Date.parse(`${date}T${time}${sign === "-" ? "-" : "+"}${hours}:${minutes}`);
}

/** Senders have many ways to say that they don't know a value. */
function sent<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess((value) => {
      const text = typeof value === "object" ? "" : String(value ?? "").trim();
      return /^(null|nan|-?infinity)?$/i.test(text) ? undefined : text;
    }, schema.optional())
    .optional();
}

const decimal = z.string().transform((text) => Number(text.replace(",", ".")));
const degrees = sent(decimal.pipe(z.number("must be a number of degrees")));
const amount = sent(decimal.pipe(z.number().min(0))).catch(undefined);
const flag = sent(z.stringbool()).catch(undefined);

// Apps resend a refused position for ever. So only what shows a wrongly set up address is refused.
const positionSchema = z.object({
  lat: degrees,
  lon: degrees,
  timestamp: sent(
    z.string().transform(toMs).pipe(z.number("must be Unix time, or such as 2027-01-07T10:00:00Z")),
  ),
  speed: amount,
  accuracy: amount,
  hdop: amount,
  valid: flag,
  ignition: flag,
});

export function readPosition(position: SentPosition, arrivedMs: number): TrackerRecord {
  const values = parseInput(positionSchema, position.values);
  const { lat, lon, timestamp, speed, accuracy, hdop, valid = true, ignition } = values;
  const signals = ignition === undefined ? {} : { ignition };
  const record = { claimedMs: timestamp ?? null, arrivedMs, signals };
  if (!valid || lat === undefined || lon === undefined) return record;

  const kmh = speed === undefined ? null : Math.round(speed * position.kmhPerSpeedUnit * 10) / 10;
  // Traccar forwards an accuracy of 0 for a tracker that gives none.
  return { ...record, fix: { lat, lon, kmh, accuracyM: accuracy || estimateAccuracyM(hdop) } };
}
