/** From its first record to its last, a contact was seen in one state. */
export type Span = {
  on: boolean;
  fromMs: number;
  toMs: number;
  /** A record in between, just before which more backlog may land. */
  seenMs?: number;
  /** Its events are still to be raised. */
  untold?: true;
  /** During a step: the time of its events, if a late record has shown that it began earlier. */
  toldMs?: number;
  alarmed?: true;
};

export type Sample = { atMs: number; on: boolean };

/** Whether a sample belongs to the span of the same state before it, and to the one after it. */
export type Joins = Record<"before" | "after", (span: Span, atMs: number) => boolean>;

const NEWEST_KEPT = 3;
const NEIGHBOURS_KEPT = 2;

const indexAt = (spans: Span[], atMs: number) =>
  spans.findLastIndex(({ fromMs }) => fromMs <= atMs);

export function spanAt(spans: Span[] | undefined, atMs: number): Span | undefined {
  return spans?.[indexAt(spans, atMs)];
}

function splitAround({ seenMs, ...span }: Span, own: Span, lastMs: number): Span[] {
  const known = [span.fromMs, lastMs, seenMs ?? span.toMs, span.toMs];
  const toMs = Math.max(...known.filter((ms) => ms <= own.fromMs));
  const fromMs = Math.min(...known.filter((ms) => ms > own.fromMs));
  const untold: Span = { on: span.on, fromMs: span.fromMs, toMs: span.toMs, untold: true };
  const [first, last] = Number(span.toldMs) > own.fromMs ? [untold, span] : [span, untold];
  return [{ ...first, toMs }, own, { ...last, fromMs }];
}

/** `lastMs` is the time of the sample before it in its frame. */
function withSample(spans: Span[], { atMs, on }: Sample, lastMs: number, joins: Joins): Span[] {
  const index = indexAt(spans, atMs);
  const [before, after] = [spans[index], spans[index + 1]];
  const own: Span = { on, fromMs: atMs, toMs: atMs, untold: true };

  if (before && atMs < before.toMs)
    return before.on === on
      ? spans
      : spans.toSpliced(index, 1, ...splitAround(before, own, lastMs));
  if (before?.on === on && joins.before(before, atMs))
    return spans.with(index, { ...before, toMs: atMs });
  if (after?.on === on && joins.after(after, atMs)) {
    const toldMs = after.untold ? undefined : (after.toldMs ?? after.fromMs);
    return spans.with(index + 1, { ...after, fromMs: atMs, seenMs: after.fromMs, toldMs });
  }
  return spans.toSpliced(index + 1, 0, own);
}

/** Fits one frame's samples in by their times, by which they are sorted. */
export function withSamples(before: Span[], samples: Sample[], joins: Joins): Span[] {
  const spans = samples.reduce(
    (all, sample, n) => withSample(all, sample, samples[n - 1]?.atMs ?? 0, joins),
    before,
  );
  const seenMs = samples[0]?.atMs ?? 0;
  const index = indexAt(spans, seenMs);
  const span = spans[index];
  const isInside = span && span.fromMs < seenMs && seenMs < span.toMs;
  return isInside ? spans.with(index, { ...span, seenMs }) : spans;
}

/** Keeps the present, and the spans at both ends of a frame, where more backlog may land. */
export function trimSpans(spans: Span[], samples: Sample[]): Span[] {
  const ends = [samples[0], samples.at(-1)].map((sample) => indexAt(spans, sample?.atMs ?? 0));
  return spans.filter(
    (_, index) =>
      index >= spans.length - NEWEST_KEPT ||
      ends.some((end) => Math.abs(index - end) <= NEIGHBOURS_KEPT),
  );
}
