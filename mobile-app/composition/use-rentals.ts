import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { permits, type Rental } from "@vanwarden/contract";
import { type Fleet, rentalEnded, rentalReceived } from "@/domain/fleet";
import { ignoreIfGone } from "@/domain/request-error";
import { RETRY_EVERY_MS } from "./account-cache";
import { PAGED } from "./paging";
import { KEYS } from "./query-keys";
import { changeFleet, useFleetSelector } from "./use-fleet";
import { useServer } from "./use-server";

const listKey = (vehicleId?: string) =>
  vehicleId ? [...KEYS.vehicle(vehicleId), "rentals"] : [...KEYS.vehicle("all"), "fleetRentals"];

const rentalKey = (vehicleId: string, id: string) => [...KEYS.vehicle(vehicleId), "rental", id];

/** Of one vehicle, or of all. No message announces a statement, so it is asked for while it is looked at. */
export function useRentals(vehicleId: string | undefined, isWatched: boolean) {
  const call = useServer();
  return useInfiniteQuery({
    queryKey: listKey(vehicleId),
    queryFn: ({ pageParam }) =>
      call("listRentals", { query: { vehicleId, cursor: pageParam || undefined } }),
    ...PAGED,
    enabled: isWatched,
    refetchInterval: ({ state }) => RETRY_EVERY_MS * (state.data?.pages.length ?? 1),
  });
}

export function useRental(vehicleId: string, id: string, isWatched: boolean) {
  const call = useServer();
  return useQuery({
    queryKey: rentalKey(vehicleId, id),
    queryFn: () => call("readRental", { id }),
    enabled: isWatched,
    refetchInterval: RETRY_EVERY_MS,
  });
}

const hasVehicleOut = ({ vehicles }: Fleet) =>
  Object.values(vehicles).some(({ rental, role }) => rental && permits(role, "rent_out"));

/** Whether this person has any vehicle out on rental, and so wants rentals close at hand. */
export function useRentsOut(): boolean {
  return useFleetSelector(hasVehicleOut) ?? false;
}

/** Brings every list and the vehicle's card up to date with a change made on this phone. */
export function useRentalChanges() {
  const client = useQueryClient();
  const call = useServer();

  function refetchLists(vehicleId: string) {
    for (const queryKey of [listKey(vehicleId), listKey()])
      void client.invalidateQueries({ queryKey });
  }

  return {
    async store(rental: Rental) {
      const queryKey = rentalKey(rental.vehicleId, rental.id);
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, rental);
      changeFleet(client, [rentalReceived(rental)]);
      refetchLists(rental.vehicleId);
      return rental;
    },

    async remove(rental: Rental) {
      await call("deleteRental", { id: rental.id }).catch(ignoreIfGone);
      changeFleet(client, [rentalEnded(rental)]);
      client.removeQueries({ queryKey: rentalKey(rental.vehicleId, rental.id) });
      refetchLists(rental.vehicleId);
    },
  };
}
