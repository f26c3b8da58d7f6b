import { useRemoveVehicle } from "@/composition/use-fleet";
import { type ActionState, useConfirm } from "@/design-system";
import { isTracker } from "@/domain/abilities";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "./use-action";

/** Removes the vehicle after a question. */
export function useVehicleRemoval(
  { id, name, capabilities }: KnownVehicle,
  onRemoved: () => void,
): ActionState {
  const { t } = useCopy();
  const confirm = useConfirm();
  const removeVehicle = useRemoveVehicle();
  const removal = useAction(() => removeVehicle(id).then(onRemoved));

  async function askToRemove() {
    const question = {
      title: t("settings.removeQuestion", { name }),
      body: t(isTracker(capabilities) ? "tracker.removeDetail" : "settings.removeDetail"),
      confirmLabel: t("settings.removeConfirm"),
    };
    if (await confirm(question)) removal.onPress();
  }

  return { busy: removal.busy, onPress: askToRemove };
}
