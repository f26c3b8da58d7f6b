import {
  addressOf,
  type Coordinates,
  type CsvOptions,
  conversionsOf,
  type Language,
  METRIC,
  type MeasurementSystem,
  type MetricKind,
  MINUTE_MS,
  measured,
  type Place,
} from "@vanwarden/contract";
import { yearOf } from "@/domain/days";

type Moment = string | number;
type Measure = { value: string; unit?: string };

/** The phone's own locale, or the app's language as it is written in the phone's region. */
function localeFor(language: Language, phoneTag: string): string {
  if (phoneTag.split("-")[0] === language) return phoneTag;
  return language + (/-[A-Z]{2}\b/.exec(phoneTag)?.[0] ?? "");
}

export function withUnit({ value, unit }: Measure): string {
  return unit ? `${value}\u00a0${unit}` : value;
}

export const timeZoneName = (timeZone: string) => timeZone.replaceAll("_", " ");

const UNKNOWN: Measure = { value: "—" };

/** Each is named for the metric value that it takes, and shows it in the person's system. */
function convertingFormats(
  number: (value: number, decimals?: number) => string,
  language: Language,
  system: MeasurementSystem,
) {
  const measure =
    (kind: MetricKind, decimals?: number) =>
    (metric: number | null): Measure => {
      if (metric === null) return UNKNOWN;
      const { value, symbol } = measured(kind, metric, system);
      return { value: number(value, decimals), unit: symbol };
    };
  return {
    system,
    conversions: conversionsOf(system),
    celsius: measure("celsius"),
    km: measure("km", 1),
    kmh: measure("kmh"),
    metres: measure("metres"),
    address: (place: Place) => addressOf(place, language, system),
  };
}

export type Formats = ReturnType<typeof createFormats>;

export function measuredIn(
  formats: Formats,
  language: Language,
  system: MeasurementSystem,
): Formats {
  return { ...formats, ...convertingFormats(formats.number, language, system) };
}

export function createFormats(
  language: Language,
  phoneTag: string,
  uses24Hours: boolean | null,
  timeZone: string,
) {
  const locale = localeFor(language, phoneTag);
  const is24Hours =
    uses24Hours ?? new Date(2000, 0, 1, 23).toLocaleTimeString(locale).includes("23");
  const clock = {
    hour: is24Hours ? "2-digit" : "numeric",
    minute: "2-digit",
    hourCycle: is24Hours ? "h23" : "h12",
  } as const;

  // Formatters are slow to build, so each is made on first use and kept.
  function moment(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (at: Moment) => {
      format ??= new Intl.DateTimeFormat(locale, options);
      // A line that ends in a German "17." would read as the end of a sentence.
      return format.format(new Date(at)).replace(/(\d\.) /, "$1\u00a0");
    };
  }

  function withYearUnlessThis(options: Intl.DateTimeFormatOptions) {
    const [short, full] = [moment(options), moment({ ...options, year: "numeric" })];
    return (at: Moment) =>
      yearOf(new Date(at).getTime()) === yearOf(Date.now()) ? short(at) : full(at);
  }

  const byDecimals: Intl.NumberFormat[] = [];
  function number(value: number, decimals = Number.isInteger(Math.round(value * 10) / 10) ? 0 : 1) {
    byDecimals[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    // `|| 0` keeps a rounded −0.04 from reading "−0".
    return byDecimals[decimals].format(Number(value.toFixed(decimals)) || 0).replace("-", "−");
  }

  const measure =
    (unit: string, decimals?: number) =>
    (value: number | null): Measure =>
      value === null ? UNKNOWN : { value: number(value, decimals), unit };

  return {
    locale,
    timeZone,
    number,
    volts: measure("V", 1),
    exactVolts: measure("V", 2),
    ...convertingFormats(number, language, METRIC),
    ppm: measure("ppm", 0),
    minutes: measure("min", 0),
    duration(ms: number): Measure {
      const minutes = Math.round(ms / MINUTE_MS);
      if (minutes < 60) return { value: number(minutes), unit: "min" };
      return {
        value: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`,
        unit: "h",
      };
    },
    coordinates: ({ lat, lon }: Coordinates) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    time: moment(clock),
    exactTime: moment({ ...clock, second: "2-digit" }),
    shortDay: withYearUnlessThis({ day: "numeric", month: "short" }),
    day: moment({ weekday: "short", day: "numeric", month: "short", year: "numeric" }),
    typedDay: moment({ day: "2-digit", month: "2-digit", year: "numeric" }),
    dayAndTime: withYearUnlessThis({ day: "numeric", month: "short", ...clock }),
    zonedTime: moment({ ...clock, second: "2-digit", timeZoneName: "short" }),
    month: moment({ month: "long" }),
    weekday: moment({ weekday: "short" }),
  };
}

/** Asks for a CSV file that reads as the screens do. */
export function csvOptionsOf({ locale, timeZone, system }: Formats): CsvOptions {
  return { locale, timeZone, ...system };
}
