import { DEFAULT_SPEED_LIMIT_KMH, MINUTE_MS, type Statement, toInstant } from "@vanwarden/contract";
import type { TimeSpan } from "../../trips/rules/ignition";
import { merge } from "../../trips/rules/spans";
import type { Leg } from "./legs";
import type { Speeding } from "./speeding";

/** The stored part of a statement. */
export type Figures = {
  drivenKm: number;
  carriedKm: number;
  maxKmh: number;
  speeding: Speeding;
  countries: string[];
  gaps: TimeSpan[];
  shorterGaps?: Statement["shorterGaps"];
  /** Null is the default. */
  limitKmh: number | null;
  reportedMs: number | null;
  isEstimate: boolean;
};

const GAPS_LISTED = 10;

/** Poor coverage can leave hundreds, which every page of rentals would carry. One that may still grow stays. */
function longestGaps(
  gaps: TimeSpan[],
  reportedMs: number | null,
): Pick<Figures, "gaps" | "shorterGaps"> {
  const minutesOf = ({ fromMs, toMs }: TimeSpan) => (toMs - fromMs) / MINUTE_MS;
  const ended = gaps.filter(({ toMs }) => toMs <= (reportedMs ?? 0));
  const shorter = new Set(ended.sort((a, b) => minutesOf(b) - minutesOf(a)).slice(GAPS_LISTED));
  if (shorter.size === 0) return { gaps };
  const minutes = [...shorter].reduce((sum, gap) => sum + minutesOf(gap), 0);
  return {
    gaps: gaps.filter((gap) => !shorter.has(gap)),
    shorterGaps: { times: shorter.size, minutes },
  };
}

type Circumstances = Pick<Figures, "limitKmh" | "reportedMs" | "gaps"> & {
  /** For a vehicle whose trips name none. */
  parkedIn: string[];
};

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export function addUp(legs: Leg[], { gaps, parkedIn, ...rest }: Circumstances): Figures {
  const driven = legs.filter(({ carried }) => !carried);
  const countries = [...new Set(legs.flatMap((leg) => leg.countries))];
  return {
    drivenKm: sum(driven.map(({ km }) => km)),
    carriedKm: sum(legs.filter(({ carried }) => carried).map(({ km }) => km)),
    maxKmh: driven.reduce((top, { maxKmh }) => Math.max(top, maxKmh), 0),
    speeding: {
      times: sum(driven.map(({ speeding }) => speeding.times)),
      ms: sum(driven.map(({ speeding }) => speeding.ms)),
    },
    countries: countries.length > 0 ? countries : parkedIn,
    ...longestGaps(merge([...gaps, ...legs.flatMap((leg) => leg.gaps)]), rest.reportedMs),
    isEstimate: legs.some(({ isEstimate }) => isEstimate),
    ...rest,
  };
}

const NO_FIGURES = addUp([], { gaps: [], parkedIn: [], limitKmh: null, reportedMs: null });

export type StatementFacts = Pick<Statement, "alarms"> & {
  figures: Figures | null;
  isOutdated: boolean;
  includedKm: number | null;
  returnedMs: number | null;
  /** The latest report that has been worked in since. */
  reportedMs: number | null;
  /** The unit has just come back, and its backlog from this time on may be under way. */
  owedFromMs: number | null;
};

function statusOf({ isOutdated, returnedMs, figures }: StatementFacts, reportedMs: number) {
  if (isOutdated) return "updating";
  if (returnedMs === null) return "running";
  if (reportedMs < returnedMs) return "awaiting_unit";
  return figures?.isEstimate ? "estimated" : "final";
}

export function toStatement(facts: StatementFacts): Statement {
  const { speeding, limitKmh, gaps, reportedMs, isEstimate, ...figures } =
    facts.figures ?? NO_FIGURES;
  const workedInMs = Math.max(reportedMs ?? 0, facts.reportedMs ?? 0);
  const latestMs = Math.min(workedInMs, facts.owedFromMs ?? Infinity);
  return {
    status: statusOf(facts, latestMs),
    ...figures,
    excessKm: Math.max(0, figures.drivenKm - (facts.includedKm ?? Infinity)),
    speeding: {
      limitKmh: limitKmh ?? DEFAULT_SPEED_LIMIT_KMH,
      isDefaultLimit: limitKmh === null,
      times: speeding.times,
      minutes: speeding.ms / MINUTE_MS,
    },
    alarms: facts.alarms,
    reportedUntil: latestMs ? toInstant(Math.min(latestMs, facts.returnedMs ?? latestMs)) : null,
    // A silence that still lasts is told by `reportedUntil`.
    gaps: gaps
      .filter(({ fromMs }) => fromMs < latestMs)
      .map(({ fromMs, toMs }) => ({
        from: toInstant(fromMs),
        to: toInstant(Math.min(toMs, latestMs)),
      })),
  };
}
