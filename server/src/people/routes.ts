import type { Handlers } from "../access/handlers";
import { forbidden, found } from "../platform/http/refusal";
import type { StepContext } from "../state/step-unit";
import { acceptInvitation, previewInvitation } from "./accept-invitation";
import { endGrants } from "./change-grants";
import { invite } from "./invite";
import { readVisibleGrants } from "./read-grants";

type GrantRoute = "createGrant" | "previewGrant" | "acceptGrant" | "listGrants" | "endGrant";

export function grantRoutes(context: StepContext, attempts: StepContext): Handlers<GrantRoute> {
  const { db, clock } = context;
  return {
    createGrant: (call) => invite(context, call),

    previewGrant: (call) => previewInvitation(attempts, call),

    acceptGrant: (call) => acceptInvitation(attempts, call),

    async listGrants({ userId, query }) {
      const visible = await readVisibleGrants(db, userId, query, clock.now());
      return visible.map(({ grant }) => grant);
    },

    async endGrant({ userId, id }) {
      const { mayEnd } = found(await readVisibleGrants(db, userId, { id }, clock.now()));
      if (!mayEnd) throw forbidden();
      await db.transaction((tx) => endGrants(tx, context, [id]));
    },
  };
}
