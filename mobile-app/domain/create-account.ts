import type { Registration, Session } from "@vanwarden/contract";
import type { Backend } from "./ports/backend";
import { failureCodeOf } from "./request-error";
import { signInInstead } from "./sign-in-instead";

/** After a lost answer the email is taken by the user's own account, which the same password opens. */
export async function createAccount(backend: Backend, body: Registration): Promise<Session> {
  try {
    return await backend.call("register", { body });
  } catch (refusal) {
    if (failureCodeOf(refusal) !== "email_taken") throw refusal;
    return signInInstead(backend, body, refusal);
  }
}
