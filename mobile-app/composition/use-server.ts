import type { RouteInput, RouteName } from "@vanwarden/contract";
import { useCallback } from "react";
import { failureCodeOf } from "@/domain/request-error";
import { useAdapters } from "./adapters";
import { useSession } from "./session";

/** Calls the server as the signed-in account. A 401 signs this phone out. */
export function useServer() {
  const { backend } = useAdapters();
  const { account, end } = useSession();
  return useCallback(
    async <Name extends RouteName>(name: Name, input: RouteInput<Name>) => {
      try {
        return await backend.call(name, input, account?.token);
      } catch (error) {
        if (failureCodeOf(error) === "unauthorized") void end("server");
        throw error;
      }
    },
    [backend, account, end],
  );
}
