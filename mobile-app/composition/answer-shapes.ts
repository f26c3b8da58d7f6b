import type { QueryKey } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { commandSchema, placeSchema, ROUTES, vehicleSchema } from "@vanwarden/contract";
import { z } from "zod";
import type { Fleet } from "@/domain/fleet";
import { withMissingFields } from "./missing-fields";
import { KEYS } from "./query-keys";

const knownVehicleSchema = vehicleSchema.omit({ openCommand: true }).extend({
  command: commandSchema.extend({ dismissed: z.literal(true).optional() }).nullable(),
  lookedUp: z
    .object({ lat: z.number(), lon: z.number(), place: placeSchema.nullable() })
    .optional(),
});

const paged = (page: z.ZodType) =>
  z.object({ pages: z.array(page), pageParams: z.array(z.string()) });

/** The kinds of query that are kept on the phone, and the shape that this app needs each in. */
const SCHEMAS: Partial<Record<string, z.ZodType>> = {
  fleet: z.object({
    vehicles: z.record(z.string(), knownVehicleSchema),
    heardAt: z.number(),
  }) satisfies z.ZodType<Fleet>,
  profile: ROUTES.readProfile.answer,
  grants: ROUTES.listGrants.answer,
  settings: ROUTES.readSettings.answer,
  limits: ROUTES.readLimits.answer,
  timers: ROUTES.listHeaterTimers.answer,
  events: paged(ROUTES.listEvents.answer),
  event: ROUTES.readEvent.answer,
  alarm: ROUTES.readAlarm.answer,
  trips: paged(ROUTES.listTrips.answer),
  trip: ROUTES.readTrip.answer,
  position: ROUTES.readPastPosition.answer,
  rentals: paged(ROUTES.listRentals.answer),
  rental: ROUTES.readRental.answer,
  trends: z.object({ fromMs: z.number(), toMs: z.number(), hours: ROUTES.readTrends.answer }),
};

function schemaOf([kind, , kindWithinVehicle]: QueryKey) {
  return SCHEMAS[String(kind === KEYS.vehicles[0] ? kindWithinVehicle : kind)];
}

export function isSavedKind(queryKey: QueryKey): boolean {
  return schemaOf(queryKey) !== undefined;
}

/** What another build saved is brought into shape, or else left to be fetched anew. */
export function upgradeAnswers(saved: PersistedClient): PersistedClient {
  const queries = saved.clientState.queries.flatMap((query) => {
    const schema = schemaOf(query.queryKey);
    const data = schema?.safeParse(withMissingFields(schema, query.state.data)).data;
    return data ? { ...query, state: { ...query.state, data } } : [];
  });
  // Lost access and erased positions are noticed only by comparing a new list with the saved one.
  const hasFleet = queries.some(({ queryKey }) => queryKey[0] === KEYS.fleet[0]);
  const kept = queries.filter(({ queryKey }) => hasFleet || queryKey[0] !== KEYS.vehicles[0]);
  return { ...saved, clientState: { queries: kept, mutations: [] } };
}
