import type { InfiniteData } from "@tanstack/react-query";
import { RETRY_EVERY_MS } from "./account-cache";

export const PAGED = {
  initialPageParam: "",
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor,
};

/** For a list that no message announces. Each round fetches every page, so more pages wait longer. */
export function pollInterval({ state }: { state: { data?: InfiniteData<unknown> } }): number {
  return RETRY_EVERY_MS * (state.data?.pages.length ?? 1);
}
