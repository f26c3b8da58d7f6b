import { cardDigits } from "@vanwarden/contract";
import { InvalidArgumentError } from "commander";
import hasRightCheckDigit from "fast-luhn";
import { PRIVATE_RANGES, toRange } from "../../platform/address-ranges";

export function parseImei(typed: string): string {
  const text = typed.replace(/^\s*IMEI:?|\//gi, "");
  const { data: imei } = cardDigits(15).safeParse(text);
  if (imei && hasRightCheckDigit(imei)) return imei;
  if (imei) {
    throw new InvalidArgumentError(
      "The IMEI's last digit, its check digit, does not fit the others, so one is mistyped.",
    );
  }

  const stray = /[^\d\s.\p{Pd}]/u.exec(text);
  const digits = text.slice(0, stray?.index).replace(/\D/g, "").length;
  const problem = stray ? `"${stray[0]}" in place of digit ${digits + 1}` : digits;
  throw new InvalidArgumentError(`An IMEI has 15 digits, and this one has ${problem}.`);
}

/** The option may be repeated, or hold several ranges with commas. */
export function parseRanges(typed: string, earlier: string[] = []): string[] {
  const ranges = typed.split(/[,;]/).flatMap((part) => {
    const text = part.trim().toLowerCase();
    const range = text === "private" ? PRIVATE_RANGES : toRange(text);
    if (range) return range;
    throw new InvalidArgumentError(
      `"${text}" must be an address, a range such as 10.64.0.0/16, or the word private.`,
    );
  });
  return [...new Set([...earlier, ...ranges])];
}
