import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import {
  type CommandParams,
  type CommandRequest,
  type CommandType,
  findRefusal,
} from "@vanwarden/contract";
import { useState } from "react";
import type { CommandSender } from "@/components/commands/command-sender";
import { describeSendFailure } from "@/components/commands/command-view";
import { useAdapters } from "@/composition/adapters";
import { useConnection } from "@/composition/connection";
import { useClockValue } from "@/composition/use-clock";
import { useCommandPost } from "@/composition/use-commands";
import { refetchFleet } from "@/composition/use-fleet";
import { type Question, useSnackbar } from "@/design-system";
import { isUnderWay, phaseOf } from "@/domain/command-phase";
import { type KnownVehicle, passesOpenCommand } from "@/domain/fleet";
import { failureCodeOf } from "@/domain/request-error";
import { sensedState } from "@/domain/vehicle-status";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useCommandConsent } from "./use-command-consent";

/**
 * Sends a vehicle's commands: refusals come first, then the questions. Without `heaterCutoffV`,
 * the server alone checks the battery.
 */
export function useCommandSender(vehicle: KnownVehicle, heaterCutoffV = 0): CommandSender {
  const copy = useCopy();
  const navigation = useNavigation();
  const client = useQueryClient();
  const showSnackbar = useSnackbar();
  const { haptics } = useAdapters();
  const askConsent = useCommandConsent(vehicle.id);
  const { post, sending } = useCommandPost(vehicle.id);
  const { command, state } = vehicle;
  const phase = useClockValue((now) => command && phaseOf(command, now));
  const isLive = useConnection() === "live";
  const underWay = sending ?? (isUnderWay(phase) ? command : null);
  const blocked = !isLive || underWay !== null;
  const isUrgent = (type: CommandType) => type === "gas_close" && state?.gasAlarm === true;

  // Open zones lead to a question instead.
  const refusalOf = ({ type, params }: CommandRequest) =>
    findRefusal(
      { type, params: { ...params, force: true } },
      { fittings: vehicle, reading: sensedState(state), heaterCutoffV },
    );
  const [refused, setRefused] = useState<CommandRequest | null>(null);
  const refusal = refused && refusalOf(refused);
  if (refused && !refusal) setRefused(null);

  function tellFailure(type: CommandType, error: unknown) {
    haptics("failure");
    const text = describeSendFailure(copy, type, error);
    showSnackbar({ text: joinParts(!navigation.isFocused() && vehicle.name, text) });
  }

  async function askAndPost(
    request: CommandRequest,
    question?: Question,
    mayRetry = true,
  ): Promise<void> {
    const { type } = request;
    const accepted = await askConsent(request, question);
    if (!accepted) return;
    haptics("touch");
    const acceptedZoneIds = accepted.map(({ id }) => id);
    const params = accepted.length > 0 ? { force: true, acceptedZoneIds } : request.params;
    try {
      await post({ type, params, urgent: isUrgent(type) });
    } catch (error) {
      // The server knows of an open zone that this phone has not heard of yet.
      const asksAgain = mayRetry && failureCodeOf(error) === "zones_open";
      if (asksAgain) await refetchFleet(client);
      if (asksAgain && navigation.isFocused()) return askAndPost(request, question, false);
      tellFailure(type, error);
    }
  }

  function send(type: CommandType, params: CommandParams = {}, question?: Question) {
    if (!refusalOf({ type, params })) return void askAndPost({ type, params }, question);
    haptics("failure");
    setRefused({ type, params });
  }

  return {
    send,
    underWay,
    blocked,
    refusal: refusal && { ...refusal, dismiss: () => setRefused(null) },
    buttonFor: (type, ...details) => ({
      label: copy.t(`commands.names.${type}`),
      busy: underWay?.type === type,
      disabled: isUrgent(type) || passesOpenCommand(vehicle, type) ? !isLive : blocked,
      onPress: () => send(type, ...details),
    }),
  };
}
