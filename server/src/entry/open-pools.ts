import type { Context } from "../platform/context";
import { openDatabase, PLANNED_ONCE } from "../platform/database/database";
import type { StepContext } from "../state/step-unit";
import type { Workers } from "./worker/start-worker";

export type Pools = ReturnType<typeof openPools>;

/** Each kind of work has its own connections, so a rush of one kind can't delay a disarm or an alarm. */
export function openPools(
  { databaseUrl, clock, log }: Omit<Context, "db"> & { databaseUrl: string },
  workers: Workers,
) {
  const withPool = (size: number, settings?: string[]): StepContext => ({
    db: openDatabase(databaseUrl, size, settings),
    clock,
    log,
    findPlace: (point) => workers.reports.run("findPlace", point),
  });
  return {
    phones: withPool(4),
    feed: withPool(1, PLANNED_ONCE),
    attempts: withPool(2),
    units: withPool(3),
    jobs: withPool(2),
  };
}
