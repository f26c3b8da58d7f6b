import { useIsFocused, useNavigation } from "@react-navigation/native";
import { permits, type Rental } from "@vanwarden/contract";
import { RentalRow } from "@/components/rentals/rental-row";
import { useNow } from "@/composition/use-clock";
import { useExport } from "@/composition/use-export";
import { useFleetSnapshot, useHasSeveralVehicles } from "@/composition/use-fleet";
import { useRentals } from "@/composition/use-rentals";
import { ActionButton, EmptyState, LinkRow, Panel } from "@/design-system";
import { csvOptionsOf } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { ConnectionNotice } from "./parts/connection-notice";
import { ExportButton } from "./parts/export-button";
import { HistoryList } from "./parts/history-list";
import { Screen } from "./parts/screen";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

/** Without a vehicle, they are those of all. */
type Props = { rentals: ReturnType<typeof useRentals>; vehicle?: { id: string; name: string } };

const timeOf = (rental: Rental) => rental.startAt;

function ExportRentals({ rentals, vehicle }: Props) {
  const { t, formats } = useCopy();
  const share = useExport();
  const query = { vehicleId: vehicle?.id, ...csvOptionsOf(formats) };
  const title = joinParts(vehicle?.name, t("rentals.title"));
  return (
    Boolean(rentals.data?.pages[0]?.items.length) && (
      <ExportButton
        label={t("rentals.exportCsv")}
        onExport={() => share("exportRentals", { query }, title)}
      />
    )
  );
}

function RentalList({ rentals, vehicle }: Props) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const now = useNow();
  const vehicles = useFleetSnapshot();
  return (
    <HistoryList
      query={rentals}
      timeOf={timeOf}
      renderItem={(rental) => (
        <RentalRow
          rental={rental}
          now={now}
          vehicleName={vehicle ? undefined : vehicles[rental.vehicleId]?.name}
          onPress={() =>
            navigation.navigate("Rental", { vehicleId: rental.vehicleId, rentalId: rental.id })
          }
        />
      )}
      whenEmpty={
        <EmptyState
          icon="key-variant"
          title={t("rentals.empty")}
          detail={t("rentals.emptyDetail")}
        />
      }
    />
  );
}

export function RentalsScreen({ route }: RouteProps<"Rentals">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const { vehicleId } = route.params;
  const rentals = useRentals(vehicleId, useIsFocused());
  const hasFleet = useHasSeveralVehicles();
  return (
    <VehicleScreen
      vehicleId={vehicleId}
      title={t("rentals.title")}
      source={rentals}
      trailing={(vehicle) => <ExportRentals rentals={rentals} vehicle={vehicle} />}
    >
      {(vehicle) => (
        <>
          {permits(vehicle.role, "rent_out") && (
            <ActionButton
              icon="key-variant"
              tone={vehicle.rental ? "plain" : "strong"}
              label={t(vehicle.rental ? "rentals.enterPast" : "rentals.handOver")}
              onPress={() =>
                navigation.navigate("HandOver", {
                  vehicleId,
                  past: vehicle.rental ? true : undefined,
                })
              }
            />
          )}
          {hasFleet && (
            <Panel rows>
              <LinkRow
                icon="rv-truck"
                label={t("common.allVehicles")}
                onPress={() => navigation.navigate("FleetRentals")}
              />
            </Panel>
          )}
          <RentalList rentals={rentals} vehicle={vehicle} />
        </>
      )}
    </VehicleScreen>
  );
}

export function FleetRentalsScreen() {
  const { t } = useCopy();
  const rentals = useRentals(undefined, useIsFocused());
  return (
    <Screen
      title={t("rentals.title")}
      subtitle={t("common.allVehicles")}
      trailing={<ExportRentals rentals={rentals} />}
    >
      <ConnectionNotice source={rentals} />
      <RentalList rentals={rentals} />
    </Screen>
  );
}
