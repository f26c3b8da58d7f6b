import type { QueryClient, QueryKey, Updater } from "@tanstack/react-query";

/** Keeps what a save has answered. A fetch that is on its way may be older, so it is dropped. */
export async function storeAnswer<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  answer: Updater<Data | undefined, Data>,
): Promise<void> {
  await client.cancelQueries({ queryKey });
  client.setQueryData<Data>(queryKey, answer);
}
