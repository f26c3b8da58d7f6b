import { View } from "react-native";
import { FailedCommandNotice, OpenCommandNotice } from "@/components/commands/command-notice";
import type { CommandSender } from "@/components/commands/command-sender";
import { describeCommand, describeVoltages } from "@/components/commands/command-view";
import { eventAuthor } from "@/components/events/event-view";
import { useConnection } from "@/composition/connection";
import { useSession } from "@/composition/session";
import { useClockValue, useToday } from "@/composition/use-clock";
import { useStopWaiting } from "@/composition/use-commands";
import { useChangeFleet } from "@/composition/use-fleet";
import { SPACING } from "@/design-system";
import { isUnderWay, phaseOf } from "@/domain/command-phase";
import { type KnownVehicle, outcomeDismissed } from "@/domain/fleet";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";

type Props = { vehicle: KnownVehicle; refusal: CommandSender["refusal"] };

/** The open command, or how the last one went wrong. It sits at the foot, so no button moves for it. */
export function LatestCommand({ vehicle, refusal }: Props) {
  const { command } = vehicle;
  const copy = useCopy();
  const userId = useSession().account?.userId;
  const today = useToday();
  const changeFleet = useChangeFleet();
  const stopWaiting = useStopWaiting();
  const stop = useAction(async () => command && stopWaiting(command.id));
  const isLive = useConnection() === "live";
  const phase = useClockValue((now) => command && phaseOf(command, now));

  function chooseNotice() {
    if (refusal && !isUnderWay(phase))
      return (
        <FailedCommandNotice
          title={copy.t(`failures.${refusal.code}`)}
          detail={describeVoltages(copy, refusal)}
          onDismiss={refusal.dismiss}
        />
      );
    if (
      !command ||
      !phase ||
      phase === "done" ||
      command.dismissed ||
      command.error === "cancelled"
    )
      return null;

    const { title, detail } = describeCommand(copy, command, phase, today);
    const author = eventAuthor(copy, {
      source: command.fromTimer ? "timer" : undefined,
      by: command.sentBy?.id === userId ? null : command.sentBy,
    });
    const text = { title, detail: joinParts(author, detail) };
    return isUnderWay(phase) ? (
      <OpenCommandNotice
        {...text}
        id={command.id}
        isQueued={phase === "waiting"}
        stop={{ ...stop, disabled: !isLive }}
      />
    ) : (
      <FailedCommandNotice {...text} onDismiss={() => changeFleet(outcomeDismissed(vehicle))} />
    );
  }

  const notice = chooseNotice();
  return notice && <View style={{ paddingBottom: SPACING.md }}>{notice}</View>;
}
