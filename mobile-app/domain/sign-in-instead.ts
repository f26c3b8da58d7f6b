import type { Credentials, Session } from "@vanwarden/contract";
import type { Backend } from "./ports/backend";
import { isAnswerLost } from "./request-error";

/** For a refusal that may only mean that an earlier try has worked. It stands if the password doesn't. */
export function signInInstead(
  backend: Backend,
  { email, password }: Credentials,
  refusal: unknown,
): Promise<Session> {
  return backend
    .call("signIn", { body: { email, password } })
    .catch((error) => Promise.reject(isAnswerLost(error) ? error : refusal));
}
