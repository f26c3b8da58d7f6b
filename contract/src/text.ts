import { z } from "zod";

const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;

/** A line that a person types: stray spaces go, and an emoji counts as one character. */
export function typedLine(min: number, max: number) {
  return z
    .string()
    .overwrite((text) => text.normalize("NFC").replace(/\s+/g, " ").trim())
    .refine((text) => text.search(UNPRINTABLE) < 0, "must not contain control characters")
    .refine((text) => {
      const { length } = [...text];
      return length >= min && length <= max;
    }, `must have ${min} to ${max} characters`)
    .meta({ minLength: min, maxLength: max });
}

/** Text from firmware is mended instead of refused, because nobody is there to retype it. */
export function firmwareText(max: number) {
  return z.string().overwrite((text) => text.slice(0, max).replace(UNPRINTABLE, ""));
}

/** Digits copied from a card, however they were grouped. */
export function cardDigits(count: number) {
  return z
    .string()
    .overwrite((text) => text.normalize("NFKC").replace(/[\s.\p{Pd}\p{Cf}]/gu, ""))
    .regex(new RegExp(`^\\d{${count}}$`), `must have ${count} digits`);
}
