import { useNavigation } from "@react-navigation/native";
import { type OpenRental, permits } from "@vanwarden/contract";
import { rentalMark } from "@/components/rentals/rental-view";
import { useNow } from "@/composition/use-clock";
import { useRentsOut } from "@/composition/use-rentals";
import { StatusRow } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";

function OpenRentalLink({ rental, onPress }: { rental: OpenRental; onPress(): void }) {
  const mark = rentalMark(useCopy(), rental, useNow());
  return <StatusRow {...mark} onPress={onPress} />;
}

/** The Dashboard's way to the running rental, or to the next one for someone who rents out. */
export function RentalLink({
  vehicle: { id: vehicleId, rental, role },
}: {
  vehicle: KnownVehicle;
}) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const offersHandOver = useRentsOut() && permits(role, "rent_out");
  if (rental) {
    const open = () => navigation.navigate("Rental", { vehicleId, rentalId: rental.id });
    return <OpenRentalLink rental={rental} onPress={open} />;
  }
  return (
    offersHandOver && (
      <StatusRow
        icon="key-variant"
        label={t("rentals.handOver")}
        onPress={() => navigation.navigate("HandOver", { vehicleId })}
      />
    )
  );
}
