/** Crockford's base 32, which leaves out the letters that look like others. */
export const CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const CODE_LENGTH = 12;

const LOOK_ALIKES: Record<string, string> = { O: "0", I: "1", L: "1", U: "V" };
const WHOLE_CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const IN_LINK = /\/invitation\/([0-9A-Z-]+)/i;
const IN_TEXT = /.*\b([0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4})\b/s;

export function groupCode(characters: string): string {
  return characters.replace(/(.{4})(?=.)/g, "$1-");
}

export function invitationLink(code: string): string {
  return `vanwarden://invitation/${code}`;
}

export function isInvitationLink(url: string): boolean {
  return IN_LINK.test(url);
}

/** The code in what a person typed or pasted: the code alone, its link, or the whole message. */
export function findInvitationCode(typed: string): string | null {
  const text = typed
    .normalize("NFKC")
    .toUpperCase()
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Pd}/gu, "-");
  const code = [text, IN_LINK.exec(text)?.[1], IN_TEXT.exec(text)?.[1]]
    .map((part = "") => part.replace(/[\s\p{P}]/gu, ""))
    .map((part) => part.replace(/[OILU]/g, (letter) => LOOK_ALIKES[letter] ?? letter))
    .find((part) => WHOLE_CODE.test(part));
  return code ? groupCode(code) : null;
}
