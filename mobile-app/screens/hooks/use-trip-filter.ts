import type { TripFilter } from "@vanwarden/contract";
import { useState } from "react";
import type { TripFilterEntries } from "@/components/trips/trip-filters";
import { toTimeRange } from "@/domain/days";
import { parseAmount } from "@/domain/typed-amount";
import { useCopy } from "@/i18n/use-copy";

const NOTHING_ENTERED: TripFilterEntries = { days: null, minKm: "", overKmh: "" };

export function useTripFilter() {
  const { system } = useCopy().formats;
  const [entries, setEntries] = useState(NOTHING_ENTERED);
  const filter: TripFilter = {
    ...toTimeRange(entries.days),
    minKm: parseAmount(entries.minKm, system) ?? undefined,
    overKmh: parseAmount(entries.overKmh, system) ?? undefined,
  };
  const hasAmount = (filter.minKm ?? filter.overKmh) !== undefined;
  return {
    entries,
    filter: hasAmount ? { ...filter, distanceIn: system.distanceIn } : filter,
    isValid: [entries.minKm, entries.overKmh].every((text) => parseAmount(text, system) !== null),
    isSet: Object.values(filter).some((value) => value !== undefined),
    enter: (change: Partial<TripFilterEntries>) =>
      setEntries((before) => ({ ...before, ...change })),
    clear: () => setEntries(NOTHING_ENTERED),
  };
}
