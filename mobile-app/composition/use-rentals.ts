import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { permits, type Rental } from "@vanwarden/contract";
import { type Fleet, rentalEnded, rentalReceived } from "@/domain/fleet";
import { ignoreIfGone } from "@/domain/request-error";
import { RETRY_EVERY_MS } from "./account-cache";
import { PAGED, pollInterval } from "./paging";
import { KEYS } from "./query-keys";
import { storeAnswer } from "./store-answer";
import { changeFleet, useFleetSelector } from "./use-fleet";
import { useServer } from "./use-server";

/** Of one vehicle, or of all. No message announces a statement, so it is asked for while it is looked at. */
export function useRentals(vehicleId: string | undefined, isWatched: boolean) {
  const call = useServer();
  return useInfiniteQuery({
    queryKey: vehicleId ? KEYS.rentals(vehicleId) : KEYS.fleetRentals,
    queryFn: ({ pageParam }) =>
      call("listRentals", { query: { vehicleId, cursor: pageParam || undefined } }),
    ...PAGED,
    enabled: isWatched,
    refetchInterval: pollInterval,
  });
}

export function useRental(vehicleId: string, id: string, isWatched: boolean) {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.rental(vehicleId, id),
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
    for (const queryKey of [KEYS.rentals(vehicleId), KEYS.fleetRentals])
      void client.invalidateQueries({ queryKey });
  }

  return {
    async store(rental: Rental) {
      await storeAnswer(client, KEYS.rental(rental.vehicleId, rental.id), rental);
      changeFleet(client, [rentalReceived(rental)]);
      refetchLists(rental.vehicleId);
      return rental;
    },

    async remove(rental: Rental) {
      await call("deleteRental", { id: rental.id }).catch(ignoreIfGone);
      changeFleet(client, [rentalEnded(rental)]);
      client.removeQueries({ queryKey: KEYS.rental(rental.vehicleId, rental.id) });
      refetchLists(rental.vehicleId);
    },
  };
}
