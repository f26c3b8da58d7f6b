import { useIsFocused } from "@react-navigation/native";
import type { Permission, Rental } from "@vanwarden/contract";
import type { ReactNode } from "react";
import { useRental } from "@/composition/use-rentals";
import { EmptyState } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { isNotFound } from "@/domain/request-error";
import { useCopy } from "@/i18n/use-copy";
import type { OfRental } from "../routes";
import { NotLoaded } from "./not-loaded";
import { VehicleScreen } from "./vehicle-screen";

type Props = OfRental & {
  /** The rental's reference, unless given. */
  title?: string;
  needs?: Permission;
  trailing?(rental: Rental, vehicle: KnownVehicle): ReactNode;
  children(rental: Rental, vehicle: KnownVehicle): ReactNode;
};

/** The shell of every screen about one rental, with its loading and deleted states. */
export function RentalFrame({ vehicleId, rentalId, title, needs, trailing, children }: Props) {
  const { t } = useCopy();
  const query = useRental(vehicleId, rentalId, useIsFocused());
  const isGone = isNotFound(query.error);
  const rental = isGone ? undefined : query.data;
  const withoutRental = isGone ? (
    <EmptyState icon="key-variant" title={t("rentals.gone")} />
  ) : (
    <NotLoaded error={query.error} />
  );
  return (
    <VehicleScreen
      vehicleId={vehicleId}
      needs={needs}
      source={isGone ? undefined : query}
      title={title ?? rental?.reference ?? t("rentals.rental")}
      trailing={(vehicle) => rental && trailing?.(rental, vehicle)}
    >
      {(vehicle) => (rental ? children(rental, vehicle) : withoutRental)}
    </VehicleScreen>
  );
}
