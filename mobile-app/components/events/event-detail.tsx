import {
  type Coordinates,
  describeDetail,
  eventTitle,
  MINUTE_MS,
  type VehicleEvent,
} from "@vanwarden/contract";
import type { ReactNode } from "react";
import {
  ActionButton,
  AppText,
  Column,
  DetailRow,
  IconBadge,
  Notice,
  PageScroll,
  Panel,
  Row,
  SIZE,
  useColors,
} from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { isInAlarm, positionOf } from "@/domain/vehicle-status";
import { describeMoment, joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { DirectionsButton } from "../map/directions-button";
import { MapPanel } from "../map/map-panel";
import { nameOfZoneId } from "../zones/zone-view";
import { EventSnapshot } from "./event-snapshot";
import { eventLook } from "./event-view";

type Props = {
  event: VehicleEvent;
  vehicle: KnownVehicle;
  valve: ReactNode;
  /** For an event that belongs to an alarm. */
  alarm?: { actions: ReactNode; course: ReactNode };
  onDashboard(): void;
  onDirections(to: Coordinates): void;
};

export function EventDetail({ event, vehicle, valve, alarm, onDashboard, onDirections }: Props) {
  const copy = useCopy();
  const { t, formats, language } = copy;
  const { pins, tones } = useColors();
  const look = eventLook(event);
  const title = eventTitle(event.code, language);
  const detail = describeDetail(event, language, formats.system);
  const until = event.detail?.until;
  const zone = nameOfZoneId(copy, event.snapshot.zones, event.zoneId);
  const position = positionOf(event);
  const { fixAt } = event.snapshot;
  const occurredMs = Date.parse(event.occurredAt);

  return (
    <PageScroll>
      <Panel>
        <Row>
          <IconBadge {...look} size={SIZE.button} />
          <Column gap="xs" grow>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText variant="mono" muted>
              {joinParts(formats.day(event.occurredAt), formats.exactTime(event.occurredAt))}
            </AppText>
          </Column>
        </Row>
        {/* A tapped push lands here, not on the Dashboard. */}
        {event.category === "gas" && vehicle.state?.gasAlarm && (
          <AppText variant="strong" color={tones.alarm.accent}>
            {t("status.gasAdvice")}
          </AppText>
        )}
        {valve}
        {detail ? <AppText variant="strong">{detail}</AppText> : null}
        {until ? (
          <DetailRow label={t("temporaryMode.until")} value={formats.dayAndTime(until)} />
        ) : null}
        {zone ? <DetailRow label={t("events.zone")} value={zone} /> : null}
        {event.source && (
          <DetailRow label={t("events.source")} value={t(`events.sources.${event.source}`)} />
        )}
        {event.by && <DetailRow label={t("events.person")} value={event.by.displayName} />}
        {event.place && (
          <DetailRow label={t("events.place")} value={formats.address(event.place)} />
        )}
      </Panel>
      {alarm?.actions}
      <ActionButton
        icon="shield-home"
        tone={isInAlarm(vehicle) && !alarm ? "strong" : "plain"}
        label={t("events.toDashboard")}
        onPress={onDashboard}
      />
      {alarm?.course}
      {event.snapshot.positionErased ? (
        <Notice
          tone="quiet"
          icon="map-marker-off"
          title={t("erased.position")}
          detail={t("erased.moment")}
        />
      ) : (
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
      )}
      {position && fixAt && Date.parse(fixAt) < occurredMs && (
        <AppText muted centered>
          {t("map.from", {
            time:
              occurredMs - Date.parse(fixAt) < MINUTE_MS
                ? formats.exactTime(fixAt)
                : describeMoment(copy, fixAt, occurredMs),
          })}
        </AppText>
      )}
      {position && <DirectionsButton tone="plain" onPress={() => onDirections(position)} />}
      {!event.snapshot.positionOnly && (
        <EventSnapshot snapshot={event.snapshot} vehicle={vehicle} />
      )}
    </PageScroll>
  );
}
