import type { Settings, SettingsChange } from "@vanwarden/contract";
import { useEffect } from "react";
import { useConnection } from "@/composition/connection";
import { useSaveSettings } from "@/composition/use-settings";
import { ActionButton, Column, Notice, SPACING, useSnackbar } from "@/design-system";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

type Props = {
  settings: Settings;
  draft: SettingsChange;
  hasChanges: boolean;
  unitIsOffline: boolean;
};

export function SaveBar({
  settings: { vehicleId, status },
  draft,
  hasChanges,
  unitIsOffline,
}: Props) {
  const copy = useCopy();
  const { t } = copy;
  const showSnackbar = useSnackbar();
  const { mutate, reset, error, isPending, isSuccess } = useSaveSettings(vehicleId);
  const save = {
    busy: isPending,
    disabled: useConnection() !== "live",
    onPress: () => mutate(draft),
  };

  useEffect(() => {
    if (!isSuccess || hasChanges || status !== "synced") return;
    showSnackbar({ text: t("common.saved") });
    reset();
  }, [isSuccess, hasChanges, status, showSnackbar, reset, t]);

  if (!hasChanges && status === "synced") return null;
  return (
    <Column gap="sm" style={{ paddingBottom: SPACING.md }}>
      {status === "pending" && (
        <Notice
          tone="quiet"
          icon={unitIsOffline ? "timer-sand" : "busy"}
          title={t("settings.applying")}
          detail={t(unitIsOffline ? "settings.applyingOffline" : "settings.applyingDetail")}
        />
      )}
      {status === "failed" && (
        <Notice
          tone="caution"
          icon="alert-circle-outline"
          title={t("settings.refused")}
          detail={t("settings.refusedDetail")}
          action={hasChanges ? undefined : { label: t("common.retry"), ...save }}
        />
      )}
      {error && (
        <Notice tone="caution" icon="alert-circle-outline" title={describeFailure(copy, error)} />
      )}
      {hasChanges && <ActionButton label={t("common.save")} {...save} />}
    </Column>
  );
}
