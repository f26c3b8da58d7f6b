import { conversionsOf, type MeasurementSystem } from "@vanwarden/contract";

// Three decimals could be a thousands mark, so they are refused rather than guessed at.
const AMOUNT =
  /^(?:>=?|≥)?\s*(\d{1,5}(?:[.,]\d{0,2})?)\+?\s*(?:(km\/?h?)|(mph|mi|miles?|meilen?))?$/i;

/**
 * Reads a distance or a speed such as "100", " 12,5 ", ">100" and "60 mph" as km or km/h. A bare number
 * is in the person's system. Undefined when empty, and null when it is no amount.
 */
export function parseAmount(text: string, system: MeasurementSystem): number | null | undefined {
  if (text.trim() === "") return undefined;
  const [, digits, saysKm, saysMiles] = AMOUNT.exec(text.trim()) ?? [];
  if (!digits) return null;
  const amount = Number(digits.replace(",", "."));
  if (saysKm) return amount;
  return conversionsOf(saysMiles ? { distanceIn: "miles" } : system).km.toMetric(amount);
}
