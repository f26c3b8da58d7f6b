import { EXCEEDED_LIMITS, type ExceededLimit } from "@vanwarden/contract";

/** `near` is within the limit, but not far enough to end an episode. */
export type Side = "beyond" | "near" | "clear";

/** A limit's latest readings on one side. It is kept from the first one beyond until all is clear. */
export type Episode = { side: Side; sinceMs: number; count: number; alerted?: true };

export type Episodes = Readonly<Partial<Record<ExceededLimit, Episode>>>;

/** So many readings in a row, over at least so long. */
type Run = { count: number; ms: number };

export type EpisodeRule = { beyond: Run; clear: Run; near?: Run };

/** `excess` is how far the value lies beyond its limit. */
export function sideOf(excess: number, margin: number): Side {
  if (excess > 0) return "beyond";
  return excess < -margin ? "clear" : "near";
}

/** A run beyond the limit alerts, and only a run within it ends the episode. */
export function nextEpisode(
  before: Episode | undefined,
  rule: EpisodeRule,
  { side, atMs }: { side: Side; atMs: number },
): Episode | undefined {
  if (side !== "beyond" && !before?.alerted) return undefined;
  const episode =
    before?.side === side
      ? { ...before, count: before.count + 1 }
      : { ...before, side, sinceMs: atMs, count: 1 };
  const run = rule[side];
  if (!run || episode.count < run.count || Math.abs(atMs - episode.sinceMs) < run.ms)
    return episode;
  return side === "beyond" ? { ...episode, alerted: true } : undefined;
}

export function exceededLimits(episodes: Episodes | undefined): ExceededLimit[] | undefined {
  if (!episodes) return undefined;
  const names = EXCEEDED_LIMITS.filter(
    (name) => episodes[name]?.alerted && episodes[name].side === "beyond",
  );
  return names.length > 0 ? names : undefined;
}
