import { useMemo, useState } from "react";
import { type FleetEntry, toEntry } from "@/components/fleet/fleet-view";
import { useConnection } from "@/composition/connection";
import { useNow } from "@/composition/use-clock";
import { useFleetSelector } from "@/composition/use-fleet";
import type { Fleet, KnownVehicle } from "@/domain/fleet";

/** An update changes a few vehicles of thousands, so only those are judged again. */
function entriesAt(liveAt: number | undefined) {
  const judged = new WeakMap<KnownVehicle, FleetEntry>();
  return ({ vehicles, heardAt }: Fleet) =>
    Object.values(vehicles).map((vehicle) => {
      const known = judged.get(vehicle);
      if (known) return known;
      const entry = toEntry(vehicle, liveAt ?? heardAt);
      judged.set(vehicle, entry);
      return entry;
    });
}

/** The fleet as of the last moment that this phone was in touch: its own silence is not the units'. */
export function useFleetEntries() {
  const now = useNow();
  const isLive = useConnection() === "live";
  const [liveAt, setLiveAt] = useState<number>();
  if (isLive && liveAt !== now) setLiveAt(now);
  return useFleetSelector(useMemo(() => entriesAt(liveAt), [liveAt]));
}
