import type { TripFilter } from "@vanwarden/contract";
import { useState } from "react";
import type { TripFilterEntries } from "@/components/trips/trip-filters";
import { toTimeRange } from "@/domain/days";
import { parseAmount } from "@/domain/typed-amount";

const NOTHING_ENTERED: TripFilterEntries = { days: null, minKm: "", overKmh: "" };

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
    isValid: [entries.minKm, entries.overKmh].every((text) => parseAmount(text) !== null),
    isSet: Object.values(filter).some((value) => value !== undefined),
    enter: (change: Partial<TripFilterEntries>) =>
      setEntries((before) => ({ ...before, ...change })),
    clear: () => setEntries(NOTHING_ENTERED),
  };
}
