import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { ProfileChange } from "@vanwarden/contract";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

export function useProfile() {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.profile,
    queryFn: () => call("readProfile", {}),
    // Each connection fetches it, and a message brings each change.
    refetchOnMount: false,
  });
}

export function useChangeProfile() {
  const call = useServer();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: ProfileChange) => call("changeProfile", { body }),
    onSuccess: (profile) => client.setQueryData(KEYS.profile, profile),
    // It may be only the answer that was lost.
    onError: () => void client.invalidateQueries({ queryKey: KEYS.profile }),
  }).mutateAsync;
}

export function useConfirmEmail() {
  const call = useServer();
  const { refetch } = useProfile();
  return (code: string) =>
    call("confirmEmail", { body: { code } }).then(
      () => refetch(),
      // The code may have been used by a try whose answer was lost.
      async (refusal) => (await refetch()).data?.emailConfirmed || Promise.reject(refusal),
    );
}
