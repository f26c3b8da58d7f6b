import { useNavigation } from "@react-navigation/native";
import { toInstant } from "@vanwarden/contract";
import { useCopy } from "@/composition/use-copy";
import { usePastPosition } from "@/composition/use-history";
import { ActionButton, FactLine, Panel, SIZE, useInks, Words } from "@/design-system";
import { inline } from "@/i18n/formats";
import { describeMoment, dotted } from "@/i18n/phrases";
import { positionOf } from "../fleet/vehicle-view";
import { MapPanel } from "../map/map-panel";
import { NotLoaded } from "../shell/not-loaded";

export function PastPosition({ vehicleId, at }: { vehicleId: string; at: number }) {
  const copy = useCopy();
  const { t, formats, language } = copy;
  const navigation = useNavigation();
  const { pins } = useInks();
  const { data, error } = usePastPosition(vehicleId, at);
  if (!data) return <NotLoaded error={error} />;

  const { status, tripId, fixAt } = data;
  const position = positionOf(data);
  const place = data.place?.[language] ?? (position ? formats.coordinates(position) : "");
  return (
    <>
      <Panel>
        <Words as="mono" muted>
          {dotted(formats.day(at), formats.zonedTime(at))}
        </Words>
        <Words role="status" as="figure">
          {t(`lookup.${status}`, { place, speed: inline(formats.kmh(data.kmh)) })}
        </Words>
        {status === "unknown" && <Words muted>{t("lookup.unknownDetail")}</Words>}
        {status === "driving" && <FactLine label={t("events.place")} value={place} />}
        {fixAt !== null && (
          <FactLine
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
