import type { Command } from "@vanwarden/contract";
import { View } from "react-native";
import { type ActionState, Notice, SPACING } from "@/design-system";
import type { CommandPhase } from "@/domain/command-phase";
import { useCopy } from "@/i18n/use-copy";
import { describeCommand } from "./command-view";

type Props = {
  command: Command;
  phase: CommandPhase;
  cancel: ActionState;
  onDismiss(): void;
};

export function CommandNotice({ command, phase, cancel, onDismiss }: Props) {
  const copy = useCopy();

  const text = describeCommand(copy, command, phase, Date.now());
  const dismiss = { label: copy.t("common.ok"), onPress: onDismiss };
  return (
    <View style={{ paddingBottom: SPACING.md }}>
      {phase === "pending" && <Notice {...text} tone="quiet" icon="busy" />}
      {phase === "waiting" && (
        <Notice
          {...text}
          tone="quiet"
          icon="timer-sand"
          action={{ label: copy.t("common.cancel"), ...cancel }}
        />
      )}
      {(phase === "failed" || phase === "timeout") && (
        <Notice {...text} tone="caution" icon="alert-circle-outline" action={dismiss} />
      )}
    </View>
  );
}
