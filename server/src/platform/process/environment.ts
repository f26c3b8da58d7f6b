import express from "express";
import { z } from "zod";
import { toDriverAddress } from "../database/address";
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
  LOG_LEVEL: z
    .enum(["info", "warn", "error", "silent"])
    .default("info")
    .describe("info, warn, error or silent"),
});

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;

export function readEnvironment(variables: NodeJS.ProcessEnv) {
  const given = Object.entries(variables).map(([name, text]) => [name, text?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const name = parsed.error.issues[0]?.path[0] as keyof typeof environmentSchema.shape;
    throw new OperatorError(`Set ${name} to ${environmentSchema.shape[name].description}.`);
  }
  // Phones reach a server on loopback only through a proxy on the same machine.
  const { HOST, TRUST_PROXY = LOOPBACK.test(HOST) ? 1 : 0 } = parsed.data;
  return { ...parsed.data, TRUST_PROXY };
}
