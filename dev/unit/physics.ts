import { DAY_MS, HOUR_MS } from "@vanwarden/contract";
import type { Board } from "./board";

/** Lets temperatures and the battery follow the weather, the engine and the heater. */
export function passTime(
  { reading, settings, now }: Pick<Board, "reading" | "settings" | "now">,
  elapsedMs: number,
): void {
  const hours = elapsedMs / HOUR_MS;
  const settle = (value: number | null, goal: number, withinHours: number) =>
    value === null ? null : goal + (value - goal) * Math.exp(-hours / withinHours);

  const days = now() / DAY_MS;
  const daylight = -Math.cos(2 * Math.PI * (days - 0.05));
  const outsideC = 3 + 4 * daylight + 3 * Math.sin(days);
  const { ignition, heaterOn, interiorTempC, batteryV } = reading;

  reading.outsideTempC = settle(reading.outsideTempC, outsideC, 1);
  reading.engineTempC = settle(reading.engineTempC, ignition ? 88 : outsideC, ignition ? 0.1 : 1.5);
  reading.interiorTempC =
    heaterOn || ignition
      ? settle(interiorTempC, settings.heaterTargetC, 0.25)
      : settle(interiorTempC, outsideC + 5, 3);

  const solarV = 0.035 * Math.max(0, daylight);
  const drainV = heaterOn ? 0.15 : 0.016;
  if (ignition) reading.batteryV = settle(batteryV, 14.1, 0.1);
  else if (Number(batteryV) > 12.9) reading.batteryV = settle(batteryV, 12.75, 0.4);
  else reading.batteryV = Math.max(10, Number(batteryV) + (solarV - drainV) * hours);
}
