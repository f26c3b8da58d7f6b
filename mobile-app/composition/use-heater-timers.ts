import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { HeaterTimer, HeaterTimerChange, NewHeaterTimer } from "@vanwarden/contract";
import { ignoreIfGone } from "@/domain/request-error";
import { RETRY_EVERY_MS } from "./account-cache";
import { KEYS } from "./query-keys";
import { storeAnswer } from "./store-answer";
import { useServer } from "./use-server";

/** No message announces a change to them, so they are asked for again while somebody is looking. */
export function useHeaterTimers(id: string, isWatched = false) {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.timers(id),
    queryFn: () => call("listHeaterTimers", { id }),
    ...(isWatched && { refetchInterval: RETRY_EVERY_MS }),
  });
}

export function useChangeTimers(vehicleId: string) {
  const call = useServer();
  const client = useQueryClient();

  function store(id: string, timer: HeaterTimer | null) {
    return storeAnswer<HeaterTimer[]>(client, KEYS.timers(vehicleId), (timers = []) =>
      timers
        .filter((other) => other.id !== id)
        .concat(timer ?? [])
        .sort((a, b) => (a.time + a.id < b.time + b.id ? -1 : 1)),
    );
  }

  return {
    async add(body: NewHeaterTimer, idempotencyKey: string) {
      const timer = await call("addHeaterTimer", { id: vehicleId, body, idempotencyKey });
      await store(timer.id, timer);
    },
    async change(id: string, body: HeaterTimerChange) {
      await store(id, await call("changeHeaterTimer", { id, body }));
    },
    async remove(id: string) {
      await call("deleteHeaterTimer", { id }).catch(ignoreIfGone);
      await store(id, null);
    },
  };
}
