import { hostname } from "node:os";
import { emailSchema } from "@vanwarden/contract";
import parseAddresses from "nodemailer/lib/addressparser";
import { z } from "zod";
import { isLoopback } from "../address-ranges";

const IMPLICIT_TLS_PORT = "465";
const SENDER_NAME = "Vanwarden";

function decoded(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/** Each mistake ends the sentence "Set SMTP_URL to". None quotes it, since it may hold a password. */
function readSmtpUrl(text: string) {
  const url = URL.canParse(text) ? new URL(text) : null;
  const user = decoded(url?.username ?? "");
  const pass = decoded(url?.password ?? "");
  if (user === null || pass === null || /^\w+:\/\/.*[/?#].*@/.test(text))
    return "an address whose login has %25 for %, %2F for /, %3F for ? and %23 for #";
  if (!url?.hostname || url.port === "0" || url.pathname.length > 1 || url.hash)
    return "an address that ends in a host and a port, such as smtp://127.0.0.1:25";
  if (Boolean(user) !== Boolean(pass))
    return "an address with both a user and a password, or with neither";

  const isPlain = url.search === "?ignoreTLS=true";
  if (url.search && !isPlain) return "an address with no option other than ?ignoreTLS=true";
  const secure = url.protocol === "smtps:";
  if (!secure && url.port === IMPLICIT_TLS_PORT)
    return "an address that starts with smtps://, which port 465 needs";

  const host = url.hostname.replace(/^\[|\]$/g, "");
  if (isPlain && user && !isLoopback(host))
    return "an address without ?ignoreTLS=true, which would send its password unencrypted";
  // On loopback nothing leaves the machine, so STARTTLS is optional and any certificate will do.
  const isLocal = isLoopback(host) && !secure;
  return {
    host,
    port: Number(url.port) || undefined,
    auth: user ? { user, pass } : undefined,
    secure,
    ignoreTLS: isPlain,
    requireTLS: !isPlain && !isLocal,
    tls: { rejectUnauthorized: !isLocal },
  };
}

export const smtpUrlSchema = z
  .string()
  .regex(/^smtps?:\/\//i)
  .transform((text, context) => {
    const server = readSmtpUrl(text);
    if (typeof server !== "string") return server;
    context.addIssue({ code: "custom", params: { rule: server } });
    return z.NEVER;
  });
export type SmtpServer = z.infer<typeof smtpUrlSchema>;

export const mailFromSchema = z
  .string()
  .transform((text): unknown => parseAddresses(text))
  .pipe(z.tuple([z.object({ name: z.string(), address: emailSchema })]))
  .transform(([{ name, address }]) => ({ name: name || SENDER_NAME, address }));
export type MailFrom = z.infer<typeof mailFromSchema>;

/** Most providers take mail only from the address that logs in. */
export function defaultMailFrom({ auth }: SmtpServer): MailFrom {
  const address = emailSchema.safeParse(auth?.user).data ?? `vanwarden@${hostname()}`;
  return { name: SENDER_NAME, address };
}
