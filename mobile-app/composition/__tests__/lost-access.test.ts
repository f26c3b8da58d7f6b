import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { expect, test, vi } from "vitest";
import { mergeListing } from "@/domain/fleet";
import { forgetOnLostAccess } from "../lost-access";
import { KEYS } from "../query-keys";

const manager = { role: "manager" };
const guestFrom = (historyFrom) => ({ role: "guest", historyFrom });

test.each([
  [manager, null, true],
  [manager, guestFrom("2027-01-01"), true],
  [guestFrom("2027-01-01"), guestFrom("2027-02-01"), true],
  [guestFrom("2027-01-01"), manager, false],
  [manager, { ...manager, name: "Old Blue" }, false],
])("from %j to %j, history is forgotten: %s", (before, after, isForgotten) => {
  const client = new QueryClient();
  const setVan = (van) =>
    client.setQueryData(KEYS.fleet, { vehicles: van ? { van: { id: "van", ...van } } : {} });
  const lists = [KEYS.events("van"), KEYS.fleetEvents];
  setVan(before);
  for (const key of lists) client.setQueryData(key, "events");
  const save = vi.fn();
  forgetOnLostAccess(client, save);

  setVan(after);
  expect(lists.map((key) => !client.getQueryData(key))).toEqual([isForgotten, isForgotten]);
  expect(save).toHaveBeenCalledTimes(Number(isForgotten));
});

test("erased places go at once, also from a list that is shown and can't be fetched anew", () => {
  const client = new QueryClient();
  const van = { id: "van", ...manager, state: null, openCommand: null };
  const vehicles = { van: { ...van, lookedUp: { place: "Dachau" } } };
  client.setQueryData(KEYS.fleet, { vehicles });
  const queryKey = KEYS.trips("van");
  client.setQueryData(queryKey, "To Dachau");
  new QueryObserver(client, { queryKey, queryFn: () => new Promise(() => {}) }).subscribe(() => {});
  const saved = [];
  forgetOnLostAccess(client, () => saved.push(JSON.stringify(client.getQueriesData({}))));

  const listing = [{ ...van, erasedAt: "2027-01-01" }];
  client.setQueryData(KEYS.fleet, { vehicles: mergeListing(vehicles, listing) });
  expect(saved).toEqual([expect.not.stringContaining("Dachau")]);
});
