import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { MapViewContext } from "@/components/map/map-panel";
import { useAdapters } from "@/composition/adapters";
import type { MapScene } from "@/domain/ports/map-scene";

/** A map that Android has put aside comes back with its first circle and line, so it is made anew. */
function FocusedMap(scene: MapScene<ReactNode>) {
  const { MapView } = useAdapters();
  return useIsFocused() && MapView && <MapView {...scene} />;
}

export function MapProvider({ children }: { children: ReactNode }) {
  const { MapView } = useAdapters();
  return <MapViewContext value={MapView && FocusedMap}>{children}</MapViewContext>;
}
