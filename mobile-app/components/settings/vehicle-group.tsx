import { StackActions, useNavigation } from "@react-navigation/native";
import { useRemoveVehicle } from "@/composition/use-fleet";
import { DetailRow, LinkRow, TitledPanel, useConfirm } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "@/screens/hooks/use-action";

export function VehicleGroup({
  vehicle: { id, name, unitSerial },
  onRemoved,
}: {
  vehicle: KnownVehicle;
  onRemoved(): void;
}) {
  const { t } = useCopy();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const removeVehicle = useRemoveVehicle();

  const removal = useAction(async () => {
    await removeVehicle(id);
    onRemoved();
    navigation.dispatch(StackActions.popTo("Home"));
  });

  async function askToRemove() {
    const question = {
      title: t("settings.removeQuestion", { name }),
      body: t("settings.removeDetail"),
      confirmLabel: t("settings.removeConfirm"),
    };
    if (await confirm(question)) await removal.onPress();
  }

  return (
    <TitledPanel title={t("settings.vehicle")}>
      <DetailRow label={t("fields.serial")} value={unitSerial} />
      <LinkRow
        icon="pencil"
        label={t("settings.rename")}
        onPress={() => navigation.navigate("RenameVehicle", { vehicleId: id })}
      />
      <LinkRow
        icon="trash-can-outline"
        label={t("settings.remove")}
        busy={removal.busy}
        onPress={askToRemove}
      />
    </TitledPanel>
  );
}
