import type { Trip } from "@vanwarden/contract";
import { useMemo, useState } from "react";
import {
  DetailRow,
  Notice,
  nearestIndex,
  PageScroll,
  Panel,
  Row,
  SIZE,
  useColors,
  ValueTile,
} from "@/design-system";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { ChartPanel } from "../common/chart-panel";
import { MapPanel } from "../map/map-panel";
import { type Lookup, toSpeedChart, withLookup } from "./speed-chart";
import { missingPlace, tripDurationMs } from "./trip-view";

export function TripDetail({ trip, lookup }: { trip: Trip; lookup?: Lookup }) {
  const copy = useCopy();
  const { t, formats } = copy;
  const pinColors = useColors().pins;
  const points = useMemo(() => withLookup(trip.points, lookup), [trip.points, lookup]);
  const { symbol, fromMetric } = formats.conversions.kmh;
  const hasTrack = trip.points.length > 0;
  const speeds = useMemo(() => toSpeedChart(points), [points]);

  // A time, not an index: the points of a trip under way are thinned anew as it grows.
  const [draggedTo, setDraggedTo] = useState<number>();
  const index = draggedTo
    ? nearestIndex(speeds, draggedTo)
    : points.findIndex(({ t }) => t === lookup?.at);
  const chosen = points[index];
  const readout =
    chosen && joinParts(formats.exactTime(chosen.t), withUnit(formats.kmh(chosen.kmh)));

  // The moving marker is always there, because a native map must keep the same children.
  const pins = [
    {
      id: "chosen",
      spot: chosen ?? points[0],
      label: readout ?? t("trips.start"),
      color: chosen ? pinColors.stale : pinColors.armed,
    },
    { id: "start", spot: points[0], label: t("trips.start"), color: pinColors.armed },
    { id: "end", spot: points.at(-1), label: t("trips.end"), color: pinColors.vehicle },
  ].flatMap(({ spot, ...pin }) => (spot ? { ...pin, lat: spot.lat, lon: spot.lon } : []));

  return (
    <PageScroll>
      {trip.inProgress && (
        <Notice tone="safe" icon="navigation-variant" title={t("trips.inProgress")} />
      )}
      {trip.carried && (
        <Notice
          tone="quiet"
          icon="ferry"
          title={t("trips.carried")}
          detail={t("trips.carriedDetail")}
        />
      )}
      {trip.positionsErased && (
        <Notice
          tone="quiet"
          icon="map-marker-off"
          title={t("erased.positions")}
          detail={t(hasTrack ? "erased.partOfTrack" : "erased.track")}
        />
      )}
      {hasTrack && (
        <>
          <MapPanel height={SIZE.map} pins={pins} track={{ points, color: pinColors.armed }} />
          <ChartPanel
            label={t("trips.speed", { symbol })}
            readout={readout}
            height={SIZE.smallChart}
            tone="safe"
            points={speeds}
            fromX={Date.parse(trip.startAt)}
            toX={Date.parse(trip.endAt)}
            describeX={formats.time}
            convertY={fromMetric}
            describeY={formats.number}
            chosen={chosen ? index : null}
            onChoose={(next) => setDraggedTo(speeds[next]?.x)}
          />
        </>
      )}
      <Row stretch>
        <ValueTile label={t("trips.distance")} {...formats.km(trip.distanceKm)} />
        <ValueTile label={t("common.duration")} {...formats.duration(tripDurationMs(trip))} />
      </Row>
      <Row stretch>
        <ValueTile label={t("trips.average")} {...formats.kmh(trip.avgKmh)} />
        <ValueTile label={t("trips.top")} {...formats.kmh(trip.maxKmh)} />
      </Row>
      <Panel>
        <DetailRow
          label={t("trips.start")}
          value={trip.startPlace ? formats.address(trip.startPlace) : missingPlace(copy, trip)}
        />
        <DetailRow
          label={t("trips.end")}
          value={trip.endPlace ? formats.address(trip.endPlace) : missingPlace(copy, trip)}
        />
      </Panel>
    </PageScroll>
  );
}
