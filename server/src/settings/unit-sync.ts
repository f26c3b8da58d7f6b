import { isDeepStrictEqual } from "node:util";
import { type Settings, toInstant, type UnitSettings } from "@vanwarden/contract";

// More than can be under way to a unit at once. One that is offline is only ever sent the last.
const UNANSWERED_KEPT = 20;

/** What was asked of a unit, and what it has confirmed. */
export type UnitSync = Pick<Settings, "version" | "status" | "confirmed" | "requestedAt"> & {
  requested: UnitSettings;
  /** Oldest first. A unit may take one version and refuse the next. */
  unanswered: { version: number; values: UnitSettings }[];
};

export type SettingsAnswer = { version: number; ok: boolean };

export function withNewVersion(
  { confirmed, unanswered }: Pick<UnitSync, "confirmed" | "unanswered">,
  request: UnitSync["unanswered"][number],
  now: number,
): UnitSync {
  return {
    requested: request.values,
    version: request.version,
    status: "pending",
    requestedAt: toInstant(now),
    confirmed,
    unanswered: [...unanswered, request].slice(-UNANSWERED_KEPT),
  };
}

/** What a request for these values comes to, or null when it takes a new version. */
export function withSameVersion(
  sync: UnitSync,
  values: UnitSettings,
  now: number,
): UnitSync | null {
  const { status, requested, confirmed, unanswered } = sync;
  if (isDeepStrictEqual(values, requested)) {
    if (status === "failed") return null;
    return status === "pending" ? { ...sync, requestedAt: toInstant(now) } : sync;
  }
  // Going back after a refusal. If an answer is missing, the unit may hold something else by now.
  const isHeld = unanswered.length === 0 && isDeepStrictEqual(values, confirmed);
  return isHeld ? { ...sync, requested: values, status: "synced" } : null;
}

/** An answer that nobody waits for gives `sync` itself. */
export function withAnswer(sync: UnitSync, { version, ok }: SettingsAnswer): UnitSync {
  const request = sync.unanswered.find((each) => each.version === version);
  if (!request) return sync;
  const answered = {
    ...sync,
    confirmed: ok ? request.values : sync.confirmed,
    unanswered: sync.unanswered.filter((each) => (ok ? each.version > version : each !== request)),
  };
  if (version !== sync.version) return answered;
  return { ...answered, status: ok ? "synced" : "failed", requestedAt: null };
}
