import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { Grant, NewGrant } from "@vanwarden/contract";
import { ignoreIfGone } from "@/domain/request-error";
import { RETRY_EVERY_MS } from "./account-cache";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

/** No message announces other people's grants, so they are asked for again while somebody is looking. */
export function usePeople(vehicleId: string, isWatched: boolean) {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.grants(vehicleId),
    queryFn: () => call("listGrants", { query: { vehicleId } }),
    enabled: isWatched,
    refetchInterval: RETRY_EVERY_MS,
  });
}

export function useOwnGrants() {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.ownGrants,
    queryFn: () => call("listGrants", { query: { mine: "true" } }),
  });
}

export function useGrantChanges() {
  const call = useServer();
  const client = useQueryClient();
  const lists = {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
      queryKey.at(-1) === KEYS.ownGrants.at(-1),
  };
  const followOwnAccess = () =>
    Promise.all([client.invalidateQueries(lists), client.refetchQueries({ queryKey: KEYS.fleet })]);

  async function end({ id }: Grant) {
    await call("endGrant", { id }).catch(ignoreIfGone);
    await client.cancelQueries(lists);
    client.setQueriesData<Grant[]>(lists, (grants) => grants?.filter((grant) => grant.id !== id));
  }

  return {
    async invite(body: NewGrant, idempotencyKey: string) {
      const invitation = await call("createGrant", { body, idempotencyKey });
      void client.invalidateQueries(lists);
      return invitation;
    },
    accept: (code: string) => call("acceptGrant", { body: { code } }).then(followOwnAccess),
    revoke: (grants: Grant[]) => Promise.all(grants.map(end)),
    leave: (grants: Grant[]) => Promise.all(grants.map(end)).then(followOwnAccess),
  };
}
