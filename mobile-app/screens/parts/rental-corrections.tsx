import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { Rental } from "@vanwarden/contract";
import { useRentalChanges, useRentals } from "@/composition/use-rentals";
import { useServer } from "@/composition/use-server";
import { LinkRow, Panel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";
import { RentalErasure } from "./rental-erasure";

export function RentalCorrections({ rental }: { rental: Rental }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  const { store, remove } = useRentalChanges();
  const { id, vehicleId, reference } = rental;
  const isLatest = useRentals(vehicleId, useIsFocused()).data?.pages[0]?.items[0]?.id === id;

  const undoing = useAction(
    () => call("correctRental", { id, body: { returnedAt: null } }).then(store),
    {
      title: t("rentals.undoQuestion"),
      body: t("rentals.undoDetail"),
      confirmLabel: t("rentals.undoReturn"),
    },
  );
  const deleting = useAction(() => remove(rental).then(navigation.goBack), {
    title: t("rentals.deleteQuestion", { reference }),
    body: t("rentals.deleteDetail"),
    confirmLabel: t("rentals.deleteConfirm"),
  });

  return (
    <Panel rows>
      <LinkRow
        icon="pencil"
        label={t("rentals.correct")}
        onPress={() => navigation.navigate("CorrectRental", { vehicleId, rentalId: id })}
      />
      {rental.returnedAt !== null && isLatest && (
        <LinkRow icon="undo" label={t("rentals.undoReturn")} {...undoing} />
      )}
      <RentalErasure rental={rental} />
      <LinkRow icon="trash-can-outline" label={t("rentals.delete")} {...deleting} />
    </Panel>
  );
}
