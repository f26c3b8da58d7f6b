import { toInstant } from "@vanwarden/contract";
import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import { Refusal } from "../platform/http/refusal";
import { queueTestAlert } from "./test-alert";

// A phone's token changes now and then. The older ones die at the relay, or fall off here.
const TOKENS_PER_SIGN_IN = 10;

export function deviceRoutes(
  { db, clock }: Context,
  delivers: boolean,
): Handlers<"registerDevice" | "sendTestAlert"> {
  return {
    registerDevice: ({ userId, sessionId, body: { token, platform, language } }) =>
      db.transaction(async (tx) => {
        const sessions = await tx.query("SELECT FROM sessions WHERE id = $1 FOR KEY SHARE", [
          sessionId,
        ]);
        if (sessions.length === 0) throw new Refusal("unauthorized", "Sign in first.");

        // The phone has changed hands, and pushes that wait for the last account go with the row.
        await tx.query(
          `DELETE FROM devices d USING sessions s
           WHERE d.token = $1 AND s.id = d.session_id AND s.user_id <> $2`,
          [token, userId],
        );
        await tx.query(
          `INSERT INTO devices (token, session_id, platform, language, registered_at)
           VALUES ($1, $2, $3, $4, $5)
           ON CONFLICT (token) DO UPDATE
             SET session_id = $2, platform = $3, language = $4, registered_at = $5`,
          [token, sessionId, platform, language, toInstant(clock.now())],
        );
        await tx.query(
          `DELETE FROM devices WHERE id IN (
             SELECT id FROM devices WHERE session_id = $1 ORDER BY registered_at DESC OFFSET $2
           )`,
          [sessionId, TOKENS_PER_SIGN_IN],
        );
        await tx.query("UPDATE users SET language = $2 WHERE id = $1 AND language <> $2", [
          userId,
          language,
        ]);
        return { delivers };
      }),

    async sendTestAlert(caller) {
      if (!delivers) throw new Refusal("no_push_relay", "This server has no push relay.");
      await db.transaction((tx) => queueTestAlert(tx, caller, clock.now()));
    },
  };
}
