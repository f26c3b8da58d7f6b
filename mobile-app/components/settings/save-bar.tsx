import type { Settings } from "@vanwarden/contract";
import { ActionButton, type ActionState, Column, Notice, SPACING } from "@/design-system";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

type Props = {
  status: Settings["status"];
  hasChanges: boolean;
  unitIsOffline: boolean;
  /** Why the last save failed. */
  error: Error | null;
  save: ActionState;
};

export function SaveBar({ status, hasChanges, unitIsOffline, error, save }: Props) {
  const copy = useCopy();
  const { t } = copy;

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
