import { typedLine, zoneKindSchema } from "@vanwarden/contract";
import { z } from "zod";
import type { Equipment } from "../../watch/tracker/equipment";
import { OUTPUT_IOS, PROBE_BY_IO } from "./io-ids";

const MAX_ZONES = 128;

export const OUTPUTS = ["siren", "heater"] as const;
export const TEMPERATURES = ["interior", "outside", "engine"] as const;

/** A whole number, also in quotes or, for a mask's sake, as "0x100". */
function wholeNumber(rule: string, isAllowed: (value: number) => boolean) {
  const error = `must be ${rule}`;
  return z
    .union([z.number(), z.string().regex(/^\s*(\d+|0x[\da-f]+)\s*$/i, { error, abort: true })], {
      error,
    })
    .transform(Number)
    .refine((value) => Number.isInteger(value) && isAllowed(value), error);
}

function withoutNulls(value: unknown): unknown {
  if (!value || typeof value !== "object" || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).filter(([, given]) => given !== null));
}

/** Refuses names that it doesn't know, since a misspelt one would leave a door unguarded. */
function part<Shape extends z.ZodRawShape>(shape: Shape) {
  const names = Object.keys(shape).join(", ");
  const known = z.strictObject(shape, {
    error: ({ code }) =>
      code === "unrecognized_keys" ? `use ${names}` : `must be an object in { } with ${names}`,
  });
  return z.preprocess(withoutNulls, known);
}

const level = wholeNumber("0 or 1", (value) => value === 0 || value === 1).default(1);
const contact = {
  io: wholeNumber(
    "the IO id of an input, such as 2",
    (io) => io >= 1 && io <= 0xffff && !PROBE_BY_IO.has(io) && !OUTPUT_IOS.includes(io),
  ),
  mask: wholeNumber("its bits as a number, such as 256", (n) => n >= 1 && n < 2 ** 32).optional(),
};
const probe = wholeNumber(
  `the IO id of a temperature: ${[...PROBE_BY_IO.keys()].join(", ")}`,
  (io) => PROBE_BY_IO.has(io),
).optional();
const output = wholeNumber("1, 2 or 3", (n) => n >= 1 && n <= OUTPUT_IOS.length).optional();

const KIND_RULE = `must be one of ${zoneKindSchema.options.join(", ")}`;
const zone = part({
  ...contact,
  kind: z.string(KIND_RULE).trim().toLowerCase().pipe(z.enum(zoneKindSchema.options, KIND_RULE)),
  label: z.string("must be text in quotes").pipe(typedLine(0, 80)).default(""),
  openWhen: level,
});

const partsSchema = part({
  zones: z
    .array(zone, "must be a list in [ ]")
    .max(MAX_ZONES, `must have at most ${MAX_ZONES} zones`)
    .default([]),
  temperatures: part({ interior: probe, outside: probe, engine: probe }).default({}),
  gasAlarm: part({ ...contact, when: level }).optional(),
  outputs: part({ siren: output, heater: output }).default({}),
});

/** Which of a tracker's inputs and outputs is what. */
export type Wiring = z.output<typeof partsSchema>;
export type WiredContact = { io: number; mask?: number };

type Use = { path: (string | number)[]; what: string; mask?: number };

function usesOf({ zones, temperatures, gasAlarm, outputs }: Wiring): Use[] {
  const use = (path: Use["path"], kind: string, number?: number, mask?: number) =>
    number ? [{ path, what: `${kind} ${number}`, mask }] : [];
  return [
    ...zones.flatMap(({ io, mask }, n) => use(["zones", n, "io"], "IO", io, mask)),
    ...use(["gasAlarm", "io"], "IO", gasAlarm?.io, gasAlarm?.mask),
    ...TEMPERATURES.flatMap((name) => use(["temperatures", name], "IO", temperatures[name])),
    ...OUTPUTS.flatMap((name) => use(["outputs", name], "output", outputs[name])),
  ];
}

export const wiringSchema = partsSchema.superRefine((wiring, context) => {
  const uses = usesOf(wiring);
  for (const { path, what, mask = -1 } of uses) {
    const first = uses.find((other) => other.what === what && (other.mask ?? -1) & mask);
    if (!first || first.path === path) continue;
    const message = `${z.core.toDotPath(first.path)} already uses ${what}`;
    context.addIssue({ code: "custom", path, message });
  }
});

/** It goes by the input, so that a zone stays itself when the file is reordered or relabelled. */
export function zoneIdOf({ io, mask }: WiredContact): string {
  return mask ? `io${io}-${mask}` : `io${io}`;
}

export function equipmentOf({ zones, temperatures, gasAlarm, outputs }: Wiring): Equipment {
  const probes = TEMPERATURES.filter((name) => temperatures[name]);
  return {
    staysConnected: true,
    measures: [
      "ignition",
      "batteryV",
      "gsmLevel",
      "gpsSats",
      ...probes.map((name) => `${name}TempC` as const),
    ],
    zones: zones.map((wired) => ({ id: zoneIdOf(wired), kind: wired.kind, label: wired.label })),
    hasGasContact: gasAlarm !== undefined,
    outputs: OUTPUTS.filter((name) => outputs[name]),
  };
}
