import { useEffect } from "react";
import { useAdapters } from "@/composition/adapters";
import { useConnection } from "@/composition/connection";
import { useClockValue } from "@/composition/use-clock";
import { useChangeFleet, useFleetSelector } from "@/composition/use-fleet";
import { accessRanOut, nextAccessEnd } from "@/domain/access";
import type { Fleet } from "@/domain/fleet";

const selectNextEnd = ({ vehicles }: Fleet) => nextAccessEnd(vehicles);

/** Ends access at its time when the server can't say so. Only the server knows of a grant that follows. */
export function AccessExpiry() {
  const { backend } = useAdapters();
  const changeFleet = useChangeFleet();
  const isLive = useConnection() === "live";
  const endMs = useFleetSelector(selectNextEnd) ?? Infinity;
  const passedEnd = useClockValue((now) => (now >= endMs ? endMs : null));
  useEffect(() => {
    if (passedEnd !== null && !isLive) changeFleet(accessRanOut(backend.now()));
  }, [passedEnd, isLive, changeFleet, backend]);
  return null;
}
