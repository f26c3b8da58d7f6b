import { useNavigation } from "@react-navigation/native";
import { AlarmTimeline } from "@/components/alarms/alarm-timeline";
import { describeClosing, silencingCommand } from "@/components/alarms/alarm-view";
import { PresentPosition } from "@/components/alarms/present-position";
import type { CommandSender } from "@/components/commands/command-sender";
import { describeTaker } from "@/components/status/headlines";
import { useConnection } from "@/composition/connection";
import { useAlarm, useAlarmChanges } from "@/composition/use-alarm";
import { ActionButton, GroupHeading, Notice } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { failureCodeOf } from "@/domain/request-error";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";
import { useDirections } from "../hooks/use-directions";
import { useVehicleStatus } from "../hooks/use-vehicle-status";
import { CallButton } from "./call-button";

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
      {(isOpen || vehicle.state?.alarm) && <CallButton vehicle={vehicle} />}
      {silence && (
        <ActionButton
          {...sender.buttonFor(silence, { force: true })}
          icon="volume-off"
          tone="plain"
          label={t("alarms.silence")}
        />
      )}
      {isOpen && (
        <ActionButton
          icon="check"
          tone="plain"
          label={t("alarms.close")}
          disabled={!isLive}
          onPress={() => navigation.navigate("CloseAlarm", { vehicleId: vehicle.id, alarmId })}
        />
      )}
    </>
  );
}

export function AlarmCourse({ alarmId, vehicle }: Props) {
  const copy = useCopy();
  const { t } = copy;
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
        <PresentPosition vehicle={vehicle} status={status} onDirections={openDirections} />
      )}
      {alarm ? (
        <AlarmTimeline alarm={alarm} now={status.now} onEvents={openEvents} />
      ) : (
        <Notice
          tone="quiet"
          icon={error ? "cloud-off-outline" : "busy"}
          title={t("alarms.timeline")}
          detail={error ? describeFailure(copy, error) : t("common.loading")}
        />
      )}
      <GroupHeading title={t("alarms.whereThen")} />
    </>
  );
}
