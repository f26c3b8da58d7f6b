import {
  ActionButton,
  type ActionState,
  Column,
  Notice,
  type NoticeProps,
  SPACING,
} from "@/design-system";
import type { SettingsPhase } from "@/domain/settings-phase";
import type { CopyKey } from "@/i18n/copy";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

type Look = Pick<NoticeProps, "tone" | "icon"> & { title: CopyKey };

const WAITING: Look = { tone: "quiet", icon: "timer-sand", title: "settings.applying" };
const PROBLEM = { tone: "caution", icon: "alert-circle-outline" } as const;

const LOOKS: Record<Exclude<SettingsPhase, "confirmed">, Look> = {
  applying: { ...WAITING, icon: "busy" },
  unitOffline: WAITING,
  phoneOffline: WAITING,
  unconfirmed: { ...PROBLEM, title: "settings.unconfirmed" },
  refused: { ...PROBLEM, title: "settings.refused" },
};

type Props = {
  phase: SettingsPhase;
  hasChanges: boolean;
  /** Why the last save failed. */
  error: Error | null;
  save: ActionState;
  retry: ActionState;
  /** Goes back to the confirmed values. Absent when there are none to go back to. */
  restore?: ActionState;
};

export function SaveBar({ phase, hasChanges, error, save, retry, restore }: Props) {
  const copy = useCopy();
  const { t } = copy;

  if (!hasChanges && phase === "confirmed") return null;
  const isStuck = !hasChanges && (phase === "unconfirmed" || phase === "refused");
  return (
    <Column gap="sm" style={{ paddingBottom: SPACING.md }}>
      {error && <Notice {...PROBLEM} title={describeFailure(copy, error)} />}
      {!error && phase !== "confirmed" && (
        <Notice
          {...LOOKS[phase]}
          title={t(LOOKS[phase].title)}
          detail={t(`settings.phases.${phase}`)}
          {...(isStuck && {
            action: { label: t("common.retry"), ...retry },
            secondAction: restore && { label: t("settings.restore"), ...restore },
          })}
        />
      )}
      {hasChanges && <ActionButton label={t("common.save")} {...save} />}
    </Column>
  );
}
