import { useIsFocused, useNavigation } from "@react-navigation/native";
import { takesCommand } from "@vanwarden/contract";
import { useEffect, useRef } from "react";
import { type ScrollView, View } from "react-native";
import { EquipmentButtons } from "@/components/dashboard/equipment-buttons";
import { FaultRows } from "@/components/dashboard/fault-rows";
import { LongQuietRow } from "@/components/dashboard/long-quiet-row";
import { ModeButtons } from "@/components/dashboard/mode-buttons";
import { ModeGuide } from "@/components/dashboard/mode-guide";
import { MotorHomePlan } from "@/components/dashboard/motor-home-plan";
import { PanicButton } from "@/components/dashboard/panic-button";
import { PlaceRow } from "@/components/dashboard/place-row";
import { PositionPreview } from "@/components/dashboard/position-preview";
import { SignalReadout } from "@/components/dashboard/signal-readout";
import { TrackerLimits } from "@/components/dashboard/tracker-limits";
import { LimitStatus } from "@/components/limits/limit-status";
import { securityHeadline } from "@/components/status/headlines";
import { SensorTiles } from "@/components/status/sensor-tiles";
import { StatusBand } from "@/components/status/status-band";
import { stolenMark } from "@/components/theft/theft-view";
import { useAdapters } from "@/composition/adapters";
import { usePlaceLookUp } from "@/composition/use-place-look-up";
import { useRefresh } from "@/composition/use-refresh";
import {
  Column,
  createThemedStyles,
  PageScroll,
  Panel,
  SPACING,
  StatusRow,
  useThemedStyles,
} from "@/design-system";
import { isTracker, offersArming, sendsOnlyPositions } from "@/domain/abilities";
import type { KnownVehicle } from "@/domain/fleet";
import { alarmCauseOf, sensedState } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import { useCommandSender } from "./hooks/use-command-sender";
import { useStaleness } from "./hooks/use-staleness";
import { useVehicleStatus } from "./hooks/use-vehicle-status";
import { AlertDeliveryNotice } from "./parts/alert-delivery-notice";
import { LatestCommand } from "./parts/latest-command";
import { LatestTrip } from "./parts/latest-trip";
import { PinNotice } from "./parts/pin-notice";
import { RentalLink } from "./parts/rental-link";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle, VehicleTabRoutes } from "./routes";

function Signal({ vehicle }: { vehicle: KnownVehicle }) {
  const sensed = vehicle.capabilities.measures.includes("gsmLevel") && sensedState(vehicle.state);
  return !useStaleness(vehicle) && sensed && <SignalReadout state={sensed} />;
}

function Dashboard({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const styles = useThemedStyles(STYLES);
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const pull = useRefresh();
  const sender = useCommandSender(vehicle);
  const status = useVehicleStatus(vehicle);
  const { id: vehicleId, state, capabilities } = vehicle;
  const stale = status.staleness !== null;
  const stolen = stolenMark(copy, vehicle, status.now);
  usePlaceLookUp(vehicle, useIsFocused());

  const scrollView = useRef<ScrollView>(null);
  const eventId = alarmCauseOf(vehicle)?.eventId;
  const alarm = eventId ?? state?.alarm;
  // On a small phone the status may have been scrolled away.
  useEffect(() => {
    if (alarm) scrollView.current?.scrollTo({ y: 0 });
  }, [alarm]);

  const openTab = (screen: keyof VehicleTabRoutes) =>
    navigation.navigate("Vehicle", { vehicleId, screen });
  const openEquipment = (screen: "Heater" | "Zones" | "Gas") =>
    navigation.navigate(screen, { vehicleId });

  function openAlarm() {
    if (eventId) navigation.navigate("EventDetail", { vehicleId, eventId });
    else if (state?.gasAlarm) navigation.navigate("Gas", { vehicleId });
    else openTab("Events");
  }

  return (
    <>
      <PageScroll ref={scrollView} pull={pull}>
        <Panel flush>
          <StatusBand {...securityHeadline(copy, status)} onPress={alarm ? openAlarm : undefined} />
          {stolen && (
            <StatusRow
              {...stolen}
              onPress={() => navigation.navigate("ReportStolen", { vehicleId })}
            />
          )}
          <FaultRows
            vehicle={vehicle}
            onOpen={openEquipment}
            onSettings={() => openTab("Settings")}
          />
          <LongQuietRow status={status} />
          <LimitStatus
            status={status}
            role={vehicle.role}
            onChangeMode={() => navigation.navigate("TemporaryMode", { vehicleId })}
          />
          {capabilities.hasZones ? (
            <MotorHomePlan
              zones={state?.zones ?? []}
              stale={stale}
              onPress={() => navigation.navigate("Zones", { vehicleId })}
            />
          ) : (
            <PositionPreview vehicle={vehicle} status={status} />
          )}
          <PlaceRow vehicle={vehicle} status={status} onPress={() => openTab("Map")} />
          <RentalLink vehicle={vehicle} />
        </Panel>
        <AlertDeliveryNotice onlyTrouble />
        <SensorTiles
          reading={state}
          vehicle={vehicle}
          stale={stale}
          onOpen={(measure) => navigation.navigate("Trend", { vehicleId, measure })}
        />
        <EquipmentButtons
          vehicle={vehicle}
          status={status}
          sender={sender}
          onOpen={openEquipment}
        />
        <PinNotice vehicle={vehicle} />
        <TrackerLimits vehicle={vehicle} />
        {sendsOnlyPositions(capabilities) && <LatestTrip vehicleId={vehicleId} />}
        <ModeGuide capabilities={capabilities} />
      </PageScroll>
      {/* Whatever comes and goes above, Disarm and Panic stay in view and in their place. */}
      <View style={styles.foot}>
        <LatestCommand vehicle={vehicle} refusal={sender.refusal} />
        <Column>
          {offersArming(vehicle) && <ModeButtons status={status} sender={sender} />}
          {takesCommand(vehicle, "panic_on") && (
            <PanicButton
              isOn={state?.panic ?? false}
              endsByItself={isTracker(capabilities)}
              sender={sender}
              onTouch={() => haptics("touch")}
            />
          )}
        </Column>
      </View>
    </>
  );
}

export function DashboardScreen({ vehicleId }: OfVehicle) {
  return (
    <VehicleScreen vehicleId={vehicleId} trailing={(vehicle) => <Signal vehicle={vehicle} />}>
      {(vehicle) => <Dashboard vehicle={vehicle} />}
    </VehicleScreen>
  );
}

const STYLES = createThemedStyles((colors) => ({
  // The content scrolls away under this line, which shows that there is more of it.
  foot: {
    marginTop: -SPACING.md,
    marginHorizontal: -SPACING.lg,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
