import type { Coordinates } from "@vanwarden/contract";
import { type ReactNode, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { AppText, Column, Row, SPACING } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { frameOf, type Size } from "@/domain/map-frame";
import type { ChosenFrame, MapCamera, MapFrame, MapMarker } from "@/domain/ports/map-scene";
import { positionOf } from "@/domain/vehicle-status";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { MapPanel } from "../map/map-panel";
import { type Cluster, closerFrame, clustersIn, MAX_CLUSTERS } from "./clusters";
import { ClusterMarker, MarkerDot, VehicleMarker } from "./map-markers";
import { MARKER_KINDS, type MarkerKind, markerKind, nameMarkerKind } from "./marker-view";

type Props = {
  vehicles: KnownVehicle[];
  now: number;
  phoneIsLive: boolean;
  chosenFrame: ChosenFrame;
  onOpen(id: string): void;
  /** For vehicles that stand too close together to be told apart. */
  onList(ids: string[]): void;
};

type Spot = Coordinates & { id: string; name: string; kind: MarkerKind };

export function FleetMap({ vehicles, now, phoneIsLive, chosenFrame, onOpen, onList }: Props) {
  const copy = useCopy();
  const { t } = copy;
  const camera = useRef<MapCamera>(null);
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [movedTo, setMovedTo] = useState<MapFrame>();

  const spots = vehicles.flatMap((vehicle): Spot | [] => {
    const { id, name, state } = vehicle;
    const position = state && positionOf(state);
    return position ? { id, name, kind: markerKind(vehicle, now, phoneIsLive), ...position } : [];
  });
  if (spots.length > 0) chosenFrame.current ??= frameOf({ pins: spots });
  const frame = movedTo ?? chosenFrame.current;

  function spread(cluster: Cluster<Spot>) {
    const closer = frame && closerFrame(cluster, frame, size);
    if (closer) camera.current?.moveTo(closer);
    else onList(cluster.members.map(({ id }) => id));
  }

  function toMarker(cluster: Cluster<Spot>): MapMarker<ReactNode> {
    const { lat, lon, members } = cluster;
    const { id, name, kind } = members.reduce((a, b) => (a.id < b.id ? a : b));
    const alarms = members.filter((member) => member.kind === "alarm").length;
    const marker = { id, lat, lon, urgent: alarms > 0 };
    if (members.length === 1)
      return {
        ...marker,
        label: joinParts(name, nameMarkerKind(copy, kind, phoneIsLive)),
        view: <VehicleMarker name={name} kind={kind} />,
        onPress: () => onOpen(id),
      };
    return {
      ...marker,
      label: joinParts(
        t("map.cluster", { n: members.length }),
        marker.urgent && t("map.clusterAlarms", { n: alarms }),
      ),
      view: <ClusterMarker count={members.length} alarms={alarms} />,
      onPress: () => spread(cluster),
    };
  }

  return (
    <Column grow style={{ paddingBottom: SPACING.md }}>
      <Column
        grow
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width * layout.height > 0 && setSize(layout)
        }
      >
        <MapPanel
          pins={[]}
          markers={{
            shown: frame ? clustersIn(spots, frame, size).map(toMarker) : [],
            max: Math.min(spots.length, MAX_CLUSTERS),
          }}
          chosenFrame={chosenFrame}
          camera={camera}
          onMove={setMovedTo}
        />
      </Column>
      <Row wrap style={{ rowGap: SPACING.xs }}>
        {MARKER_KINDS.filter((kind) => spots.some((spot) => spot.kind === kind)).map((kind) => (
          <Row key={kind} gap="sm">
            <MarkerDot kind={kind} />
            <AppText variant="small">{nameMarkerKind(copy, kind, phoneIsLive)}</AppText>
          </Row>
        ))}
        {spots.length < vehicles.length && (
          <AppText variant="small" muted>
            {t("fleet.unplaced", { n: vehicles.length - spots.length })}
          </AppText>
        )}
      </Row>
    </Column>
  );
}
