/** A token and a vehicle's position must not travel in the clear, so a release takes HTTPS only. */
export function checkServerAddress(address: unknown, isRelease: boolean): string {
  const url = typeof address === "string" ? address.trim().replace(/\/+$/, "") : "";
  if ((isRelease ? /^https:\/\/[^\s/?#]+$/i : /^https?:\/\/[^\s/?#]+$/i).test(url)) return url;
  throw new Error(
    `Set VANWARDEN_SERVER_URL to the server's ${isRelease ? "HTTPS " : ""}address, without a path.`,
  );
}
