import { DAY_MS, HOUR_MS } from "@vanwarden/contract";

export const RECENT_MORNING_MS = Math.floor(Date.now() / DAY_MS - 3) * DAY_MS + 8 * HOUR_MS;

/** The day and the time, as someone in the phone's time zone would type them. */
export const typed = (ms) =>
  new Date(ms).toLocaleString("de", { timeZone: "Europe/Berlin" }).split(", ");
