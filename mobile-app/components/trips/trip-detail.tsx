import { MINUTE_MS, type Trip } from "@vanwarden/contract";
import { useMemo, useState } from "react";
import { useCopy } from "@/composition/use-copy";
import {
  FactLine,
  FigureTile,
  Notice,
  nearestIndex,
  Panel,
  Row,
  Scroller,
  SIZE,
  useInks,
} from "@/design-system";
import { inline } from "@/i18n/formats";
import { dotted } from "@/i18n/phrases";
import { MapPanel } from "../map/map-panel";
import { ChartPanel } from "../shell/chart-panel";
import { tripDurationMs } from "./trip-view";

export function TripDetail({ trip, at }: { trip: Trip; at?: string }) {
  const { t, formats, language } = useCopy();
  const inks = useInks().pins;
  const { points } = trip;
  const speeds = useMemo(
    () => points.map(({ t, kmh }) => ({ x: Date.parse(t), y: kmh, low: 0, high: kmh })),
    [points],
  );
  // A time, not an index: the points of a trip under way are thinned anew as it grows.
  const [chosenAt, setChosenAt] = useState(at ? Date.parse(at) : undefined);
  const index = chosenAt ? nearestIndex(speeds, chosenAt) : null;
  const chosen = index === null ? undefined : points[index];
  const readout = chosen && dotted(formats.exactTime(chosen.t), inline(formats.kmh(chosen.kmh)));

  // The moving marker is always there, because a native map must keep the same children.
  const pins = [
    {
      id: "chosen",
      spot: chosen ?? points[0],
      label: readout ?? t("trips.start"),
      color: chosen ? inks.stale : inks.armed,
    },
    { id: "start", spot: points[0], label: t("trips.start"), color: inks.armed },
    { id: "end", spot: points.at(-1), label: t("trips.end"), color: inks.vehicle },
  ].flatMap(({ spot, ...pin }) => (spot ? { ...pin, lat: spot.lat, lon: spot.lon } : []));

  return (
    <Scroller>
      {trip.inProgress && (
        <Notice tone="safe" icon="navigation-variant" title={t("trips.inProgress")} />
      )}
      <MapPanel height={SIZE.map} pins={pins} track={{ points, color: inks.armed }} />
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
        <FigureTile label={t("trips.distance")} {...formats.km(trip.distanceKm)} />
        <FigureTile label={t("trips.duration")} {...formats.duration(tripDurationMs(trip))} />
      </Row>
      <Row stretch>
        <FigureTile label={t("trips.average")} {...formats.kmh(trip.avgKmh)} />
        <FigureTile label={t("trips.top")} {...formats.kmh(trip.maxKmh)} />
      </Row>
      <Panel>
        <FactLine
          label={t("trips.start")}
          value={trip.startPlace?.[language] ?? t("trips.unknownPlace")}
        />
        <FactLine
          label={t("trips.end")}
          value={trip.endPlace?.[language] ?? t("trips.unknownPlace")}
        />
      </Panel>
    </Scroller>
  );
}
