import { StackActions, useNavigation } from "@react-navigation/native";
import { useCopy } from "@/composition/use-copy";
import { useRemoveVehicle } from "@/composition/use-fleet";
import { FactLine, LinkLine, TitledPanel, useAsk } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useAttempt } from "../shell/use-attempt";

export function VehicleGroup({
  vehicle: { id, name, unitSerial },
  onRemoved,
}: {
  vehicle: KnownVehicle;
  onRemoved(): void;
}) {
  const { t } = useCopy();
  const ask = useAsk();
  const navigation = useNavigation();
  const removeVehicle = useRemoveVehicle();

  const removal = useAttempt(async () => {
    await removeVehicle(id);
    onRemoved();
    navigation.dispatch(StackActions.popTo("Home"));
  });

  async function askToRemove() {
    const question = {
      title: t("settings.removeQuestion", { name }),
      body: t("settings.removeDetail"),
      confirm: t("settings.removeConfirm"),
    };
    if (await ask(question)) await removal.onPress();
  }

  return (
    <TitledPanel title={t("settings.vehicle")}>
      <FactLine label={t("fields.serial")} value={unitSerial} />
      <LinkLine
        icon="pencil"
        label={t("settings.rename")}
        onPress={() => navigation.navigate("RenameVehicle", { vehicleId: id })}
      />
      <LinkLine
        icon="trash-can-outline"
        label={t("settings.remove")}
        busy={removal.busy}
        onPress={askToRemove}
      />
    </TitledPanel>
  );
}
