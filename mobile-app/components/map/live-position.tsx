import { OFFLINE_AFTER_MS } from "@vanwarden/contract";
import { useCopy } from "@/composition/use-copy";
import { Column, GAP, Panel, useInks, Words } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { inline } from "@/i18n/formats";
import { describeAge, describeMoment, dotted } from "@/i18n/phrases";
import { useSighting } from "../dashboard/use-sighting";
import { isDriving, positionOf } from "../fleet/vehicle-view";
import { DirectionsButton } from "./directions-button";
import { MapPanel } from "./map-panel";

export function LivePosition({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const { t, formats } = copy;
  const inks = useInks().pins;
  const { state, doubt, now } = useSighting(vehicle);
  const position = state && positionOf(state);
  // A unit can be online for hours without a fix.
  const stale = doubt !== null || now - Date.parse(state?.fixAt ?? "") > OFFLINE_AFTER_MS;
  const color = inks[state?.alarm ? "alarm" : stale ? "stale" : "vehicle"];
  const pins = position
    ? [{ id: vehicle.id, label: vehicle.name, color, accuracyM: state.accuracyM ?? 0, ...position }]
    : [];
  const driving = state !== null && !stale && isDriving(state, now);

  return (
    <Column grow style={{ paddingBottom: GAP.near }}>
      <MapPanel pins={pins} follow={position ?? undefined} />
      {position && state.fixAt !== null && (
        <Panel stale={stale}>
          <Column gap="hair">
            <Words as="title">
              {t("map.from", { time: describeMoment(copy, state.fixAt, now) })}
            </Words>
            <Words as="mono" muted>
              {dotted(
                describeAge(copy, state.fixAt, now),
                t("map.accuracy", { metres: inline(formats.metres(state.accuracyM)) }),
                driving && inline(formats.kmh(state.kmh)),
              )}
            </Words>
            <Words as="mono" muted selectable>
              {formats.coordinates(position)}
            </Words>
          </Column>
          <DirectionsButton to={position} />
        </Panel>
      )}
    </Column>
  );
}
