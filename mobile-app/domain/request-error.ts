import type { Failure, FailureCode } from "@vanwarden/contract";

/** Holds the server's answer and nothing of the request, whose token must never reach a cache or a log. */
export class RequestError extends Error {
  constructor(
    readonly code: FailureCode | "unreachable",
    readonly failure?: Failure,
  ) {
    super(`The request failed: ${code}`);
  }
}

export function failureCodeOf(error: unknown): RequestError["code"] {
  return error instanceof RequestError ? error.code : "internal";
}

/** The request may or may not have been carried out. */
export function isAnswerLost(error: unknown): boolean {
  return ["unreachable", "unavailable"].includes(failureCodeOf(error));
}

export function isNotFound(error: unknown): boolean {
  return failureCodeOf(error) === "not_found";
}

/** For a deletion: the thing is gone already, as after a try whose answer was lost. */
export function ignoreIfGone(error: unknown): void {
  if (!isNotFound(error)) throw error;
}
