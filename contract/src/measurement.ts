import { z } from "zod";
import type { Language } from "./language";
import type { Place } from "./place";

export const measurementSystemSchema = z.object({
  distanceIn: z.enum(["km", "miles"]),
  temperatureIn: z.enum(["celsius", "fahrenheit"]),
});
/** How a person reads and types measurements. What is stored and sent as JSON stays metric. */
export type MeasurementSystem = z.infer<typeof measurementSystemSchema>;

export const METRIC: MeasurementSystem = { distanceIn: "km", temperatureIn: "celsius" };

function conversion(symbol: string, metricPerStep = 1, atMetricZero = 0) {
  // Without the rounding, 60 mph would come back as 59.999….
  const tidy = (value: number) => Math.round(value * 1e8) / 1e8;
  return {
    symbol,
    fromMetric: (metric: number) => tidy(metric / metricPerStep + atMetricZero),
    toMetric: (value: number) => (value - atMetricZero) * metricPerStep,
  };
}

const KM_PER_MILE = 1.609344;

const DISTANCES = {
  km: { km: conversion("km"), kmh: conversion("km/h"), metres: conversion("m") },
  miles: {
    km: conversion("mi", KM_PER_MILE),
    kmh: conversion("mph", KM_PER_MILE),
    metres: conversion("yd", 0.9144),
  },
};
const TEMPERATURES = { celsius: conversion("°C"), fahrenheit: conversion("°F", 5 / 9, 32) };

/** For each kind of metric value, the way to and from what this person reads. */
export function conversionsOf({ distanceIn, temperatureIn }: Partial<MeasurementSystem>) {
  return {
    ...DISTANCES[distanceIn ?? METRIC.distanceIn],
    celsius: TEMPERATURES[temperatureIn ?? METRIC.temperatureIn],
  };
}
export type MetricKind = keyof ReturnType<typeof conversionsOf>;

/** A metric value as this person reads it: to a tenth for km, miles and °C, and else whole. */
export function measured(kind: MetricKind, metric: number, system: Partial<MeasurementSystem>) {
  const { symbol, fromMetric } = conversionsOf(system)[kind];
  const hasTenths = kind === "km" || symbol === TEMPERATURES.celsius.symbol;
  return { value: Number(fromMetric(metric).toFixed(hasTenths ? 1 : 0)) || 0, symbol };
}

/** A place outside a town is stored as "5 km N of …". */
export function addressOf(place: Place, language: Language, system: Partial<MeasurementSystem>) {
  const { symbol, fromMetric } = conversionsOf(system).km;
  return place[language].replace(
    /^(\d+) km /,
    (_, km) => `${Math.round(fromMetric(Number(km)))} ${symbol} `,
  );
}
