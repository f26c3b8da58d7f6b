import { FAILURE_STATUS, type Failure } from "@vanwarden/contract";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { DatabaseUnavailable } from "../database/errors";
import { Refusal } from "./refusal";

export const MAX_BODY_KIB = 16;

function toFailure(error: unknown): Failure {
  if (error instanceof Refusal) return error.failure;
  if (error instanceof DatabaseUnavailable) {
    return { code: "unavailable", message: "The database is not answering. Try again shortly." };
  }
  // Express marks what it could not read with a status.
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 413) {
    return { code: "too_large", message: `A body may have at most ${MAX_BODY_KIB} KiB.` };
  }
  if (status < 500) {
    return { code: "invalid", message: "The address or the JSON body can't be read." };
  }
  return { code: "internal", message: "The server failed. Try again." };
}

/** An outage fails every request alike, so it goes to `onOutage` rather than into the log each time. */
export function answerFailure(log: Logger, onOutage: (err: unknown) => void): ErrorRequestHandler {
  return (err, request, response, _next) => {
    // A download that breaks off must not look complete.
    if (response.headersSent) return void response.destroy();

    const failure = toFailure(err);
    const status = FAILURE_STATUS[failure.code];
    if (err instanceof DatabaseUnavailable) onOutage(err);
    else if (status >= 500) log.error({ err, route: request.route?.path }, "A request failed.");
    if (failure.retryAfterS) response.set("Retry-After", String(failure.retryAfterS));
    response.status(status).json(failure);
  };
}
