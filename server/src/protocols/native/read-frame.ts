import {
  type Report,
  type ServerFrame,
  type UnitFrame,
  unitFrameSchema,
} from "@vanwarden/contract";
import { describeIssues } from "../../platform/http/refusal";

/** A report stays text here: the worker thread checks it. */
type UncheckedReport = { type: "report"; seq: number; text: string; weight: number };

export type InboundFrame =
  Exclude<UnitFrame, Report> | UncheckedReport | Extract<ServerFrame, { type: "refused" }>;

/** The frame, or the refusal to answer it with. */
export function readFrame(text: string): InboundFrame {
  let sent: { type?: unknown; seq?: unknown; events?: unknown } | null;
  try {
    sent = JSON.parse(text);
  } catch {
    return { type: "refused", seq: null, reason: "The frame is not JSON." };
  }

  const seq = typeof sent?.seq === "number" ? sent.seq : null;
  if (sent?.type === "report" && seq !== null) {
    return {
      type: "report",
      seq,
      text,
      weight: 1 + (Array.isArray(sent.events) ? sent.events.length : 0),
    };
  }
  const { data: frame, error } = unitFrameSchema.safeParse(sent);
  if (error) return { type: "refused", seq, reason: describeIssues(error).message };
  return frame as Exclude<UnitFrame, Report>;
}
