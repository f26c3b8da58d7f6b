import { useQuery } from "@tanstack/react-query";
import { useAdapters } from "./adapters";
import { KEYS } from "./query-keys";

/** False until the server has said that it does. It needs no sign-in. */
export function useSendsMail(): boolean {
  const { backend } = useAdapters();
  const { data } = useQuery({
    queryKey: KEYS.server,
    queryFn: () => backend.call("readServer", {}),
    refetchOnMount: false,
  });
  return data?.sendsMail ?? false;
}
