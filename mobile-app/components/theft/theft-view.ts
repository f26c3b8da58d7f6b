import type { Vehicle } from "@vanwarden/contract";

/** No message announces that a link has run out. */
export function activeTheftReport({ stolen }: Pick<Vehicle, "stolen">, now: number) {
  return stolen && now < Date.parse(stolen.expiresAt) ? stolen : null;
}
