import type { Reading, ReportedEvent } from "@vanwarden/contract";
import type { WatchMemory } from "./watch-state";

type Part = {
  faults: number[];
  /** Events that only a working part gives. */
  proofs: number[];
  /** A change that only a working part shows. */
  recovers(before: Reading, after: Reading): boolean;
};

const PARTS: Record<string, Part> = {
  valveClosing: {
    faults: [630],
    proofs: [621, 622],
    recovers: (before, after) => before.gasValveOpen === true && after.gasValveOpen === false,
  },
  valveOpening: {
    faults: [631],
    proofs: [620],
    recovers: (before, after) => before.gasValveOpen === false && after.gasValveOpen === true,
  },
  gasSensor: {
    faults: [632, 633, 634],
    proofs: [611, 635],
    recovers: (before, after) => before.gasPpm === null && after.gasPpm !== null,
  },
  heater: {
    faults: [520, 521, 522, 523, 524, 525, 526, 527, 528, 529, 530],
    proofs: [501, 505, 506],
    recovers: (before, after) => !before.heaterOn && after.heaterOn,
  },
};

type Evidence = { events: ReportedEvent[]; before: Reading | null; after: Reading | null };

/** Keeps the latest word on each part. It goes by time, so that backlog can't bring a fault back. */
export function followFaults(memory: WatchMemory, evidence: Evidence, atMs: number): void {
  const { events, before, after } = evidence;
  if (events.length === 0 && before === after) return;

  for (const [name, { faults, proofs, recovers }] of Object.entries(PARTS)) {
    const fault = events.findLast(({ code }) => faults.includes(code))?.code;
    const works =
      events.some(({ code }) => proofs.includes(code)) ||
      (before && after && recovers(before, after));
    if ((fault || works) && atMs >= (memory.parts?.[name]?.atMs ?? 0))
      memory.parts = { ...memory.parts, [name]: { atMs, fault } };
  }
}

export function openFaults({ parts = {} }: WatchMemory): number[] | undefined {
  const codes = Object.values(parts).flatMap(({ fault }) => fault ?? []);
  return codes.length > 0 ? codes : undefined;
}
