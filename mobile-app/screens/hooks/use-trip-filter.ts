import type { TripFilter } from "@vanwarden/contract";
import { useState } from "react";
import { type DayRange, toTimeRange } from "@/domain/days";
import { parseAmount } from "@/domain/typed-amount";

type Entries = { days: DayRange | null; minKm: string; overKmh: string };

const NOTHING_ENTERED: Entries = { days: null, minKm: "", overKmh: "" };

export type TripFilterState = ReturnType<typeof useTripFilter>;

export function useTripFilter() {
  const [entries, setEntries] = useState(NOTHING_ENTERED);
  const filter: TripFilter = {
    ...toTimeRange(entries.days),
    minKm: parseAmount(entries.minKm) ?? undefined,
    overKmh: parseAmount(entries.overKmh) ?? undefined,
  };
  return {
    entries,
    filter,
    isSet: Object.values(filter).some((value) => value !== undefined),
    enter: (change: Partial<Entries>) => setEntries((before) => ({ ...before, ...change })),
    clear: () => setEntries(NOTHING_ENTERED),
  };
}
