import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type InfiniteData, type Query, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { AppState } from "react-native";
import type { TextStore } from "@/domain/ports/text-store";
import { isNotFound } from "@/domain/request-error";
import { isSavedKind } from "./answer-shapes";
import { forgetOnLostAccess } from "./lost-access";
import { KEYS } from "./query-keys";
import { parseAnswers, serializeAnswers } from "./saved-answers";

// Raise it only when saved data changes its meaning but not its shape: all is then fetched anew.
const CACHE_FORMAT = 1;
const VEHICLE_QUERIES_KEPT = 30;
const SHORTEST_SAVE_DELAY_MS = 500;
// A large fleet is saved less often, so that saving takes about a thousandth of the time.
const DELAY_PER_MS_SPENT = 1000;
const LONGEST_SAVE_DELAY_MS = 60_000;

export const RETRY_EVERY_MS = 4000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        gcTime: Number.POSITIVE_INFINITY,
        refetchOnWindowFocus: false,
        refetchInterval: ({ state }) =>
          state.error !== null && !isNotFound(state.error) && RETRY_EVERY_MS,
      },
      // Otherwise a disarm pressed offline would be held, and sent when the network returns.
      mutations: { networkMode: "always", retry: false },
    },
  });
}

function queriesToSave(client: QueryClient): Query[] {
  const having = (queryKey: readonly string[]) =>
    client.getQueryCache().findAll({
      queryKey,
      predicate: (query) => query.state.data !== undefined && isSavedKind(query.queryKey),
    });
  const recent = having(KEYS.vehicles).sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  return [...having(KEYS.fleet), ...having(KEYS.profile), ...recent.slice(0, VEHICLE_QUERIES_KEPT)];
}

function firstPageOnly(data: Partial<InfiniteData<unknown>>) {
  return data.pages ? { pages: data.pages.slice(0, 1), pageParams: [""] } : data;
}

export type AccountCache = Awaited<ReturnType<typeof openAccountCache>>;

/** One account's server data, restored from the last run and saved as it changes. */
export async function openAccountCache(store: TextStore, buildId: string, userId: string) {
  let erased = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = SHORTEST_SAVE_DELAY_MS;

  const queryClient = createQueryClient();
  const storage = {
    ...store,
    async setItem(key: string, text: string) {
      // Serialising and writing a large fleet in one go would make a scroll stutter.
      if (AppState.currentState === "active")
        await new Promise<void>((resolve) => setTimeout(resolve, 0));
      if (!erased) await store.setItem(key, text);
    },
  };
  const persister = createAsyncStoragePersister({
    storage,
    key: "server-data",
    throttleTime: 0,
    serialize: (saved) => serializeAnswers(saved, buildId),
    deserialize: (text) => parseAnswers(text, buildId),
  });
  const options = { queryClient, persister, buster: `${CACHE_FORMAT}/${userId}` };
  // A cache that can't be read has been discarded by the time this fails.
  await persistQueryClientRestore({ ...options, maxAge: Number.POSITIVE_INFINITY }).catch(() => {});

  async function save() {
    clearTimeout(timer);
    timer = undefined;
    const startedAt = Date.now();
    const kept = queriesToSave(queryClient);
    const dehydrateOptions = {
      shouldDehydrateQuery: (query: Query) => kept.includes(query),
      shouldDehydrateMutation: () => false,
      serializeData: firstPageOnly,
    };
    // With no room on the phone, the app works on without a saved copy.
    await persistQueryClientSave({ ...options, dehydrateOptions }).catch(() => {});
    delayMs = Math.min(
      LONGEST_SAVE_DELAY_MS,
      SHORTEST_SAVE_DELAY_MS + (Date.now() - startedAt) * DELAY_PER_MS_SPENT,
    );
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "removed" || (event.type === "updated" && event.action.type === "success")) {
      timer ??= setTimeout(save, delayMs);
    }
  });

  forgetOnLostAccess(queryClient, save);

  return {
    queryClient,
    save,
    isErased: () => erased,
    async erase() {
      erased = true;
      unsubscribe();
      clearTimeout(timer);
      await persister.removeClient();
    },
  };
}
