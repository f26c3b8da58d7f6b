import { useNavigation } from "@react-navigation/native";
import { toInstant } from "@vanwarden/contract";
import { usePastPosition } from "@/composition/use-history";
import { ActionButton, AppText, DetailRow, Panel, SIZE, useColors } from "@/design-system";
import { withUnit } from "@/i18n/formats";
import { describeMoment, joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { NotLoaded } from "@/screens/parts/not-loaded";
import { MapPanel } from "../map/map-panel";
import { positionOf } from "../status/vehicle-view";

export function PastPosition({ vehicleId, at }: { vehicleId: string; at: number }) {
  const copy = useCopy();
  const { t, formats, language } = copy;
  const navigation = useNavigation();
  const { pins } = useColors();
  const { data, error } = usePastPosition(vehicleId, at);
  if (!data) return <NotLoaded error={error} />;

  const { status, tripId, fixAt } = data;
  const position = positionOf(data);
  const place = data.place?.[language] ?? (position ? formats.coordinates(position) : "");
  return (
    <>
      <Panel>
        <AppText variant="mono" muted>
          {joinParts(formats.day(at), formats.zonedTime(at))}
        </AppText>
        <AppText role="status" variant="figure">
          {t(`lookup.${status}`, { place, speed: withUnit(formats.kmh(data.kmh)) })}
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
            onPress={() =>
              navigation.navigate("TripDetail", { vehicleId, tripId, at: toInstant(at) })
            }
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
