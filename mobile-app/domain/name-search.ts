// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  ø: "o",
  æ: "ae",
  œ: "oe",
  ł: "l",
  đ: "d",
  ı: "i",
};

// How Germans and Scandinavians write these on a keyboard that lacks them.
const SPELLED_OUT: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };

/** Without case, accents, punctuation and spaces. */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[ßøæœłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\p{M}\p{P}\s]/gu, "");
}

function spellingsOf(text: string): string[] {
  const written = text.normalize().toLowerCase();
  const spelledOut = written.replace(/[äöüøå]/g, (letter) => SPELLED_OUT[letter] ?? letter);
  return [...new Set([written, spelledOut])].map(fold);
}

/** Tests whether a name holds what was typed, however either of them spells an umlaut. */
export function searchFor(typed: string): (name: string) => boolean {
  const wanted = spellingsOf(typed);
  if (wanted.includes("")) return () => true;
  return (name) =>
    spellingsOf(name).some((spelling) => wanted.some((part) => spelling.includes(part)));
}

export type Named = { id: string; name: string; plate: string | null };

/** Puts "Adria 9" before "Adria 10". A collator would cross into native code for each comparison. */
function sortKey({ name, id }: Named): string {
  return `${fold(name.replace(/\d+/g, (digits) => digits.padStart(12, "0")))} ${id}`;
}

/** The vehicles whose name or plate holds what was typed, in the order of their names. */
export function findByName<Vehicle extends Named>(vehicles: Vehicle[], typed: string): Vehicle[] {
  const matches = searchFor(typed);
  return vehicles
    .filter(({ name, plate }) => matches(name) || matches(plate ?? ""))
    .map((vehicle) => ({ vehicle, key: sortKey(vehicle) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ vehicle }) => vehicle);
}
