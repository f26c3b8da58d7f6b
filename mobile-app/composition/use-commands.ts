import { useMutation, useMutationState, useQueries, useQueryClient } from "@tanstack/react-query";
import { type Command, type CommandRequest, isOpenCommand, toInstant } from "@vanwarden/contract";
import { commandReceived, stateReceived } from "@/domain/fleet";
import { newIdempotencyKey } from "@/domain/idempotency-key";
import { ANSWER_WITHIN_MS } from "@/domain/ports/backend";
import { failureCodeOf } from "@/domain/request-error";
import { useAdapters } from "./adapters";
import { KEYS } from "./query-keys";
import { knownVehicles, refetchFleet, useChangeFleet } from "./use-fleet";
import { useServer } from "./use-server";

const POLL_EVERY_MS = { sent: 2000, queued: 30_000 };

/** Ends a command at once, also one that has gone to the unit. */
export function useStopWaiting() {
  const call = useServer();
  const changeFleet = useChangeFleet();
  return async (id: string) =>
    changeFleet(
      commandReceived(await call("cancelCommand", { id, query: { evenIfSent: "true" } })),
    );
}

/** Stores a command that the server has answered with. Its effect must show no later than its end. */
function useStoreCommand() {
  const call = useServer();
  const changeFleet = useChangeFleet();
  return async (command: Command) => {
    const state = isOpenCommand(command)
      ? null
      : await call("readState", { id: command.vehicleId });
    if (state) changeFleet(stateReceived(state));
    changeFleet(commandReceived(command));
  };
}

/** An `urgent` one ends the vehicle's open command to take its place. */
type Post = CommandRequest & { urgent: boolean };

/** Sends once and never again: `sending` is the request that is on its way to the server. */
export function useCommandPost(id: string) {
  const call = useServer();
  const client = useQueryClient();
  const changeFleet = useChangeFleet();
  const stopWaiting = useStopWaiting();
  const store = useStoreCommand();
  const { backend } = useAdapters();
  const mutationKey = ["send", id];

  const send = (body: CommandRequest) =>
    call("sendCommand", {
      id,
      body,
      // Android may resend a request by itself, and a stalled network may deliver it long after.
      idempotencyKey: newIdempotencyKey(),
      query: { notAfter: toInstant(backend.now() + ANSWER_WITHIN_MS) },
    });

  async function replaceOpenCommand(body: CommandRequest) {
    const known = knownVehicles(client)[id]?.command;
    if (known && isOpenCommand(known)) await stopWaiting(known.id);
    return send(body);
  }

  const sendUrgently = (body: CommandRequest) =>
    replaceOpenCommand(body).catch(async (error) => {
      if (failureCodeOf(error) !== "command_pending") throw error;
      // Another phone's command, which this one has not heard of.
      await refetchFleet(client);
      return replaceOpenCommand(body);
    });

  const { mutateAsync } = useMutation({
    mutationKey,
    mutationFn: ({ urgent, ...body }: Post) => (urgent ? sendUrgently(body) : send(body)),
    // A command that is done at once stays done, even if its effect can't be fetched.
    onSuccess: (command) => store(command).catch(() => changeFleet(commandReceived(command))),
    // It may have arrived all the same, or been refused for something that this phone has missed.
    onError: () => void client.invalidateQueries({ queryKey: KEYS.fleet }),
  });
  const sending = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: ({ state }) => state.variables as CommandRequest,
  }).at(-1);
  return { post: mutateAsync, sending };
}

/** Polls whether or not the socket looks connected, since a dead one can look so for a while. */
export function useCommandPolling(commands: Command[]): void {
  const call = useServer();
  const store = useStoreCommand();

  async function poll(id: string) {
    await store(await call("readCommand", { id }));
    return null;
  }

  useQueries({
    queries: commands.filter(isOpenCommand).map(({ id, queued, dispatchedAt }) => ({
      queryKey: KEYS.command(id),
      queryFn: () => poll(id),
      refetchInterval: POLL_EVERY_MS[queued && !dispatchedAt ? "queued" : "sent"],
      gcTime: 0,
    })),
  });
}
