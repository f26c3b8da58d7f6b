import {
  type ActionState,
  Notice,
  type NoticeProps,
  ProblemNotice,
  usePressGuard,
} from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

type Text = Pick<NoticeProps, "title" | "detail">;
type OpenProps = Text & { id: string; isQueued: boolean; stop: ActionState };

export function OpenCommandNotice({ id, isQueued, stop, ...text }: OpenProps) {
  const { t } = useCopy();
  // On a small phone it can appear just where the command's own button was.
  const guard = usePressGuard(id, stop, "");
  return (
    <Notice
      {...text}
      tone="quiet"
      icon={isQueued ? "timer-sand" : "busy"}
      action={{ label: t("commands.stopWaiting"), ...stop, ...guard }}
    />
  );
}

export function FailedCommandNotice({ onDismiss, ...text }: Text & { onDismiss(): void }) {
  const { t } = useCopy();
  return <ProblemNotice {...text} action={{ label: t("common.ok"), onPress: onDismiss }} />;
}
