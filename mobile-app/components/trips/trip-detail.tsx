import { MINUTE_MS, type Trip } from "@vanwarden/contract";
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
import { tripDurationMs } from "./trip-view";

export function TripDetail({ trip, at }: { trip: Trip; at?: string }) {
  const { t, formats, language } = useCopy();
  const pinColors = useColors().pins;
  const { points } = trip;
  const speeds = useMemo(
    () => points.map(({ t, kmh }) => ({ x: Date.parse(t), y: kmh, low: 0, high: kmh })),
    [points],
  );
  // A time, not an index: the points of a trip under way are thinned anew as it grows.
  const [chosenAt, setChosenAt] = useState(at ? Date.parse(at) : undefined);
  const index = chosenAt ? nearestIndex(speeds, chosenAt) : null;
  const chosen = index === null ? undefined : points[index];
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
      <MapPanel height={SIZE.map} pins={pins} track={{ points, color: pinColors.armed }} />
      <ChartPanel
        label={t("trips.speed")}
        readout={readout}
        height={SIZE.smallChart}
        tone="safe"
        points={speeds}
        fromX={Date.parse(trip.startAt)}
        toX={Date.parse(trip.endAt)}
        maxGap={Math.max(15 * MINUTE_MS, tripDurationMs(trip) / 50)}
        describeX={formats.time}
        describeY={formats.number}
        chosen={index}
        onChoose={(next) => setChosenAt(speeds[next]?.x)}
      />
      <Row stretch>
        <ValueTile label={t("trips.distance")} {...formats.km(trip.distanceKm)} />
        <ValueTile label={t("trips.duration")} {...formats.duration(tripDurationMs(trip))} />
      </Row>
      <Row stretch>
        <ValueTile label={t("trips.average")} {...formats.kmh(trip.avgKmh)} />
        <ValueTile label={t("trips.top")} {...formats.kmh(trip.maxKmh)} />
      </Row>
      <Panel>
        <DetailRow
          label={t("trips.start")}
          value={trip.startPlace?.[language] ?? t("trips.unknownPlace")}
        />
        <DetailRow
          label={t("trips.end")}
          value={trip.endPlace?.[language] ?? t("trips.unknownPlace")}
        />
      </Panel>
    </PageScroll>
  );
}
