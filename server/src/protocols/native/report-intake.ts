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
    const fresh = arrived.map((each) => this.observe(each)).filter((each) => each !== null);
    const outcomes = await this.session.store(fresh);
    if (outcomes.includes("superseded")) return [];

    const answers: Extract<ServerFrame, { seq: unknown }>[] = [];
    for (const [n, { cursor }] of fresh.entries()) {
      if (outcomes[n] !== "stored")
        answers.push({ type: "refused", seq: cursor.seq, reason: "The report can't be stored." });
    }
    for (const { report } of arrived) {
      if (answers.some(({ seq }) => seq === report.seq)) continue;
      // An acknowledgement covers the lower numbers, so each rising run needs one.
      const last = answers.at(-1);
      if (last?.type === "ack" && last.seq < report.seq) last.seq = report.seq;
      else answers.push({ type: "ack", seq: report.seq });
    }
    return answers;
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
