import { useCallback, useState } from "react";
import { toEntries } from "@/components/fleet/fleet-view";
import { useConnection } from "@/composition/connection";
import { useNow } from "@/composition/use-clock";
import { useFleetSelector } from "@/composition/use-fleet";

/** The fleet as of the last moment that this phone was in touch: its own silence is not the units'. */
export function useFleetEntries() {
  const now = useNow();
  const isLive = useConnection() === "live";
  const [liveAt, setLiveAt] = useState<number>();
  if (isLive && liveAt !== now) setLiveAt(now);
  return useFleetSelector(
    useCallback(({ vehicles, heardAt }) => toEntries(vehicles, liveAt ?? heardAt), [liveAt]),
  );
}
