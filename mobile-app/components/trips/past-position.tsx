import type { Coordinates, RouteAnswer } from "@vanwarden/contract";
import {
  ActionButton,
  AppText,
  DetailRow,
  LinkRow,
  Panel,
  SIZE,
  useAnnouncement,
  useColors,
} from "@/design-system";
import { positionOf } from "@/domain/vehicle-status";
import { describeMoment, joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { DirectionsButton } from "../map/directions-button";
import { MapPanel } from "../map/map-panel";
import { describePastPosition } from "./trip-view";

type Props = {
  at: number;
  found: RouteAnswer<"readPastPosition">;
  onOpenTrip(tripId: string): void;
  onOpenRental(rentalId: string): void;
  onDirections(to: Coordinates): void;
};

export function PastPosition({ at, found, onOpenTrip, onOpenRental, onDirections }: Props) {
  const copy = useCopy();
  const { t, formats } = copy;
  const { pins } = useColors();

  const { status, tripId, fixAt, rental } = found;
  const position = positionOf(found);
  const { headline, detail, place, speedRange } = describePastPosition(copy, found);
  useAnnouncement(headline, { atFirst: true });
  return (
    <>
      <Panel>
        <AppText variant="mono" muted>
          {joinParts(formats.day(at), formats.zonedTime(at))}
        </AppText>
        <AppText role="status" aria-live="polite" variant="figure">
          {headline}
        </AppText>
        {detail !== null && <AppText muted>{detail}</AppText>}
        {rental && (
          <LinkRow
            icon="key-variant"
            label={`${t("rentals.rental")} ${rental.reference}`}
            onPress={() => onOpenRental(rental.id)}
          />
        )}
        {speedRange !== null && <DetailRow label={t("lookup.minute")} value={speedRange} />}
        {status === "driving" && found.place && (
          <DetailRow label={t("events.place")} value={place} />
        )}
        {position && (
          <DetailRow label={t("lookup.coordinates")} value={formats.coordinates(position)} />
        )}
        {fixAt !== null && (
          <DetailRow
            label={t("lookup.nearestFix")}
            value={
              status === "driving" ? formats.exactTime(fixAt) : describeMoment(copy, fixAt, at)
            }
          />
        )}
        {tripId !== null && (
          <ActionButton
            tone="quiet"
            icon="road-variant"
            label={t("lookup.showTrip")}
            onPress={() => onOpenTrip(tripId)}
          />
        )}
      </Panel>
      {position && (
        <>
          <MapPanel
            height={SIZE.smallMap}
            pins={[{ id: "then", label: place, color: pins.vehicle, ...position }]}
          />
          <DirectionsButton tone="plain" onPress={() => onDirections(position)} />
        </>
      )}
    </>
  );
}
