import type { RouteAnswer } from "@vanwarden/contract";
import { ActionButton, AppText, DetailRow, Panel, SIZE, useColors } from "@/design-system";
import { positionOf } from "@/domain/vehicle-status";
import { withUnit } from "@/i18n/formats";
import { describeMoment, joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { MapPanel } from "../map/map-panel";

type Props = {
  at: number;
  found: RouteAnswer<"readPastPosition">;
  onOpenTrip(tripId: string): void;
};

export function PastPosition({ at, found, onOpenTrip }: Props) {
  const copy = useCopy();
  const { t, formats, language } = copy;
  const { pins } = useColors();

  const { status, tripId, fixAt } = found;
  const position = positionOf(found);
  const place = found.place?.[language] ?? (position ? formats.coordinates(position) : "");
  return (
    <>
      <Panel>
        <AppText variant="mono" muted>
          {joinParts(formats.day(at), formats.zonedTime(at))}
        </AppText>
        <AppText role="status" variant="figure">
          {t(`lookup.${status}`, { place, speed: withUnit(formats.kmh(found.kmh)) })}
        </AppText>
        {status === "unknown" && <AppText muted>{t("lookup.unknownDetail")}</AppText>}
        {status === "driving" && <DetailRow label={t("events.place")} value={place} />}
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
        <MapPanel
          height={SIZE.smallMap}
          pins={[{ id: "then", label: place, color: pins.vehicle, ...position }]}
        />
      )}
    </>
  );
}
