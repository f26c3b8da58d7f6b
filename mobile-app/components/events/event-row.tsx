import { useNavigation } from "@react-navigation/native";
import { eventTitle, type VehicleEvent } from "@vanwarden/contract";
import { memo } from "react";
import { useCopy } from "@/composition/use-copy";
import { Column, GAP, Panel, Roundel, Row, Words } from "@/design-system";
import { dotted } from "@/i18n/phrases";
import { nameOfZoneId } from "../zones/zone-view";
import { eventLook } from "./event-view";

export const EventRow = memo(function EventRow({ event }: { event: VehicleEvent }) {
  const copy = useCopy();
  const { t, formats, language } = copy;
  const navigation = useNavigation();
  const detail = dotted(
    event.commandId && t("events.byApp"),
    nameOfZoneId(copy, event.snapshot.zones, event.zoneId),
    event.place?.[language] ?? (event.lat === null && t("map.unavailable")),
  );

  return (
    <Panel
      style={{ padding: GAP.near + GAP.hair }}
      onPress={() =>
        navigation.navigate("EventDetail", { vehicleId: event.vehicleId, eventId: event.id })
      }
    >
      <Row>
        <Roundel {...eventLook(event)} />
        <Column gap="hair" grow>
          <Row gap="tight" style={{ alignItems: "baseline" }}>
            <Words as="strong" grow>
              {eventTitle(event.code, language)}
            </Words>
            <Words as="mono" muted>
              {formats.time(event.occurredAt)}
            </Words>
          </Row>
          <Words as="small" muted numberOfLines={2}>
            {detail}
          </Words>
        </Column>
      </Row>
    </Panel>
  );
});
