import { useNavigation } from "@react-navigation/native";
import { eventTitle, type VehicleEvent } from "@vanwarden/contract";
import { useCopy } from "@/composition/use-copy";
import {
  ActionButton,
  Column,
  FactLine,
  Panel,
  Roundel,
  Row,
  Scroller,
  SIZE,
  useInks,
  Words,
} from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { dotted } from "@/i18n/phrases";
import { positionOf } from "../fleet/vehicle-view";
import { DirectionsButton } from "../map/directions-button";
import { MapPanel } from "../map/map-panel";
import { nameOfZoneId } from "../zones/zone-view";
import { EventSnapshot } from "./event-snapshot";
import { eventLook, eventSource } from "./event-view";

export function EventDetail({ event, vehicle }: { event: VehicleEvent; vehicle: KnownVehicle }) {
  const copy = useCopy();
  const { t, formats, language } = copy;
  const navigation = useNavigation();
  const { pins, tones } = useInks();
  const look = eventLook(event);
  const title = eventTitle(event.code, language);
  const zone = nameOfZoneId(copy, event.snapshot.zones, event.zoneId);
  const position = positionOf(event);

  return (
    <Scroller>
      <Panel>
        <Row>
          <Roundel {...look} size={SIZE.button} />
          <Column gap="hair" grow>
            <Words role="heading" as="title">
              {title}
            </Words>
            <Words as="mono" muted>
              {dotted(formats.day(event.occurredAt), formats.exactTime(event.occurredAt))}
            </Words>
          </Column>
        </Row>
        {/* A tapped push lands here, not on the Dashboard. */}
        {event.category === "gas" && vehicle.state?.gasAlarm && (
          <Words as="strong" color={tones.alarm.ink}>
            {t("status.gasAdvice")}
          </Words>
        )}
        {zone ? <FactLine label={t("events.zone")} value={zone} /> : null}
        <FactLine label={t("events.source")} value={t(`events.sources.${eventSource(event)}`)} />
        {event.place && <FactLine label={t("events.place")} value={event.place[language]} />}
      </Panel>
      <ActionButton
        icon="shield-home"
        tone={vehicle.state?.alarm ? "strong" : "plain"}
        label={t("events.toDashboard")}
        onPress={() =>
          navigation.navigate(
            "Vehicle",
            { vehicleId: vehicle.id, screen: "Dashboard" },
            { pop: true },
          )
        }
      />
      <MapPanel
        height={SIZE.smallMap}
        pins={
          position
            ? [
                {
                  id: event.id,
                  label: title,
                  color: look.tone === "alarm" ? pins.alarm : pins.vehicle,
                  ...position,
                },
              ]
            : []
        }
      />
      {position && <DirectionsButton to={position} tone="plain" />}
      <EventSnapshot snapshot={event.snapshot} fittings={vehicle} />
    </Scroller>
  );
}
