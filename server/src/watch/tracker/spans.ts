/** From its first record to its last, a contact was seen in one state. */
export type Span = {
  on: boolean;
  fromMs: number;
  toMs: number;
  /** The start by which it was judged. A late record can show that it began earlier. */
  judgedMs?: number;
  alarmed?: boolean;
};

export type Sample = { atMs: number; on: boolean };

const NEWEST_KEPT = 3;
const NEIGHBOURS_KEPT = 2;

export function spanAt(spans: Span[] | undefined, atMs: number): Span | undefined {
  return spans?.findLast(({ fromMs }) => fromMs <= atMs);
}

/** Fits a sample in by its time. `isUnbroken` says whether two equal ones are of one span. */
export function withSample(
  spans: Span[],
  { atMs, on }: Sample,
  isUnbroken: (fromMs: number, toMs: number) => boolean,
): Span[] {
  const index = spans.findLastIndex(({ fromMs }) => fromMs <= atMs);
  const [before, after] = [spans[index], spans[index + 1]];
  const own = { on, fromMs: atMs, toMs: atMs };

  if (before && atMs < before.toMs) {
    if (before.on === on) return spans;
    const rest = { on: before.on, fromMs: before.toMs, toMs: before.toMs };
    return spans.toSpliced(index, 1, { ...before, toMs: before.fromMs }, own, rest);
  }
  if (before?.on === on && isUnbroken(before.toMs, atMs))
    return spans.with(index, { ...before, toMs: atMs });
  if (after?.on === on && isUnbroken(atMs, after.fromMs))
    return spans.with(index + 1, { ...after, fromMs: atMs });
  return spans.toSpliced(index + 1, 0, own);
}

/** Keeps the present, and the spans around `atMs`, next to which more backlog may land. */
export function trimSpans(spans: Span[], atMs: number): Span[] {
  const index = spans.findLastIndex(({ fromMs }) => fromMs <= atMs);
  return spans.filter(
    (_, each) => each >= spans.length - NEWEST_KEPT || Math.abs(each - index) <= NEIGHBOURS_KEPT,
  );
}
