/**
 * For each route, `async ({world, vehicle}) => input`. It gets a new vehicle that is online, sets up what
 * the route needs, and gives an input with which the owner's call succeeds.
 */
export const ROUTE_SAMPLES = Object.assign(
  {},
  ...Object.values(import.meta.glob("./*.ts", { eager: true, import: "SAMPLES" })),
);
