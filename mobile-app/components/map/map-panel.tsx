import { type ComponentType, createContext, type ReactNode, useContext, useRef } from "react";
import { EmptyState, Panel, useScheme } from "@/design-system";
import type { ChosenFrame, MapFrame, MapScene } from "@/domain/ports/map-scene";
import { useCopy } from "@/i18n/use-copy";

/** What draws the maps. Null in a build that can't. */
export const MapViewContext = createContext<ComponentType<MapScene<ReactNode>> | null>(null);

type Props = Omit<MapScene<ReactNode>, "label" | "scheme" | "still" | "chosenFrame"> & {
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
  const isEmpty = !pin && !scene.markers?.max;

  return (
    <Panel
      flush
      stale={isEmpty}
      style={[height ? { minHeight: height } : { flex: 1 }, square && { borderRadius: 0 }]}
    >
      {isEmpty && (
        <EmptyState
          icon="map-marker-off"
          title={t("map.unavailable")}
          detail={t("map.unavailableDetail")}
        />
      )}
      {!isEmpty && !MapView && (
        <EmptyState
          icon="map-marker"
          title={pin && others.length === 0 ? formats.coordinates(pin) : t("map.label")}
          detail={t("map.noMaps")}
        />
      )}
      {!isEmpty && MapView && (
        <MapView
          // A track that appears or goes is framed afresh.
          key={String(!scene.track)}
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
