import { userInfo } from "node:os";
import { HOUR_MS } from "@vanwarden/contract";
import pg from "pg";
import { OperatorError } from "../process/operator-error";
import { reasonOf } from "./errors";

/** Of two parameters with one name, pg takes the last. */
const withParameter = (url: string, name: string, value: string) =>
  `${url}${url.includes("?") ? "&" : "?"}${name}=${encodeURIComponent(value)}`;

function withStrictTls(url: string): string {
  const parameters = new URLSearchParams(url.split("?")[1]);
  const verified = withParameter(url, "sslmode", "verify-full");
  // pg would look for a file of that name. Without a file, Node's own authorities count.
  if (parameters.get("sslrootcert") === "system") return withParameter(verified, "sslrootcert", "");
  // pg verifies these too, but prints a long warning from every thread.
  const lax = /^(prefer|require|verify-ca)$/.test(parameters.get("sslmode") ?? "");
  return lax && parameters.get("uselibpqcompat") !== "true" ? verified : url;
}

/** Like psql, falls back on the system's user. pg only looks at $USER, which a service may lack. */
function withUser(url: string): string {
  return new pg.Client(url).user ? url : withParameter(url, "user", userInfo().username);
}

/** Turns an address as psql takes it into one for pg. */
export function toDriverAddress(url: string): string {
  try {
    return withUser(withStrictTls(url));
  } catch (error) {
    throw new OperatorError(
      `DATABASE_URL can't be used (${reasonOf(error)}): check its user, and the files that sslrootcert, sslcert and sslkey name.`,
    );
  }
}

/** For a one-off job on a whole fleet. The address's own limits win over the server's short ones. */
export function withLongTimeLimits(url: string): string {
  const limits = ["statement_timeout", "query_timeout", "idle_in_transaction_session_timeout"];
  return limits.reduce((longer, name) => withParameter(longer, name, String(HOUR_MS)), url);
}
