import type { Clock } from "../platform/context";
import { type Database, only } from "../platform/database/database";
import { type Listening, type Outage, RECONNECT_MS } from "../watch/silence";

const LONGEST_GAP_MS = 5000;

/** `deafSinceMs`: this process has not listened since then or, if null, has only just started. */
type Beat = { now: number; deafSinceMs?: number | null };

/** Notes that a server is listening now, and returns the latest outage. */
export function recordBeat(db: Database, { now, deafSinceMs }: Beat): Promise<Outage | null> {
  return db.transaction(async (tx) => {
    const stored = only(
      await tx.query<{ beatMs: number | null; outage: Outage | null }>(
        `SELECT beat_ms AS "beatMs", outage FROM service_pulse FOR UPDATE`,
      ),
    );
    let { outage } = stored;
    const fromMs = deafSinceMs === null ? stored.beatMs : deafSinceMs;
    // A process that starts beside one that is listening has missed nothing.
    if (typeof fromMs === "number" && Math.abs(now - fromMs) > LONGEST_GAP_MS) {
      // One that follows before the units could return is the same outage.
      const earlierMs = outage && fromMs - outage.toMs < RECONNECT_MS ? outage.fromMs : fromMs;
      outage = { fromMs: Math.min(earlierMs, fromMs), toMs: now };
    }
    outage &&= { fromMs: Math.min(outage.fromMs, now), toMs: Math.min(outage.toMs, now) };
    await tx.query("UPDATE service_pulse SET beat_ms = $1, outage = $2", [now, outage]);
    return outage;
  });
}

export type Pulse = ReturnType<typeof createPulse>;

/**
 * Knows when this process could not listen: it was frozen, had no database, or its clock jumped.
 * Each shows as a gap between beats on the system's clock, on which their timer runs.
 */
export function createPulse(clock: Clock, record: (beat: Beat) => Promise<Outage | null>) {
  let last: (Listening & { systemMs: number }) | null = null;
  const isRegular = () => last !== null && Math.abs(Date.now() - last.systemMs) <= LONGEST_GAP_MS;

  return {
    isRegular,

    async beat(): Promise<Listening> {
      const [now, systemMs] = [clock.now(), Date.now()];
      const outage = await record(isRegular() ? { now } : { now, deafSinceMs: last?.now ?? null });
      last = { now, outage, systemMs };
      return { now, outage };
    },

    listening(): Listening {
      const now = clock.now();
      if (!last) return { now, outage: null };
      return { now, outage: isRegular() ? last.outage : { fromMs: last.now, toMs: now } };
    },
  };
}
