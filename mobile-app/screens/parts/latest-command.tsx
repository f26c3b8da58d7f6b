import { CommandNotice } from "@/components/commands/command-notice";
import { useConnection } from "@/composition/connection";
import { useClockValue } from "@/composition/use-clock";
import { useCancelCommand } from "@/composition/use-commands";
import { useChangeFleet } from "@/composition/use-fleet";
import { phaseOf } from "@/domain/command-phase";
import { type KnownVehicle, outcomeDismissed } from "@/domain/fleet";
import { useAction } from "../hooks/use-action";

/** The open command, or how the last one went wrong. It sits at the foot, so no button moves for it. */
export function LatestCommand({ vehicle: { id, command } }: { vehicle: KnownVehicle }) {
  const changeFleet = useChangeFleet();
  const cancelCommand = useCancelCommand();
  const cancel = useAction(async () => command && cancelCommand(command.id));
  const isLive = useConnection() === "live";
  const phase = useClockValue((now) => command && phaseOf(command, now));
  if (!command || !phase || phase === "done" || command.dismissed || command.error === "cancelled")
    return null;

  return (
    <CommandNotice
      command={command}
      phase={phase}
      cancel={{ ...cancel, disabled: !isLive }}
      onDismiss={() => changeFleet(outcomeDismissed(id))}
    />
  );
}
