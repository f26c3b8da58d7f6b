import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { ScrollView } from "react-native";
import { useCopy } from "@/composition/use-copy";
import { useRefresh } from "@/composition/use-refresh";
import { Panel, Scroller } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { AlertReachNotice } from "../account/alert-reach-notice";
import { CommandStrip } from "../commands/command-strip";
import { useCommander } from "../commands/use-commander";
import { StatusBand } from "../shell/status-band";
import { EquipmentButtons } from "./equipment-buttons";
import { ModeButtons } from "./mode-buttons";
import { ModeGuide } from "./mode-guide";
import { MotorHomePlan } from "./motor-home-plan";
import { PanicButton } from "./panic-button";
import { SensorTiles } from "./sensor-tiles";
import { securityStatus } from "./status-view";
import { useSighting } from "./use-sighting";

export function Dashboard({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const navigation = useNavigation();
  const pull = useRefresh();
  const commander = useCommander(vehicle);
  const sighting = useSighting(vehicle);
  const { id: vehicleId, state, hasOutsideTemp } = vehicle;
  const stale = sighting.doubt !== null;

  const scroller = useRef<ScrollView>(null);
  const alarm = state?.alarmCause?.eventId ?? state?.alarm;
  // On a small phone the status may have been scrolled away.
  useEffect(() => {
    if (alarm && !state?.panic) scroller.current?.scrollTo({ y: 0 });
  }, [alarm, state?.panic]);

  function openAlarm() {
    const eventId = state?.alarmCause?.eventId;
    if (eventId) navigation.navigate("EventDetail", { vehicleId, eventId });
    else navigation.navigate("Vehicle", { vehicleId, screen: "Events" });
  }

  return (
    <>
      <Scroller ref={scroller} pull={pull}>
        <Panel flush>
          <StatusBand
            {...securityStatus(copy, sighting)}
            onPress={state?.alarm ? openAlarm : undefined}
          />
          <MotorHomePlan
            zones={state?.zones ?? []}
            stale={stale}
            onPress={() => navigation.navigate("Zones", { vehicleId })}
          />
        </Panel>
        <AlertReachNotice onlyTrouble />
        <SensorTiles
          reading={state}
          hasOutsideTemp={hasOutsideTemp}
          stale={stale}
          onOpen={(measure) => navigation.navigate("Trend", { vehicleId, measure })}
        />
        <ModeButtons sighting={sighting} commander={commander} />
        <EquipmentButtons vehicle={vehicle} sighting={sighting} disabled={commander.blocked} />
        <PanicButton isOn={state?.panic ?? false} commander={commander} />
        <ModeGuide />
      </Scroller>
      <CommandStrip vehicle={vehicle} />
    </>
  );
}
