import { useNavigation } from "@react-navigation/native";
import { useServer } from "@/composition/use-server";
import { useCopy } from "@/i18n/use-copy";
import { RentalForm } from "./parts/rental-form";
import { RentalFrame } from "./parts/rental-frame";
import type { RouteProps } from "./routes";

export function ReturnRentalScreen({ route }: RouteProps<"ReturnRental">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  return (
    <RentalFrame {...route.params} needs="rent_out" title={t("rentals.return")}>
      {(rental) => (
        <RentalForm
          vehicleId={rental.vehicleId}
          task={{ kind: "return", rental }}
          intro={t("rentals.returnIntro", { reference: rental.reference })}
          submitLabel={t("rentals.confirmReturn")}
          onSubmit={({ returnedAt }) =>
            call("returnRental", { id: rental.id, body: { at: returnedAt ?? undefined } })
          }
          onDone={() => navigation.goBack()}
        />
      )}
    </RentalFrame>
  );
}

export function CorrectRentalScreen({ route }: RouteProps<"CorrectRental">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  return (
    <RentalFrame {...route.params} needs="rent_out" title={t("rentals.correctTitle")}>
      {(rental) => (
        <RentalForm
          vehicleId={rental.vehicleId}
          task={{ kind: "correct", rental }}
          submitLabel={t("common.save")}
          onSubmit={(body) => call("correctRental", { id: rental.id, body })}
          onDone={() => navigation.goBack()}
        />
      )}
    </RentalFrame>
  );
}
