import { z } from "zod";
import { countryName } from "./country";
import type { Language } from "./language";
import { type MeasurementSystem, measured } from "./measurement";
import type { ExceededLimit } from "./state";
import { instantSchema } from "./time";

export const LIMIT_CODES = {
  interiorAboveC: 361,
  interiorBelowC: 360,
  interiorProbe: 362,
  batteryBelowV: 301,
  speedAboveKmh: 412,
  silentForMin: 365,
  countries: 366,
} as const satisfies Record<ExceededLimit, number>;

export const eventDetailSchema = z
  .object({
    value: z.number().describe("What was measured, in the unit of its limit."),
    limit: z.number(),
    country: z.string().describe("The country that is not allowed."),
    until: instantSchema.describe("The end that was set for Ferry or Workshop."),
    muted: z.literal(true).describe("It was recorded, but alerted no one."),
  })
  .partial();
export type EventDetail = z.infer<typeof eventDetailSchema>;

const WORDS = {
  en: { limit: "limit", muted: "No alert" },
  de: { limit: "Grenze", muted: "Ohne Meldung" },
};

function amountOf(code: number, metric: number, system: Partial<MeasurementSystem>) {
  if (code === LIMIT_CODES.batteryBelowV) return { value: metric, symbol: "V" };
  if (code !== LIMIT_CODES.silentForMin)
    return measured(code === LIMIT_CODES.speedAboveKmh ? "kmh" : "celsius", metric, system);
  return metric < 60
    ? { value: metric, symbol: "min" }
    : { value: Math.round(metric / 6) / 10, symbol: "h" };
}

/** For the app, pushes and mail: "46 °C, limit 30 °C". Undefined when there is nothing to add. */
export function describeDetail(
  { code, detail }: { code: number; detail?: EventDetail | null },
  language: Language,
  system: Partial<MeasurementSystem>,
): string | undefined {
  const { value, limit, country, muted } = detail ?? {};
  if (muted) return WORDS[language].muted;
  if (country) return countryName(country, language);
  if (value === undefined || limit === undefined) return undefined;

  const [measuredText, limitText] = [value, limit].map((metric) => {
    const amount = amountOf(code, metric, system);
    return `${amount.value.toLocaleString(language, { maximumFractionDigits: 2 })} ${amount.symbol}`;
  });
  return `${measuredText}, ${WORDS[language].limit} ${limitText}`;
}
