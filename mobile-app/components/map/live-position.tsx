import { OFFLINE_AFTER_MS } from "@vanwarden/contract";
import { AppText, Column, Panel, SPACING, useColors } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { withUnit } from "@/i18n/formats";
import { describeAge, describeMoment, joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useVehicleStatus } from "@/screens/hooks/use-vehicle-status";
import { isDriving, positionOf } from "../status/vehicle-view";
import { DirectionsButton } from "./directions-button";
import { MapPanel } from "./map-panel";

export function LivePosition({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const { t, formats } = copy;
  const pinColors = useColors().pins;
  const { state, staleness, now } = useVehicleStatus(vehicle);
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
          <DirectionsButton to={position} />
        </Panel>
      )}
    </Column>
  );
}
