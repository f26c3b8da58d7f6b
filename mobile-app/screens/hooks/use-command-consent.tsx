import { useQueryClient } from "@tanstack/react-query";
import { type CommandRequest, isOffline, type Zone } from "@vanwarden/contract";
import {
  type CommandQuestion,
  covers,
  questionBefore,
} from "@/components/commands/command-question";
import { ZoneRow } from "@/components/zones/zone-row";
import { useAdapters } from "@/composition/adapters";
import { knownVehicles } from "@/composition/use-fleet";
import { type Question, useConfirm } from "@/design-system";
import { sensedState } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";

/**
 * Asks what needs asking before a command, and again if the vehicle has changed meanwhile.
 * Resolves with the open zones that the user accepted, or with null if they declined.
 */
export function useCommandConsent(vehicleId: string) {
  const copy = useCopy();
  const confirm = useConfirm();
  const client = useQueryClient();
  const { backend } = useAdapters();

  return async function ask(
    request: CommandRequest,
    own?: Question,
    agreed?: CommandQuestion,
  ): Promise<Zone[] | null> {
    const vehicle = knownVehicles(client)[vehicleId];
    if (!vehicle) return null;

    const state = sensedState(vehicle.state);
    const question = questionBefore(copy, request.type, {
      state,
      own,
      force: request.params.force,
      capabilities: vehicle.capabilities,
      isOffline: isOffline(state, backend.now()),
    });
    if (!question || covers(agreed, question)) return agreed?.openZones ?? [];

    const extra = question.openZones.map((zone) => <ZoneRow key={zone.id} zone={zone} />);
    const agrees = await confirm({ ...question, subtitle: vehicle.name, extra });
    return agrees ? ask(request, own, question) : null;
  };
}
