import type { Failure, FailureCode } from "@vanwarden/contract";
import type { z } from "zod";

export class Refusal extends Error {
  readonly failure: Failure;

  constructor(code: FailureCode, message: string, details: Partial<Failure> = {}) {
    super(message);
    this.failure = { ...details, code, message };
  }
}

/** What belongs to another account looks the same as what doesn't exist. */
export function notFound(): Refusal {
  return new Refusal("not_found", "Not found.");
}

export function forbidden(): Refusal {
  return new Refusal("forbidden", "Your role on this vehicle does not allow that.");
}

export function invalidField(field: string, problem: string): Refusal {
  return new Refusal("invalid", `${field}: ${problem}`, { fields: { [field]: problem } });
}

export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}

export function describeIssues({ issues }: z.ZodError) {
  const entries = issues.map(({ path, message }) => [path.join(".") || "input", message] as const);
  return {
    message: entries.map(([field, problem]) => `${field}: ${problem}`).join("; "),
    fields: Object.fromEntries(entries),
  };
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const { message, fields } = describeIssues(parsed.error);
  throw new Refusal("invalid", message, { fields });
}
