import type { PasswordReset, Session } from "@vanwarden/contract";
import type { Backend } from "./ports/backend";
import { failureCodeOf, isAnswerLost } from "./request-error";
import { signInInstead } from "./sign-in-instead";

/** After a lost answer the code may be used up, and the new password in force. */
export function createPasswordReset(backend: Backend) {
  let mayHaveWorked = false;
  return (body: PasswordReset): Promise<Session> =>
    backend.call("resetPassword", { body }).catch((refusal) => {
      mayHaveWorked ||= isAnswerLost(refusal);
      if (!mayHaveWorked || failureCodeOf(refusal) !== "wrong_code") throw refusal;
      return signInInstead(backend, body, refusal);
    });
}
