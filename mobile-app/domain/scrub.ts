const PRIVATE_PARTS = [
  /[^\s"'<>@]+@[^\s"'<>@]+/g, // emails
  /(?=[\w:-]*\d)[\w:-]{32,}/g, // sign-in and push tokens, and ids
  /-?\d{1,3}[.,]\d{3,}/g, // coordinates
];

/** Takes out of an error's text whatever could name or locate somebody. */
export function scrub(text: string): string {
  return PRIVATE_PARTS.reduce((rest, part) => rest.replace(part, "[removed]"), text);
}
