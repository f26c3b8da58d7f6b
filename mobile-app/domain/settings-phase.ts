import { MINUTE_MS, type Settings } from "@vanwarden/contract";

const CONFIRM_WITHIN_MS = MINUTE_MS;

export type SettingsPhase =
  "confirmed" | "refused" | "applying" | "unitOffline" | "phoneOffline" | "unconfirmed";

type Contact = { isLive: boolean; unitIsOffline: boolean };

/** How far the saved values have got on their way to the unit. */
export function settingsPhaseOf(
  { status, requestedAt }: Pick<Settings, "status" | "requestedAt">,
  { isLive, unitIsOffline }: Contact,
  now: number,
): SettingsPhase {
  if (status !== "pending") return status === "synced" ? "confirmed" : "refused";
  if (!isLive) return "phoneOffline";
  if (unitIsOffline) return "unitOffline";
  // In both directions: a request dated while the server's clock was ahead must not spin for hours.
  const isOverdue = requestedAt && Math.abs(now - Date.parse(requestedAt)) >= CONFIRM_WITHIN_MS;
  return isOverdue ? "unconfirmed" : "applying";
}
