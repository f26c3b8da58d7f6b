import { type ServerFrame, type UnitFrame, unitFrameSchema } from "@vanwarden/contract";
import { z } from "zod";
import { describeIssues } from "../../platform/http/refusal";

// This runs for every report, on the thread that serves all sockets.
const frameSchema = z.compile(unitFrameSchema);

export type InboundFrame = UnitFrame | Extract<ServerFrame, { type: "refused" }>;

/** The frame, or the refusal to answer it with. */
export function readFrame(text: string): InboundFrame {
  let sent: { seq?: unknown; state?: unknown; events?: { length?: number } } | null;
  try {
    sent = JSON.parse(text);
  } catch {
    return { type: "refused", seq: null, reason: "The frame is not JSON." };
  }

  const seq = typeof sent?.seq === "number" ? sent.seq : null;
  const { data: frame, error } = frameSchema.safeParse(sent);
  if (error) return { type: "refused", seq, reason: describeIssues(error).message };
  if (frame.type !== "report" || frame.fix || frame.state || frame.events?.length) return frame;

  // A report with only a time is a sign of life, unless it meant to say more.
  if (frame.at && !sent?.state && !sent?.events?.length) return frame;
  return { type: "refused", seq, reason: "The report has no usable fix, state or event." };
}
