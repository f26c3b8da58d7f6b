import type { Settings } from "@vanwarden/contract";
import { useEffect } from "react";
import { useConnection } from "@/composition/connection";
import { useSaveSettings } from "@/composition/use-settings";
import { useSnackbar } from "@/design-system";
import { fromDraft, type SettingsDraft } from "@/domain/settings-draft";
import { useCopy } from "@/i18n/use-copy";

/** Saves the draft, and says "Saved" once the unit has confirmed it. */
export function useSettingsSave(
  { vehicleId, status }: Settings,
  draft: SettingsDraft,
  hasChanges: boolean,
) {
  const { t } = useCopy();
  const showSnackbar = useSnackbar();
  const isLive = useConnection() === "live";
  const { mutate, reset, error, isPending, isSuccess } = useSaveSettings(vehicleId);

  useEffect(() => {
    if (!isSuccess || hasChanges || status !== "synced") return;
    showSnackbar({ text: t("common.saved") });
    reset();
  }, [isSuccess, hasChanges, status, showSnackbar, reset, t]);

  return {
    error,
    save: { busy: isPending, disabled: !isLive, onPress: () => mutate(fromDraft(draft)) },
  };
}
