import type { Credentials, User } from "@vanwarden/contract";
import {
  type Attempt,
  clearAttempts,
  limitAttempt,
  passwordAttempt,
  registrationAttempt,
  signInAttempt,
} from "../access/attempts";
import type { Handlers } from "../access/handlers";
import { type Caller, endSession, endSessionsOfUser, openSession } from "../access/sessions";
import { eraseNow } from "../erasure/erase-history";
import { removeVehiclesOfOwner } from "../erasure/remove-vehicles";
import { endCodes } from "../mail/codes";
import { endGrantsOfUser } from "../people/change-grants";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";
import type { StepContext } from "../state/step-unit";
import { type CodeRoute, codeRoutes } from "./code-routes";
import { createHashingQueue, hashPassword, storePassword, verifyPassword } from "./passwords";
import { ignoreLimit, sendCode } from "./send-code";
import { createUser, lockUser, readUser, updateProfile } from "./users";

type AccountRoute =
  | "register"
  | "signIn"
  | "signOut"
  | "readProfile"
  | "changeProfile"
  | "changePassword"
  | "deleteAccount";

/** Not a 401, which would sign the phone out. */
function refuseWrongPassword(): never {
  throw new Refusal("wrong_password", "The password is wrong.");
}

export function accountRoutes(
  context: StepContext,
  sendsMail: boolean,
): Handlers<AccountRoute | CodeRoute> {
  const { db, clock } = context;
  const hashing = createHashingQueue(context);

  /** Null when the password is wrong. */
  async function withCredentials<Result>(
    attempt: Attempt,
    { email, password }: Credentials,
    work: (tx: Queryable, user: User) => Promise<Result>,
  ): Promise<Result | null> {
    const verified = await hashing(attempt, () => verifyPassword(db, email, password));
    return limitAttempt(context, attempt, async (tx) => {
      const user = verified && (await lockUser(tx, verified));
      return user && work(tx, user);
    });
  }

  async function withOwnPassword<Result>(
    { userId, sessionId, body: { password } }: Caller & { body: { password?: string } },
    work: (tx: Queryable, user: User) => Promise<Result>,
  ): Promise<Result | null> {
    if (!password) throw new Refusal("invalid", "password: is needed for this change");
    const { email } = await readUser(db, userId);
    return withCredentials(
      passwordAttempt(email, sessionId),
      { email, password },
      async (tx, user) => (user.id === userId ? work(tx, user) : null),
    );
  }

  const signedIn = async (tx: Queryable, user: User) => ({
    token: await openSession(tx, user.id, clock.now()),
    user,
  });

  async function askToConfirm(tx: Queryable, { email }: User, address: string) {
    if (!sendsMail) return;
    await sendCode(tx, { email, purpose: "confirm" }, address, clock.now()).catch(ignoreLimit);
  }

  return {
    ...codeRoutes(context, hashing, sendsMail),

    async register({ body, address }) {
      const attempt = registrationAttempt(address);
      const passwordHash = await hashing(attempt, () => hashPassword(body.password));
      return limitAttempt(context, attempt, async (tx) => {
        const user = await createUser(tx, { ...body, passwordHash }, clock.now());
        await askToConfirm(tx, user, address);
        return signedIn(tx, user);
      });
    },

    async signIn({ body, address }) {
      const session = await withCredentials(signInAttempt(body.email, address), body, signedIn);
      if (!session) throw new Refusal("unauthorized", "The email or password is wrong.");
      return session;
    },

    async signOut({ sessionId }) {
      await db.transaction((tx) => endSession(tx, sessionId));
    },

    readProfile: ({ userId }) => readUser(db, userId),

    async changeProfile(call) {
      const { userId, body, address } = call;
      const { email, ...others } = body;
      if (!email || email === (await readUser(db, userId)).email)
        return db.transaction((tx) => updateProfile(tx, userId, others));
      const user = await withOwnPassword(call, async (tx) => {
        const changed = await updateProfile(tx, userId, body);
        await endCodes(tx, userId);
        await askToConfirm(tx, changed, address);
        return changed;
      });
      return user ?? refuseWrongPassword();
    },

    async changePassword(call) {
      const { userId, sessionId, body } = call;
      const { email } = await readUser(db, userId);
      const attempt = passwordAttempt(email, sessionId);
      const hash = await hashing(attempt, () => hashPassword(body.newPassword));
      const isChanged = await withOwnPassword(call, async (tx) => {
        await storePassword(tx, { userId, hash, changedBy: sessionId });
        await endSessionsOfUser(tx, userId, sessionId);
        return true;
      });
      if (isChanged) return;
      // A phone that missed the answer asks again, with the password that it has just replaced.
      const current = await hashing(attempt, () => verifyPassword(db, email, body.newPassword));
      if (current?.changedBy !== sessionId) refuseWrongPassword();
    },

    async deleteAccount(call) {
      const vehicleIds = await withOwnPassword(call, async (tx, { id, email }) => {
        // No vehicle can be added past this lock.
        await tx.query("SELECT FROM users WHERE id = $1 FOR UPDATE", [id]);
        await endGrantsOfUser(tx, context, id);
        const removed = await removeVehiclesOfOwner(tx, id, clock.now());
        await endSessionsOfUser(tx, id);
        await clearAttempts(tx, email);
        await tx.query("DELETE FROM users WHERE id = $1", [id]);
        return removed;
      });
      await eraseNow(db, vehicleIds ?? refuseWrongPassword());
    },
  };
}
