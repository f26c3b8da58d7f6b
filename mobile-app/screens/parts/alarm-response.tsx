import { useNavigation } from "@react-navigation/native";
import type { VehicleEvent } from "@vanwarden/contract";
import { AlarmTimeline } from "@/components/alarms/alarm-timeline";
import { describeClosing, silencingCommand } from "@/components/alarms/alarm-view";
import { PresentPosition } from "@/components/alarms/present-position";
import type { CommandSender } from "@/components/commands/command-sender";
import { describeTaker } from "@/components/status/headlines";
import { MODE_LOOKS } from "@/components/status/vehicle-view";
import { useConnection } from "@/composition/connection";
import { useAlarm, useAlarmChanges } from "@/composition/use-alarm";
import { ActionButton, GroupHeading, Notice, Row, TitledPanel } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { failureCodeOf } from "@/domain/request-error";
import { positionOf } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";
import { useDirections } from "../hooks/use-directions";
import { useVehicleStatus } from "../hooks/use-vehicle-status";
import { CallButton } from "./call-button";
import { PartNotLoaded } from "./not-loaded";

type Props = { alarmId: string; vehicle: KnownVehicle };

/** The taker's name takes the button's place, so that no other button moves under the finger. */
function Taker({ alarmId, vehicle }: Props) {
  const copy = useCopy();
  const take = useAction(useAlarmChanges(alarmId).take);
  const isLive = useConnection() === "live";
  const taker = describeTaker(copy, vehicle);
  return taker ? (
    <Notice tone="quiet" icon="account-check" title={taker} />
  ) : (
    <ActionButton icon="account-check" label={copy.t("alarms.take")} disabled={!isLive} {...take} />
  );
}

/** What can be done about an alarm. It goes by the vehicle, so it waits for no request. */
export function AlarmActions({ alarmId, vehicle, sender }: Props & { sender: CommandSender }) {
  const copy = useCopy();
  const { t } = copy;
  const navigation = useNavigation();
  const status = useVehicleStatus(vehicle);
  const isLive = useConnection() === "live";
  const { data: alarm } = useAlarm(vehicle.id, alarmId);
  const isOpen = vehicle.openAlarm?.id === alarmId;
  const silence = silencingCommand(status);

  return (
    <>
      {isOpen && <Taker alarmId={alarmId} vehicle={vehicle} />}
      {!isOpen && alarm?.closedAt && (
        <Notice
          tone="quiet"
          icon="check-circle"
          title={t("alarms.closed")}
          detail={describeClosing(copy, alarm, status.now)}
        />
      )}
      {silence && (
        <Row stretch>
          <ActionButton
            {...sender.buttonFor("disarm")}
            shape="tile"
            icon={MODE_LOOKS.disarmed.icon}
            tone="plain"
          />
          <ActionButton
            {...sender.buttonFor(silence, { force: true })}
            shape="tile"
            icon="volume-off"
            tone="plain"
            label={t("alarms.silence")}
          />
        </Row>
      )}
      {(isOpen || vehicle.state?.alarm) && (
        <Row stretch>
          <CallButton vehicle={vehicle} shape="tile" />
          {isOpen && (
            <ActionButton
              shape="tile"
              icon="check"
              tone="plain"
              label={t("alarms.close")}
              disabled={!isLive}
              onPress={() => navigation.navigate("CloseAlarm", { vehicleId: vehicle.id, alarmId })}
            />
          )}
        </Row>
      )}
    </>
  );
}

export function AlarmCourse({ alarmId, vehicle, event }: Props & { event: VehicleEvent }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const status = useVehicleStatus(vehicle);
  const openDirections = useDirections();
  const { data: alarm, error } = useAlarm(vehicle.id, alarmId);
  const openEvents = () =>
    navigation.navigate("Vehicle", { vehicleId: vehicle.id, screen: "Events" }, { pop: true });
  // A guest may see an alarm being closed that was before their time.
  if (error && failureCodeOf(error) === "not_found") return null;

  return (
    <>
      {vehicle.openAlarm?.id === alarmId && (
        <PresentPosition
          vehicle={vehicle}
          status={status}
          eventPosition={positionOf(event)}
          onDirections={openDirections}
        />
      )}
      {alarm ? (
        <AlarmTimeline alarm={alarm} now={status.now} onEvents={openEvents} />
      ) : (
        <TitledPanel title={t("alarms.timeline")}>
          <PartNotLoaded error={error} />
        </TitledPanel>
      )}
      <GroupHeading title={t("alarms.whereThen")} />
    </>
  );
}
