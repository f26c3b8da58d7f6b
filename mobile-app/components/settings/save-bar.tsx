import type { Settings, SettingsChange } from "@vanwarden/contract";
import { useEffect } from "react";
import { useConnection } from "@/composition/connection";
import { useCopy } from "@/composition/use-copy";
import { useSaveSettings } from "@/composition/use-settings";
import { ActionButton, Column, GAP, Notice, useFlash } from "@/design-system";
import { describeFailure } from "@/i18n/phrases";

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
  const flash = useFlash();
  const { mutate, reset, error, isPending, isSuccess } = useSaveSettings(vehicleId);
  const save = {
    busy: isPending,
    disabled: useConnection() !== "live",
    onPress: () => mutate(draft),
  };

  useEffect(() => {
    if (!isSuccess || hasChanges || status !== "synced") return;
    flash({ text: t("common.saved") });
    reset();
  }, [isSuccess, hasChanges, status, flash, reset, t]);

  if (!hasChanges && status === "synced") return null;
  return (
    <Column gap="tight" style={{ paddingBottom: GAP.near }}>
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
