import { StackActions, useNavigation } from "@react-navigation/native";
import { newRentalSchema } from "@vanwarden/contract";
import { useServer } from "@/composition/use-server";
import { useCopy } from "@/i18n/use-copy";
import { RentalForm } from "./parts/rental-form";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

export function HandOverScreen({ route }: RouteProps<"HandOver">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  const { vehicleId } = route.params;
  const kind = route.params.past ? "enterPast" : "handOver";
  return (
    <VehicleScreen needs="rent_out" vehicleId={vehicleId} title={t(`rentals.${kind}`)}>
      {() => (
        <RentalForm
          vehicleId={vehicleId}
          task={{ kind }}
          submitLabel={t(kind === "handOver" ? "rentals.handOver" : "common.save")}
          onSubmit={(entered, idempotencyKey) =>
            call("handOver", {
              id: vehicleId,
              body: newRentalSchema.parse(entered),
              idempotencyKey,
            })
          }
          onDone={({ id }) =>
            navigation.dispatch(StackActions.replace("Rental", { vehicleId, rentalId: id }))
          }
        />
      )}
    </VehicleScreen>
  );
}
