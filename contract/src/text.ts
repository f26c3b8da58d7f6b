import { z } from "zod";

// With U+FFFE and U+FFFF, which no XML file may hold.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/gu;
// U+2800 is Braille's blank, and U+1D159 music's.
const VISIBLE = /[^\p{Z}\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\u{1D159}]/u;

export const printable = (text: string) => text.replace(UNPRINTABLE, "");

/** A line that a person types: stray spaces go, an emoji is one character, and invisible is empty. */
export function typedLine(min: number, max: number) {
  return z
    .string()
    .overwrite((text) => text.normalize("NFC").replace(/\s+/g, " ").trim())
    .overwrite((text) => (VISIBLE.test(text) ? text : ""))
    .refine((text) => text.search(UNPRINTABLE) < 0, "must not contain control characters")
    .refine((text) => {
      const { length } = [...text];
      return length >= min && length <= max;
    }, `must have ${min} to ${max} characters`)
    .meta({ minLength: min, maxLength: max });
}

/** Text from firmware is mended instead of refused, because nobody is there to retype it. */
export function firmwareText(max: number) {
  return z.string().overwrite((text) => printable(text.slice(0, max)));
}

/** Digits copied from a card, however they were grouped. */
export function cardDigits(count: number) {
  return z
    .string()
    .overwrite((text) => text.normalize("NFKC").replace(/[\s.\p{Pd}\p{Cf}]/gu, ""))
    .regex(new RegExp(`^\\d{${count}}$`), `must have ${count} digits`);
}
