import { useIsFocused, useNavigation } from "@react-navigation/native";
import { permits, SECOND_MS, settingsInForce } from "@vanwarden/contract";
import { HeaterControls } from "@/components/heater/heater-controls";
import { describeNextStart } from "@/components/timers/timer-view";
import { useEvents } from "@/composition/use-events";
import { useHeaterTimers } from "@/composition/use-heater-timers";
import { useSettings } from "@/composition/use-settings";
import { EmptyState } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useCommandSender } from "./hooks/use-command-sender";
import { useVehicleStatus } from "./hooks/use-vehicle-status";
import { HeaterTimers } from "./parts/heater-timers";
import { LatestCommand } from "./parts/latest-command";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

function Heater({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const navigation = useNavigation();
  const { data: saved, isFetched } = useSettings(vehicle.id);
  const settings = saved && settingsInForce(saved);
  const events = useEvents(vehicle.id, { category: "heater" }).data?.pages[0]?.items ?? [];
  const status = useVehicleStatus(vehicle, SECOND_MS);
  const sender = useCommandSender(vehicle, settings?.heaterCutoffV);
  const { data: timers, error } = useHeaterTimers(vehicle.id, useIsFocused());
  const { now } = status;
  const openSettings = () =>
    navigation.navigate(
      "Vehicle",
      { vehicleId: vehicle.id, screen: "Settings", params: { section: "heater" } },
      { pop: true },
    );

  return (
    <>
      <HeaterControls
        heaterType={vehicle.heaterType}
        status={status}
        settings={settings}
        events={events}
        awaitsSettings={!isFetched}
        sender={sender}
        nextStart={describeNextStart(copy, timers ?? [], now)}
        timers={<HeaterTimers vehicle={vehicle} timers={timers} error={error} now={now} />}
        onSettings={permits(vehicle.role, "configure") ? openSettings : undefined}
      />
      <LatestCommand vehicle={vehicle} refusal={sender.refusal} />
    </>
  );
}

export function HeaterScreen({ route }: RouteProps<"Heater">) {
  const { t } = useCopy();

  return (
    <VehicleScreen vehicleId={route.params.vehicleId} title={t("heater.title")}>
      {(vehicle) =>
        vehicle.heaterType === "none" ? (
          <EmptyState icon="fire-off" title={t("heater.types.none")} />
        ) : (
          <Heater vehicle={vehicle} />
        )
      }
    </VehicleScreen>
  );
}
