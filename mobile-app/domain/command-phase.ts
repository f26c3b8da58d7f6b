import type { Command } from "@vanwarden/contract";

export type CommandPhase = "waiting" | "pending" | "done" | "failed" | "timeout";

/** A command times out at its expiry even when the server can't be heard. */
export function phaseOf(
  { status, queued, dispatchedAt, expiresAt }: Command,
  now: number,
): CommandPhase {
  if (status !== "pending" && status !== "delivered") return status;
  if (now >= Date.parse(expiresAt)) return "timeout";
  return queued && !dispatchedAt ? "waiting" : "pending";
}

export function isUnderWay(phase: CommandPhase | null): boolean {
  return phase === "waiting" || phase === "pending";
}
