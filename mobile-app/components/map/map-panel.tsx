import { type ComponentType, createContext, useContext, useRef } from "react";
import { EmptyState, Panel, useScheme } from "@/design-system";
import type { ChosenFrame, MapFrame, MapScene } from "@/domain/ports/map-scene";
import { useCopy } from "@/i18n/use-copy";

/** What draws the maps. Null in a build that can't. */
export const MapViewContext = createContext<ComponentType<MapScene> | null>(null);

type Props = Omit<MapScene, "label" | "scheme" | "still" | "chosenFrame"> & {
  height?: number;
  /** Without corners of its own, for the middle of another panel. */
  square?: boolean;
  chosenFrame?: ChosenFrame;
};

/** With a `height` it lies still in a scrolling page. Without, it fills the screen and can be moved. */
export function MapPanel({ height, square, ...scene }: Props) {
  const { t, formats } = useCopy();
  const MapView = useContext(MapViewContext);
  const scheme = useScheme();
  const ownFrame = useRef<MapFrame>(null);
  const [pin, ...others] = scene.pins;

  return (
    <Panel
      flush
      stale={!pin}
      style={[height ? { minHeight: height } : { flex: 1 }, square && { borderRadius: 0 }]}
    >
      {!pin && (
        <EmptyState
          icon="map-marker-off"
          title={t("map.unavailable")}
          detail={t("map.unavailableDetail")}
        />
      )}
      {pin && !MapView && (
        <EmptyState
          icon="map-marker"
          title={others.length > 0 ? t("map.label") : formats.coordinates(pin)}
          detail={t("map.noMaps")}
        />
      )}
      {pin && MapView && (
        <MapView
          label={t("map.label")}
          scheme={scheme}
          still={height !== undefined}
          chosenFrame={ownFrame}
          {...scene}
        />
      )}
    </Panel>
  );
}
