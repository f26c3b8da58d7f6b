import express from "express";
import { z } from "zod";
import { isLoopback } from "../address-ranges";
import { toDriverAddress } from "../database/address";
import { defaultMailFrom, mailFromSchema, smtpUrlSchema } from "./mail-settings";
import { OperatorError } from "./operator-error";

function isProxyList(value: string): boolean {
  try {
    return Boolean(express().set("trust proxy", value));
  } catch {
    return false;
  }
}

const port = z.coerce.number().int().min(0).max(65535);
const PORT_RULE = "a port from 0 to 65535";

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    // A socket address has a user but no host, which pg reads and URL doesn't.
    .refine((url) => URL.canParse(url.replace("@/", "@localhost/")))
    .transform(toDriverAddress)
    .describe("PostgreSQL's address, such as postgres://user:password@localhost/vanwarden"),
  PORT: port.default(3000).describe(PORT_RULE),
  METRICS_PORT: port.optional().describe(PORT_RULE),
  HOST: z.string().default("127.0.0.1"),
  TELTONIKA_PORT: port.optional().describe(PORT_RULE),
  TELTONIKA_HOST: z.string().default("127.0.0.1"),
  TRUST_PROXY: z
    .union([
      z.enum(["none", "false"]).transform(() => 0),
      z.string().regex(/^\d+$/).transform(Number),
      z.string().refine(isProxyList),
    ])
    .optional()
    .describe("the number of proxies in front of the server, or their addresses with commas"),
  PUSH_RELAY_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => !new URL(url).username)
    .optional()
    .describe("the relay's full address without a login, such as http://127.0.0.1:8088/api/push"),
  PUSH_IOS_TOPIC: z.string().default("com.vanwarden.app"),
  PUSH_IOS_SANDBOX: z.stringbool().default(false).describe("true or false"),
  SMTP_URL: smtpUrlSchema
    .optional()
    .describe("your mail server's address, such as smtp://user:password@mail.example.com:587"),
  MAIL_FROM: mailFromSchema
    .optional()
    .describe("the one address that mail comes from, such as Vanwarden <alerts@example.com>"),
  LOG_LEVEL: z
    .enum(["info", "warn", "error", "silent"])
    .default("info")
    .describe("info, warn, error or silent"),
});

type Name = keyof typeof environmentSchema.shape;

function askFor(name: Name, rule = environmentSchema.shape[name].description): never {
  throw new OperatorError(`Set ${name} to ${rule}.`);
}

export function readEnvironment(variables: NodeJS.ProcessEnv) {
  const given = Object.entries(variables).map(([name, text]) => [name, text?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    askFor(issue?.path[0] as Name, issue?.code === "custom" ? issue.params?.rule : undefined);
  }
  const { SMTP_URL, MAIL_FROM = SMTP_URL && defaultMailFrom(SMTP_URL) } = parsed.data;
  // Phones reach a server on loopback only through a proxy on the same machine.
  const { HOST, TRUST_PROXY = isLoopback(HOST) ? 1 : 0 } = parsed.data;
  return { ...parsed.data, MAIL_FROM, TRUST_PROXY };
}
