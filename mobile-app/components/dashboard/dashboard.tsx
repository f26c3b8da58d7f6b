import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { ScrollView } from "react-native";
import { useRefresh } from "@/composition/use-refresh";
import { PageScroll, Panel } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useCommandSender } from "@/screens/hooks/use-command-sender";
import { useVehicleStatus } from "@/screens/hooks/use-vehicle-status";
import { AlertDeliveryNotice } from "@/screens/parts/alert-delivery-notice";
import { CommandNotice } from "../commands/command-notice";
import { securityHeadline } from "../status/headlines";
import { SensorTiles } from "../status/sensor-tiles";
import { StatusBand } from "../status/status-band";
import { EquipmentButtons } from "./equipment-buttons";
import { ModeButtons } from "./mode-buttons";
import { ModeGuide } from "./mode-guide";
import { MotorHomePlan } from "./motor-home-plan";
import { PanicButton } from "./panic-button";

export function Dashboard({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const navigation = useNavigation();
  const pull = useRefresh();
  const sender = useCommandSender(vehicle);
  const status = useVehicleStatus(vehicle);
  const { id: vehicleId, state, hasOutsideTemp } = vehicle;
  const stale = status.staleness !== null;

  const scrollView = useRef<ScrollView>(null);
  const alarm = state?.alarmCause?.eventId ?? state?.alarm;
  // On a small phone the status may have been scrolled away.
  useEffect(() => {
    if (alarm && !state?.panic) scrollView.current?.scrollTo({ y: 0 });
  }, [alarm, state?.panic]);

  function openAlarm() {
    const eventId = state?.alarmCause?.eventId;
    if (eventId) navigation.navigate("EventDetail", { vehicleId, eventId });
    else navigation.navigate("Vehicle", { vehicleId, screen: "Events" });
  }

  return (
    <>
      <PageScroll ref={scrollView} pull={pull}>
        <Panel flush>
          <StatusBand
            {...securityHeadline(copy, status)}
            onPress={state?.alarm ? openAlarm : undefined}
          />
          <MotorHomePlan
            zones={state?.zones ?? []}
            stale={stale}
            onPress={() => navigation.navigate("Zones", { vehicleId })}
          />
        </Panel>
        <AlertDeliveryNotice onlyTrouble />
        <SensorTiles
          reading={state}
          hasOutsideTemp={hasOutsideTemp}
          stale={stale}
          onOpen={(measure) => navigation.navigate("Trend", { vehicleId, measure })}
        />
        <ModeButtons status={status} sender={sender} />
        <EquipmentButtons vehicle={vehicle} status={status} disabled={sender.blocked} />
        <PanicButton isOn={state?.panic ?? false} sender={sender} />
        <ModeGuide />
      </PageScroll>
      <CommandNotice vehicle={vehicle} />
    </>
  );
}
