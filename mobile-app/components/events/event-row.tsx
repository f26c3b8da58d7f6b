import { describeDetail, eventTitle, type VehicleEvent } from "@vanwarden/contract";
import { memo } from "react";
import { AppText, Column, IconBadge, Panel, Row, SPACING } from "@/design-system";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { nameOfZoneId } from "../zones/zone-view";
import { eventAuthor, eventLook } from "./event-view";

type Props = { event: VehicleEvent; vehicleName?: string; onOpen(eventId: string): void };

export const EventRow = memo(function EventRow({ event, vehicleName, onOpen }: Props) {
  const copy = useCopy();
  const { t, formats, language } = copy;
  const detail = joinParts(
    eventAuthor(copy, event),
    describeDetail(event, language, formats.system),
    nameOfZoneId(copy, event.snapshot.zones, event.zoneId),
    event.place
      ? formats.address(event.place)
      : event.lat === null &&
          t(event.snapshot.positionErased ? "erased.position" : "map.unavailable"),
  );

  return (
    <Panel style={{ padding: SPACING.md + SPACING.xs }} onPress={() => onOpen(event.id)}>
      <Row>
        <IconBadge {...eventLook(event)} />
        <Column gap="xs" grow>
          <Row gap="sm" style={{ alignItems: "baseline" }}>
            <AppText variant="strong" grow>
              {eventTitle(event.code, language)}
            </AppText>
            <AppText variant="mono" muted>
              {formats.time(event.occurredAt)}
            </AppText>
          </Row>
          <AppText variant="small" muted numberOfLines={2}>
            {vehicleName ? (
              <AppText variant="control">
                {vehicleName}
                {detail && " · "}
              </AppText>
            ) : null}
            {detail}
          </AppText>
        </Column>
      </Row>
    </Panel>
  );
});
