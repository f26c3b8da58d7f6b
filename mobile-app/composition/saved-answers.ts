import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { upgradeAnswers } from "./answer-shapes";
import { packFleet, unpackFleet } from "./packed-fleet";
import { KEYS } from "./query-keys";

function withFleet<From>(saved: PersistedClient, convert: (fleet: From) => unknown) {
  const queries = saved.clientState.queries.map((query) =>
    query.queryKey[0] === KEYS.fleet[0]
      ? { ...query, state: { ...query.state, data: convert(query.state.data as From) } }
      : query,
  );
  return { ...saved, clientState: { queries, mutations: [] } };
}

export function serializeAnswers(saved: PersistedClient, buildId: string): string {
  return JSON.stringify({ ...withFleet(saved, packFleet), buildId });
}

/** Checking is slow, so it is done only on the first start after an update. */
export function parseAnswers(text: string, ownBuildId: string): PersistedClient {
  const { buildId, ...packed }: PersistedClient & { buildId?: string } = JSON.parse(text);
  const saved = withFleet(packed, unpackFleet);
  return buildId === ownBuildId ? saved : upgradeAnswers(saved);
}
