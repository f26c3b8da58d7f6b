import { contactRules } from "./contact-rules";
import { setHeater } from "./heater";
import { TEMPERATURES } from "./levels";
import { readingAt } from "./reading-at";
import { setPanic } from "./siren";
import type { TrackerStep } from "./tracker-step";

/** Takes in what is wired now, and forgets what is not, since no record will ever correct that. */
export function applyEquipment(step: TrackerStep): void {
  const { config, reading, tracker, now } = step;
  const wired = contactRules(config).filter(({ key }) => key !== "gas" || config.hasGasContact);
  tracker.spans = Object.fromEntries(
    Object.entries(tracker.spans).filter(([name]) => wired.some(({ key }) => key === name)),
  );
  Object.assign(reading, readingAt(step));

  for (const name of TEMPERATURES) if (!config.measures.includes(name)) reading[name] = null;
  if (!config.outputs.includes("heater")) setHeater(step, now);
  if (!config.outputs.includes("siren")) setPanic(step, false);
}
