import type { Report, ServerFrame } from "@vanwarden/contract";
import type { UnitSession } from "../../units/unit-port";
import { type Cursor, countOn } from "./report-numbers";

export type ArrivedReport = { report: Report; arrivedMs: number };

/** Turns one connection's reports into observations, stores those that are no repeats, and answers. */
export class ReportIntake {
  private hasStored = false;

  constructor(
    private readonly session: UnitSession,
    private cursor: Cursor,
    private readonly onCounterRestart: () => void,
  ) {}

  async store(arrived: ArrivedReport[]): Promise<ServerFrame[]> {
    const fresh = arrived.flatMap((each) => this.observe(each) ?? []);
    const outcomes = await this.session.store(fresh);
    if (outcomes.includes("superseded")) return [];

    const refused = fresh
      .filter((_, n) => outcomes[n] !== "stored")
      .map(({ cursor }) => cursor.seq);
    // An acknowledgement covers the lower numbers, so each rising run needs one.
    const acknowledged = arrived
      .map(({ report }) => report.seq)
      .filter((seq) => !refused.includes(seq))
      .filter((seq, n, all) => seq > (all[n + 1] ?? -1));
    return [
      ...refused.map(
        (seq) => ({ type: "refused", seq, reason: "The report can't be stored." }) as const,
      ),
      ...acknowledged.map((seq) => ({ type: "ack", seq }) as const),
    ];
  }

  private observe({ report, arrivedMs }: ArrivedReport) {
    const { seq, at, backlog = false, fix, state, events } = report;
    const claimedMs = at ? Date.parse(at) : null;
    const observation = { claimedMs, arrivedMs, isBacklog: backlog, fix, state, events };
    const cursor = countOn(this.cursor, seq, observation, !this.hasStored);
    if (!cursor) return null;

    if (seq < this.cursor.seq) this.onCounterRestart();
    this.cursor = cursor;
    this.hasStored = true;
    return { cursor, observation };
  }
}
