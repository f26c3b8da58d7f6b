import { setTimeout as sleep } from "node:timers/promises";
import { limitAttempt } from "../access/attempts";
import type { Handlers } from "../access/handlers";
import { openSession } from "../access/sessions";
import { type CodeTarget, countTry, redeemCode, type StoredCode } from "../mail/codes";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";
import { type HashingQueue, hashPassword, ifMatching, replacePassword } from "./passwords";
import { codeAttempt, ignoreLimit, sendCode } from "./send-code";
import { confirmEmail, readUser } from "./users";

export type CodeRoute = "sendConfirmation" | "confirmEmail" | "forgotPassword" | "resetPassword";

const MINIMUM_DURATION_MS = 150;

/** Writing an account's rows takes a little longer, which would show that it exists. */
function withMinimumDuration<Result>(work: Promise<Result>): Promise<Result> {
  const floor = sleep(MINIMUM_DURATION_MS);
  return work.finally(() => floor);
}

/** The same for a wrong, used, expired or spent code, and for an address without an account. */
function refuseWrongCode(): never {
  throw new Refusal("wrong_code", "The code is wrong or no longer valid.");
}

export function codeRoutes(
  context: Context,
  hashing: HashingQueue,
  sendsMail: boolean,
): Handlers<CodeRoute> {
  const { db, clock } = context;

  const send = (target: CodeTarget, address: string) =>
    db.transaction((tx) => sendCode(tx, target, address, clock.now()));

  async function verifyCode(target: CodeTarget, code: string, address: string) {
    const attempt = codeAttempt(address);
    const stored = await limitAttempt(context, attempt, (tx) => countTry(tx, target, clock.now()));
    return (await hashing(attempt, () => ifMatching(stored, code))) ?? refuseWrongCode();
  }

  const redeem = <Result>(code: StoredCode, work: (tx: Queryable) => Promise<Result>) =>
    db.transaction(async (tx) => ((await redeemCode(tx, code)) ? work(tx) : refuseWrongCode()));

  return {
    async sendConfirmation({ userId, address }) {
      if (!sendsMail) throw new Refusal("no_mail_server", "This server sends no mail.");
      const { email } = await readUser(db, userId);
      await send({ email, purpose: "confirm" }, address);
    },

    async confirmEmail({ userId, body, address }) {
      const { email } = await readUser(db, userId);
      const code = await verifyCode({ email, purpose: "confirm" }, body.code, address);
      await redeem(code, (tx) => confirmEmail(tx, code.userId));
    },

    async forgotPassword({ body: { email }, address }) {
      if (sendsMail)
        await withMinimumDuration(send({ email, purpose: "reset" }, address)).catch(ignoreLimit);
    },

    async resetPassword({ body: { email, password, ...body }, address }) {
      const code = await withMinimumDuration(
        verifyCode({ email, purpose: "reset" }, body.code, address),
      );
      const hash = await hashing(codeAttempt(address), () => hashPassword(password));
      const { userId } = code;
      return redeem(code, async (tx) => {
        await replacePassword(tx, { id: userId, email }, hash);
        return {
          token: await openSession(tx, userId, clock.now()),
          user: await readUser(tx, userId),
        };
      });
    },
  };
}
