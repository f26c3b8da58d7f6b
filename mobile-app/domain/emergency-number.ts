const NORTH_AMERICA = ["CA", "MX", "US"];

/** The caller may be far from the vehicle, and only these two work on every mobile phone. */
export function emergencyNumberIn(country = ""): string {
  return NORTH_AMERICA.includes(country) ? "911" : "112";
}
