import { View } from "react-native";
import { useConnection } from "@/composition/connection";
import { useClockValue } from "@/composition/use-clock";
import { useCancelCommand } from "@/composition/use-commands";
import { useChangeFleet } from "@/composition/use-fleet";
import { Notice, SPACING } from "@/design-system";
import { phaseOf } from "@/domain/command-phase";
import { type KnownVehicle, outcomeDismissed } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "@/screens/hooks/use-action";
import { describeCommand } from "./command-view";

/** The open command, or how the last one went wrong. It sits at the foot, so no button moves for it. */
export function CommandNotice({ vehicle: { id, command } }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const changeFleet = useChangeFleet();
  const cancelCommand = useCancelCommand();
  const cancel = useAction(async () => command && cancelCommand(command.id));
  const isLive = useConnection() === "live";
  const phase = useClockValue((now) => command && phaseOf(command, now));
  if (!command || !phase || phase === "done" || command.dismissed || command.error === "cancelled")
    return null;

  const text = describeCommand(copy, command, phase, Date.now());
  const dismiss = { label: copy.t("common.ok"), onPress: () => changeFleet(outcomeDismissed(id)) };
  return (
    <View style={{ paddingBottom: SPACING.md }}>
      {phase === "pending" && <Notice {...text} tone="quiet" icon="busy" />}
      {phase === "waiting" && (
        <Notice
          {...text}
          tone="quiet"
          icon="timer-sand"
          action={{ label: copy.t("common.cancel"), disabled: !isLive, ...cancel }}
        />
      )}
      {(phase === "failed" || phase === "timeout") && (
        <Notice {...text} tone="caution" icon="alert-circle-outline" action={dismiss} />
      )}
    </View>
  );
}
