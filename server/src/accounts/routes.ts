import type { User } from "@vanwarden/contract";
import { clearAttempts, limitAttempt, passwordAttempt } from "../access/attempts";
import type { Handlers } from "../access/handlers";
import { endSession, endSessionsOfUser, openSession } from "../access/sessions";
import { eraseNow } from "../erasure/erase-history";
import { removeVehiclesOfOwner } from "../erasure/remove-vehicles";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";
import { checkCredentials, createUser, readUser, setPassword, updateProfile } from "./users";

type AccountRoute =
  | "register"
  | "signIn"
  | "signOut"
  | "readProfile"
  | "changeProfile"
  | "changePassword"
  | "deleteAccount";

export function accountRoutes(context: Context): Handlers<AccountRoute> {
  const { db, clock } = context;

  async function withPassword<Result>(
    { userId, address, body }: { userId: string; address: string; body: { password?: string } },
    work: (tx: Queryable, user: User) => Promise<Result>,
  ): Promise<Result> {
    const { password } = body;
    if (!password) throw new Refusal("invalid", "password: is needed for this change");
    const { email } = await readUser(db, userId);
    const outcome = await limitAttempt(context, passwordAttempt(email, address), async (tx) => {
      const user = await checkCredentials(tx, { email, password });
      return user?.id === userId ? { result: await work(tx, user) } : null;
    });
    // Not a 401, which would sign the phone out.
    if (!outcome) throw new Refusal("wrong_password", "The password is wrong.");
    return outcome.result;
  }

  return {
    register: ({ body }) =>
      db.transaction(async (tx) => {
        const user = await createUser(tx, body, clock.now());
        return { token: await openSession(tx, user.id, clock.now()), user };
      }),

    async signIn({ body, address }) {
      const session = await limitAttempt(
        context,
        passwordAttempt(body.email, address),
        async (tx) => {
          const user = await checkCredentials(tx, body);
          return user && { token: await openSession(tx, user.id, clock.now()), user };
        },
      );
      if (!session) throw new Refusal("unauthorized", "The email or password is wrong.");
      return session;
    },

    async signOut({ sessionId }) {
      await db.transaction((tx) => endSession(tx, sessionId));
    },

    readProfile: ({ userId }) => readUser(db, userId),

    async changeProfile(call) {
      const { userId, body } = call;
      const { email } = await readUser(db, userId);
      if ((body.email ?? email) === email) return updateProfile(db, userId, body);
      return withPassword(call, (tx) => updateProfile(tx, userId, body));
    },

    async changePassword(call) {
      await withPassword(call, async (tx, { id, email }) => {
        await setPassword(tx, { email, password: call.body.newPassword });
        await endSessionsOfUser(tx, id, call.sessionId);
      });
    },

    async deleteAccount(call) {
      const vehicleIds = await withPassword(call, async (tx, { id, email }) => {
        // No vehicle can be added past this lock.
        await tx.query("SELECT FROM users WHERE id = $1 FOR UPDATE", [id]);
        const removed = await removeVehiclesOfOwner(tx, id, clock.now());
        await endSessionsOfUser(tx, id);
        await clearAttempts(tx, email);
        await tx.query("DELETE FROM users WHERE id = $1", [id]);
        return removed;
      });
      await eraseNow(db, vehicleIds);
    },
  };
}
