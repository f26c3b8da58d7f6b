import { SILENT_AFTER_MS } from "../../trips/read-coverage";
import type { TimeSpan } from "../../trips/rules/ignition";
import { clip, without } from "../../trips/rules/spans";

const isLong = ({ fromMs, toMs }: TimeSpan) => toMs - fromMs > SILENT_AFTER_MS;

/** Erased time looks like a silence, so there and just beside it the gaps that were known stay. */
export function silencesDespite(erased: TimeSpan[], found: TimeSpan[], known: TimeSpan[]) {
  const isHidden = (gap: TimeSpan) => {
    const margin = isLong(gap) ? 0 : 1;
    return clip(erased, { fromMs: gap.fromMs - margin, toMs: gap.toMs + margin }).length > 0;
  };
  return [...without(found, erased).filter(isLong), ...known.filter(isHidden)];
}
