import {
  type Report,
  type ServerFrame,
  type UnitFrame,
  unitFrameSchema,
} from "@vanwarden/contract";
import { describeIssues } from "../http/refusal";

export type RefusedFrame = Extract<ServerFrame, { type: "refused" }>;

type LooseFrame = { seq?: unknown; state?: unknown; events?: { length?: number } } | null;

/** A report with only a time is a sign of life, unless it meant to say more. */
function isEmpty(report: Report, sent: LooseFrame): boolean {
  if (report.fix || report.state || report.events?.length) return false;
  return !report.at || Boolean(sent?.state) || Boolean(sent?.events?.length);
}

/** The frame, or the refusal to answer it with. */
export function readFrame(text: string): UnitFrame | RefusedFrame {
  let sent: LooseFrame;
  try {
    sent = JSON.parse(text);
  } catch {
    return { type: "refused", seq: null, reason: "The frame is not JSON." };
  }

  const { data: frame, error } = unitFrameSchema.safeParse(sent);
  if (frame && !(frame.type === "report" && isEmpty(frame, sent))) return frame;
  return {
    type: "refused",
    seq: typeof sent?.seq === "number" ? sent.seq : null,
    reason: error ? describeIssues(error).message : "The report has no usable fix, state or event.",
  };
}
