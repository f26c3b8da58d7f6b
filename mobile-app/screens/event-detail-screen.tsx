import { useNavigation } from "@react-navigation/native";
import type { VehicleEvent } from "@vanwarden/contract";
import { alarmIdOf } from "@/components/alarms/alarm-view";
import { EventDetail } from "@/components/events/event-detail";
import { useEvent } from "@/composition/use-events";
import type { KnownVehicle } from "@/domain/fleet";
import { isInAlarm } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import { useCommandSender } from "./hooks/use-command-sender";
import { useDirections } from "./hooks/use-directions";
import { AlarmActions, AlarmCourse } from "./parts/alarm-response";
import { LatestCommand } from "./parts/latest-command";
import { NotLoaded } from "./parts/not-loaded";
import { ValveAction } from "./parts/valve-action";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

function LoadedEvent({ event, vehicle }: { event: VehicleEvent; vehicle: KnownVehicle }) {
  const navigation = useNavigation();
  const openDirections = useDirections();
  const sender = useCommandSender(vehicle);
  const isGas = event.category === "gas";
  const alarmId = alarmIdOf(event, vehicle);
  const alarm = alarmId
    ? {
        actions: <AlarmActions alarmId={alarmId} vehicle={vehicle} sender={sender} />,
        course: <AlarmCourse alarmId={alarmId} vehicle={vehicle} event={event} />,
      }
    : undefined;
  const openDashboard = () =>
    navigation.navigate("Vehicle", { vehicleId: vehicle.id, screen: "Dashboard" }, { pop: true });
  return (
    <>
      <EventDetail
        event={event}
        vehicle={vehicle}
        valve={isGas && <ValveAction vehicle={vehicle} sender={sender} />}
        alarm={alarm}
        onDashboard={openDashboard}
        onDirections={openDirections}
      />
      {(isGas || isInAlarm(vehicle)) && (
        <LatestCommand vehicle={vehicle} refusal={sender.refusal} />
      )}
    </>
  );
}

export function EventDetailScreen({ route }: RouteProps<"EventDetail">) {
  const { t } = useCopy();
  const { vehicleId, eventId } = route.params;
  const { data, error } = useEvent(vehicleId, eventId);
  return (
    <VehicleScreen vehicleId={vehicleId} title={t("events.event")}>
      {(vehicle) =>
        data ? (
          <LoadedEvent key={eventId} event={data} vehicle={vehicle} />
        ) : (
          <NotLoaded error={error} />
        )
      }
    </VehicleScreen>
  );
}
