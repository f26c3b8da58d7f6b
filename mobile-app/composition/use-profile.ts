import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { ProfileChange } from "@vanwarden/contract";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

export function useProfile() {
  const call = useServer();
  return useQuery({ queryKey: KEYS.profile, queryFn: () => call("readProfile", {}) });
}

export function useChangeProfile() {
  const call = useServer();
  const client = useQueryClient();
  return async (body: ProfileChange) =>
    client.setQueryData(KEYS.profile, await call("changeProfile", { body }));
}
