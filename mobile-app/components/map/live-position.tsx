import { type Coordinates, OFFLINE_AFTER_MS } from "@vanwarden/contract";
import { AppText, Column, Panel, SPACING, useColors } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { isDriving, positionOf, type VehicleStatus } from "@/domain/vehicle-status";
import { withUnit } from "@/i18n/formats";
import { describeAge, describeMoment, joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { DirectionsButton } from "./directions-button";
import { MapPanel } from "./map-panel";

type Props = { vehicle: KnownVehicle; status: VehicleStatus; onDirections(to: Coordinates): void };

export function LivePosition({ vehicle, status, onDirections }: Props) {
  const copy = useCopy();
  const { t, formats } = copy;
  const pinColors = useColors().pins;
  const { state, staleness, now } = status;
  const position = state && positionOf(state);
  // A unit can be online for hours without a fix.
  const stale = staleness !== null || now - Date.parse(state?.fixAt ?? "") > OFFLINE_AFTER_MS;
  const color = pinColors[state?.alarm ? "alarm" : stale ? "stale" : "vehicle"];
  const pins = position
    ? [{ id: vehicle.id, label: vehicle.name, color, accuracyM: state.accuracyM ?? 0, ...position }]
    : [];
  const driving = state !== null && !stale && isDriving(state, now);

  return (
    <Column grow style={{ paddingBottom: SPACING.md }}>
      <MapPanel pins={pins} follow={position ?? undefined} />
      {position && state.fixAt !== null && (
        <Panel stale={stale}>
          <Column gap="xs">
            <AppText variant="title">
              {t("map.from", { time: describeMoment(copy, state.fixAt, now) })}
            </AppText>
            <AppText variant="mono" muted>
              {joinParts(
                describeAge(copy, state.fixAt, now),
                t("map.accuracy", { metres: withUnit(formats.metres(state.accuracyM)) }),
                driving && withUnit(formats.kmh(state.kmh)),
              )}
            </AppText>
            <AppText variant="mono" muted selectable>
              {formats.coordinates(position)}
            </AppText>
          </Column>
          <DirectionsButton onPress={() => onDirections(position)} />
        </Panel>
      )}
    </Column>
  );
}
