import { DAY_MS, toInstant } from "@vanwarden/contract";

/** The body of an invitation. Times are in ms, and a guest stays for a year unless told otherwise. */
export function offerOf(clock, vehicle, role, { from, until, allVehicles } = {}) {
  const end = until ?? (role === "guest" ? clock.now() + 365 * DAY_MS : undefined);
  return {
    role,
    vehicleId: allVehicles ? undefined : vehicle.id,
    from: from && toInstant(from),
    until: end && toInstant(end),
  };
}

/** Returns the invited account, with its `grant`. */
export async function letIn(inviter, account, offer) {
  const { code } = await inviter.call("createGrant", { body: offer });
  return { ...account, grant: await account.call("acceptGrant", { body: { code } }) };
}
