import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { Rental } from "@vanwarden/contract";
import { useRentalChanges, useRentals } from "@/composition/use-rentals";
import { useServer } from "@/composition/use-server";
import { type ActionState, LinkRow, Panel, type Question, useConfirm } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";
import { RentalErasure } from "./rental-erasure";

export function RentalCorrections({ rental }: { rental: Rental }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const call = useServer();
  const { store, remove } = useRentalChanges();
  const { id, vehicleId, reference } = rental;
  const isLatest = useRentals(vehicleId, useIsFocused()).data?.pages[0]?.items[0]?.id === id;

  const undoing = useAction(() =>
    call("correctRental", { id, body: { returnedAt: null } }).then(store),
  );
  const deleting = useAction(() => remove(rental).then(navigation.goBack));
  const afterQuestion = ({ busy, onPress }: ActionState, question: Question) => ({
    busy,
    onPress: async () => (await confirm(question)) && onPress(),
  });

  return (
    <Panel rows>
      <LinkRow
        icon="pencil"
        label={t("rentals.correct")}
        onPress={() => navigation.navigate("CorrectRental", { vehicleId, rentalId: id })}
      />
      {rental.returnedAt !== null && isLatest && (
        <LinkRow
          icon="undo"
          label={t("rentals.undoReturn")}
          {...afterQuestion(undoing, {
            title: t("rentals.undoQuestion"),
            body: t("rentals.undoDetail"),
            confirmLabel: t("rentals.undoReturn"),
          })}
        />
      )}
      <RentalErasure rental={rental} />
      <LinkRow
        icon="trash-can-outline"
        label={t("rentals.delete")}
        {...afterQuestion(deleting, {
          title: t("rentals.deleteQuestion", { reference }),
          body: t("rentals.deleteDetail"),
          confirmLabel: t("rentals.deleteConfirm"),
        })}
      />
    </Panel>
  );
}
