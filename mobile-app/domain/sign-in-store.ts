import type { Backend } from "./ports/backend";
import type { TextStore } from "./ports/text-store";
import { failureCodeOf } from "./request-error";

export type SignIn = { token: string; userId: string };

const SIGN_IN = "sign-in";
const ENDED_TOKENS = "ended-tokens";

/** Keeps the sign-in, and each ended token until the server has heard of it and stopped its pushes. */
export function createSignInStore(secrets: TextStore, backend: Backend) {
  const readEnded = async (): Promise<string[]> =>
    JSON.parse((await secrets.getItem(ENDED_TOKENS)) ?? "[]");
  const writeEnded = (tokens: string[]) =>
    tokens.length > 0
      ? secrets.setItem(ENDED_TOKENS, JSON.stringify(tokens))
      : secrets.removeItem(ENDED_TOKENS);

  return {
    read: async (): Promise<SignIn | null> =>
      JSON.parse((await secrets.getItem(SIGN_IN)) ?? "null"),
    keep: (signIn: SignIn) => secrets.setItem(SIGN_IN, JSON.stringify(signIn)),

    async end({ token }: SignIn) {
      await writeEnded([...(await readEnded()), token]);
      await secrets.removeItem(SIGN_IN);
    },

    async reportEnded() {
      for (const token of await readEnded()) {
        const isReported = await backend.call("signOut", {}, token).then(
          () => true,
          (error) => failureCodeOf(error) === "unauthorized",
        );
        if (isReported) await writeEnded((await readEnded()).filter((other) => other !== token));
      }
    },
  };
}
