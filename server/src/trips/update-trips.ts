import type { Context } from "../context";
import { only, type Queryable } from "../database/database";
import { fileFixes, type NewSpan } from "./fix-inbox";
import { advanceRework, beginRework, type Rework } from "./rework";
import { readCheckpointsBefore, readPagesAfter, writeCheckpoints } from "./track-store";
import { writeTrips } from "./write-trips";

// Small steps, so that an alarm never waits long for the event loop.
const VEHICLES_PER_STEP = 25;
const FIXES_PER_STEP = 2500;

async function reworkSpans(tx: Queryable, spans: NewSpan[]): Promise<Rework[]> {
  const starts = spans.map(({ vehicleId, fromMs }) => ({ vehicleId, atMs: fromMs }));
  const checkpoints = await readCheckpointsBefore(tx, starts);
  const reworks = spans.map((span) => beginRework(span, checkpoints.get(span.vehicleId)));

  for (let open = reworks; open.length > 0; open = open.filter(({ done }) => !done)) {
    const reached = open.map(({ span, reachedMs }) => ({
      vehicleId: span.vehicleId,
      atMs: reachedMs,
    }));
    const pages = await readPagesAfter(tx, reached, Math.ceil(FIXES_PER_STEP / open.length));
    const written = open.flatMap((rework) => advanceRework(rework, only(pages.splice(0, 1))));
    await writeCheckpoints(tx, written);
  }
  return reworks;
}

/** Brings trips up to date with the inbox, on one process at a time. True when more is waiting. */
export function updateTrips({ db, findPlace }: Context): Promise<boolean> {
  return db.transaction(async (tx) => {
    const { ours } = only(
      await tx.query<{ ours: boolean }>(
        "SELECT pg_try_advisory_xact_lock(hashtext('trips'), 0) AS ours",
      ),
    );
    if (!ours) return false;

    const { spans, more } = await fileFixes(tx);
    while (spans.length > 0) {
      await writeTrips(tx, findPlace, await reworkSpans(tx, spans.splice(0, VEHICLES_PER_STEP)));
    }
    return more;
  });
}
