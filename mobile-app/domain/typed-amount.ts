/** Reads "100", " 12,5 ", ">100" and "100 km/h". Undefined when empty, and null when it is no amount. */
export function parseAmount(text: string): number | null | undefined {
  if (text.trim() === "") return undefined;
  // Three decimals could be a thousands mark, so they are refused rather than guessed at.
  const digits = /^(?:>=?|≥)?\s*(\d{1,5}(?:[.,]\d{0,2})?)\+?\s*(?:km\/?h?)?$/i.exec(
    text.trim(),
  )?.[1];
  return digits ? Number(digits.replace(",", ".")) : null;
}
