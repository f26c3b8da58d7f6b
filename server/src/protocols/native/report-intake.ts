import type { Report, ServerFrame } from "@vanwarden/contract";
import type { UnitSession } from "../../units/unit-port";
import type { Observation } from "../../watch/observation";

/** The number of the last stored report, and the latest time that any has claimed. */
export type Cursor = { seq: number; atMs: number };

export const FIRST_CURSOR: Cursor = { seq: 0, atMs: 0 };

export type ArrivedReport = { report: Report; arrivedMs: number };

function toObservation({ report, arrivedMs }: ArrivedReport): Observation {
  const { at, backlog = false, fix, state, events } = report;
  return {
    claimedMs: at ? Date.parse(at) : null,
    arrivedMs,
    isBacklog: backlog,
    fix,
    state,
    events,
  };
}

/** The cursor after this report, or null when it is a repeat. */
function advance(cursor: Cursor, seq: number, { claimedMs }: Observation): Cursor | null {
  return seq > cursor.seq ? { seq, atMs: Math.max(cursor.atMs, claimedMs ?? 0) } : null;
}

/** Stores the reports that are no repeats. Gives the frames that answer them all, and the new cursor. */
export async function storeReports(session: UnitSession, from: Cursor, arrived: ArrivedReport[]) {
  let cursor = from;
  const fresh = arrived.flatMap((each) => {
    const observation = toObservation(each);
    const next = advance(cursor, each.report.seq, observation);
    cursor = next ?? cursor;
    return next ? { observation, cursor } : [];
  });
  const outcomes = await session.store(fresh);
  if (outcomes.includes("superseded")) return { answers: [], cursor };

  const refused = fresh.filter((_, n) => outcomes[n] !== "stored").map((each) => each.cursor.seq);
  const stored = arrived.map(({ report }) => report.seq).filter((seq) => !refused.includes(seq));
  const answers = refused.map(
    (seq): ServerFrame => ({ type: "refused", seq, reason: "The report can't be stored." }),
  );
  if (stored.length > 0) answers.push({ type: "ack", seq: Math.max(...stored) });
  return { answers, cursor };
}
