import { useNavigation } from "@react-navigation/native";
import { permits, type Rental, rentalStatus } from "@vanwarden/contract";
import { RentalTimes, StatementPanel } from "@/components/rentals/rental-panels";
import { statementText } from "@/components/rentals/statement-view";
import { useAdapters } from "@/composition/adapters";
import { useNow } from "@/composition/use-clock";
import { useRefresh } from "@/composition/use-refresh";
import { ActionButton, PageScroll } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { ExportButton } from "./parts/export-button";
import { RentalCorrections } from "./parts/rental-corrections";
import { RentalFrame } from "./parts/rental-frame";
import { RenterInvitation } from "./parts/renter-invitation";
import type { RouteProps } from "./routes";

function RentalDetail({ rental, vehicle }: { rental: Rental; vehicle: KnownVehicle }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const now = useNow();
  const status = rentalStatus(rental, now);
  const mayChange = permits(vehicle.role, "rent_out");
  const ofRental = { vehicleId: vehicle.id, rentalId: rental.id };
  return (
    <PageScroll pull={useRefresh()}>
      <RentalTimes rental={rental} now={now}>
        {mayChange && (status === "running" || status === "overdue") && (
          <ActionButton
            icon="key-arrow-right"
            label={t("rentals.return")}
            onPress={() => navigation.navigate("ReturnRental", ofRental)}
          />
        )}
      </RentalTimes>
      {mayChange && status !== "returned" && <RenterInvitation rentalId={rental.id} />}
      {status !== "upcoming" && <StatementPanel rental={rental} />}
      {mayChange && <RentalCorrections rental={rental} />}
    </PageScroll>
  );
}

export function RentalScreen({ route }: RouteProps<"Rental">) {
  const copy = useCopy();
  const { shareSheet } = useAdapters();
  return (
    <RentalFrame
      {...route.params}
      trailing={(rental, vehicle) => (
        <ExportButton
          label={copy.t("statement.share")}
          onExport={() => shareSheet.shareText(statementText(copy, rental, vehicle))}
        />
      )}
    >
      {(rental, vehicle) => <RentalDetail rental={rental} vehicle={vehicle} />}
    </RentalFrame>
  );
}
