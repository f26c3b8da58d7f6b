import { SILENT_AFTER_MS } from "../../trips/read-coverage";
import type { TimeSpan } from "../../trips/rules/ignition";
import { clip, without } from "../../trips/rules/spans";

const isLong = ({ fromMs, toMs }: TimeSpan) => toMs - fromMs > SILENT_AFTER_MS;

/** Erased time looks like a silence, so there and just beside it the gaps that were known stay. */
export function silencesDespite(erased: TimeSpan[], found: TimeSpan[], known: TimeSpan[]) {
  const outside = without(found, erased);
  const hidden = [...erased, ...outside.filter((silence) => !isLong(silence))];
  return [...outside.filter(isLong), ...known.filter((gap) => clip(hidden, gap).length > 0)];
}
