import type { TimeSpan } from "./ignition";

/** The parts of these spans that lie within another. */
export function clip(spans: TimeSpan[], within: TimeSpan): TimeSpan[] {
  return spans
    .map(({ fromMs, toMs }) => ({
      fromMs: Math.max(fromMs, within.fromMs),
      toMs: Math.min(toMs, within.toMs),
    }))
    .filter(({ fromMs, toMs }) => fromMs < toMs);
}

/** In time order, with those that overlap made one. */
export function merge(spans: TimeSpan[]): TimeSpan[] {
  const merged: TimeSpan[] = [];
  for (const span of spans.toSorted((a, b) => a.fromMs - b.fromMs)) {
    const last = merged.at(-1);
    if (last && span.fromMs < last.toMs) last.toMs = Math.max(last.toMs, span.toMs);
    else merged.push({ ...span });
  }
  return merged;
}

/** The parts of these spans that lie in none of the others. */
export function without(spans: TimeSpan[], others: TimeSpan[]): TimeSpan[] {
  return others.reduce(
    (left, { fromMs, toMs }) => [
      ...clip(left, { fromMs: -Infinity, toMs: fromMs }),
      ...clip(left, { fromMs: toMs, toMs: Infinity }),
    ],
    spans,
  );
}
