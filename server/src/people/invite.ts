import { findSpanProblem, PERMISSION_TO_GRANT, type SpanProblem } from "@vanwarden/contract";
import { requirePermission } from "../access/check-access";
import type { Call } from "../access/handlers";
import { holdAccess } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { invalidField, Refusal } from "../platform/http/refusal";
import { createInvitation } from "./create-invitation";

const SPAN_PROBLEMS: Record<SpanProblem, string> = {
  ends_before_start: "must lie after from",
  ends_in_past: "must lie in the future",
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
  if (problem) throw invalidField("until", SPAN_PROBLEMS[problem]);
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
