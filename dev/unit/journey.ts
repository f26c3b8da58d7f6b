import type { ReportedFix } from "@vanwarden/contract";
import type { Clock } from "../../server/src/platform/context";
import type { DriveStep } from "./drive";

/** Where the vehicle is by now. */
export type Journey = () => { fix: ReportedFix | undefined; hasArrived: boolean };

export function beginJourney(steps: DriveStep[], clock: Clock): Journey {
  const startedAt = clock.now();
  return () => {
    const step = steps.findLast(({ afterMs }) => afterMs <= clock.now() - startedAt);
    return { fix: step?.fix, hasArrived: step === steps.at(-1) };
  };
}
