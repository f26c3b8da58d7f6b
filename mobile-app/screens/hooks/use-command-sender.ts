import {
  type CommandParams,
  type CommandType,
  type Failure,
  findRefusal,
  isOffline,
  type Zone,
} from "@vanwarden/contract";
import { questionBefore } from "@/components/commands/command-question";
import type { CommandSender } from "@/components/commands/command-sender";
import { useAdapters } from "@/composition/adapters";
import { useConnection } from "@/composition/connection";
import { useClockValue } from "@/composition/use-clock";
import { useCommandPost } from "@/composition/use-commands";
import { type Question, useConfirm, useSnackbar } from "@/design-system";
import { isUnderWay, phaseOf } from "@/domain/command-phase";
import type { KnownVehicle } from "@/domain/fleet";
import { failureCodeOf, RequestError } from "@/domain/request-error";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

/** Sends a vehicle's commands, with the questions before and the refusals after. */
export function useCommandSender(
  vehicle: KnownVehicle,
  onLowBattery?: (failure: Failure) => void,
): CommandSender {
  const copy = useCopy();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { backend, haptics } = useAdapters();
  const { post, sending } = useCommandPost(vehicle.id);
  const { command, state } = vehicle;
  const phase = useClockValue((now) => command && phaseOf(command, now));
  const underWay = sending ?? (isUnderWay(phase) ? command : null);
  const blocked = useConnection() !== "live" || underWay !== null;

  async function askAndPost(
    type: CommandType,
    params: CommandParams,
    openZones: Zone[],
    own?: Question,
  ): Promise<void> {
    const question = questionBefore(copy, type, {
      openZones,
      own,
      isOffline: isOffline(state, backend.now()),
    });
    if (question && !(await confirm(question))) return;
    haptics("touch");
    try {
      await post({ type, params: openZones.length > 0 ? { force: true } : params });
    } catch (error) {
      const failure = error instanceof RequestError ? error.failure : undefined;
      if (failure?.zones?.length) return askAndPost(type, params, failure.zones);
      haptics("failure");
      if (failure?.code === "battery_low" && onLowBattery) return onLowBattery(failure);
      const unanswered = copy.t("commands.unanswered", {
        command: copy.t(`commands.names.${type}`),
      });
      showSnackbar({
        text: failureCodeOf(error) === "unreachable" ? unanswered : describeFailure(copy, error),
      });
    }
  }

  function send(type: CommandType, params: CommandParams = {}, question?: Question) {
    // Only open zones are asked about here. The server has the last word on the rest.
    const refusal = findRefusal(
      { type, params },
      { fittings: vehicle, reading: state, heaterCutoffV: 0 },
    );
    return askAndPost(type, params, refusal?.code === "zones_open" ? refusal.zones : [], question);
  }

  return {
    send,
    underWay,
    blocked,
    buttonFor: (...request) => ({
      label: copy.t(`commands.names.${request[0]}`),
      busy: underWay?.type === request[0],
      disabled: blocked,
      onPress: () => send(...request),
    }),
  };
}
