import { type Query, type QueryClient, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Grant, Invitation, NewGrant } from "@vanwarden/contract";
import { ignoreIfGone, isNotFound } from "@/domain/request-error";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

const LISTS = { predicate: ({ queryKey }: Query) => queryKey.at(-1) === KEYS.ownGrants.at(-1) };

export function refetchGrants(client: QueryClient) {
  return client.invalidateQueries(LISTS);
}

export function usePeople(vehicleId: string, isWatched: boolean) {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.grants(vehicleId),
    queryFn: () => call("listGrants", { query: { vehicleId } }),
    enabled: isWatched,
  });
}

export function useOwnGrants() {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.ownGrants,
    queryFn: () => call("listGrants", { query: { mine: "true" } }),
    // Each connection fetches them, and so does each change of role.
    refetchOnMount: false,
  });
}

export function useGrantChanges() {
  const call = useServer();
  const client = useQueryClient();
  const refetchOwnAccess = () =>
    Promise.all([refetchGrants(client), client.refetchQueries({ queryKey: KEYS.fleet })]);

  async function end({ id }: Grant) {
    await call("endGrant", { id }).catch(ignoreIfGone);
    await client.cancelQueries(LISTS);
    client.setQueriesData<Grant[]>(LISTS, (grants) => grants?.filter((grant) => grant.id !== id));
    // A manager's unused invitations have ended too.
    void refetchGrants(client);
  }

  return {
    async invite(body: NewGrant, idempotencyKey: string) {
      const invitation = await call("createGrant", { body, idempotencyKey });
      void refetchGrants(client);
      return invitation;
    },
    async accept({ id, code }: Pick<Invitation, "id" | "code">) {
      await call("acceptGrant", { body: { code } }).catch(async (error) => {
        if (!isNotFound(error)) throw error;
        // An earlier try, whose answer was lost, may have used the code.
        const own = await call("listGrants", { query: { mine: "true" } });
        if (!own.some((grant) => grant.id === id)) throw error;
      });
      await refetchOwnAccess();
    },
    revoke: (grants: Grant[]) => Promise.all(grants.map(end)),
    leave: (grants: Grant[]) => Promise.all(grants.map(end)).then(refetchOwnAccess),
  };
}
