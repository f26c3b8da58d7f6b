import { findSpanProblem, PERMISSION_TO_GRANT, type SpanProblem } from "@vanwarden/contract";
import { requirePermission } from "../access/check-access";
import type { Call } from "../access/handlers";
import { holdAccess } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { Refusal } from "../platform/http/refusal";
import { createInvitation } from "./create-invitation";

const SPAN_PROBLEMS: Record<SpanProblem, [field: string, problem: string]> = {
  starts_too_early: ["from", "must be less than a week ago, or the code would have expired"],
  ends_before_start: ["until", "must lie after from"],
  ends_in_past: ["until", "must lie in the future"],
};

export async function invite(
  context: Context,
  { userId, body, idempotencyKey }: Call<"createGrant">,
) {
  const { role, vehicleId: id, from, until, note } = body;
  const needs = PERMISSION_TO_GRANT[role];
  const vehicle = id
    ? await requirePermission(context, userId, { resource: "vehicles", id }, needs)
    : null;

  const now = context.clock.now();
  const fromMs = from ? Date.parse(from) : now;
  const wantedMs = until ? Date.parse(until) : Infinity;
  const problem = findSpanProblem(fromMs, wantedMs, now);
  if (problem) {
    const [field, text] = SPAN_PROBLEMS[problem];
    throw new Refusal("invalid", `${field}: ${text}`, { fields: { [field]: text } });
  }
  const untilMs = Math.min(wantedMs, vehicle?.until ? Date.parse(vehicle.until) : Infinity);
  if (untilMs <= fromMs) throw new Refusal("forbidden", "Your own access ends before that start.");

  return context.db.transaction(async (tx) => {
    if (vehicle) await holdAccess(tx, vehicle);
    return createInvitation(
      tx,
      {
        role,
        ownerId: vehicle?.ownerId ?? userId,
        vehicleId: vehicle?.id ?? null,
        invitedBy: userId,
        fromMs,
        untilMs: Number.isFinite(untilMs) ? untilMs : null,
        note,
        idempotencyKey,
      },
      now,
    );
  });
}
