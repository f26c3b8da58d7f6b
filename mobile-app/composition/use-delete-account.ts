import type { RouteInput } from "@vanwarden/contract";
import { useEffect, useEffectEvent, useRef } from "react";
import { failureCodeOf, isAnswerLost } from "@/domain/request-error";
import { useConnection } from "./connection";
import { useSession } from "./session";
import { useServer } from "./use-server";

/**
 * A deleted account can't be asked about. So when the answer is lost, it counts as deleted if the
 * sign-in, which was good when the request left, ends while the user is still on this screen.
 */
export function useDeleteAccount(onDeleted: () => void) {
  const call = useServer();
  const isLive = useConnection() === "live";
  const { account, end } = useSession();
  const isUnanswered = useRef(false);

  function finish() {
    isUnanswered.current = false;
    onDeleted();
    void end("user");
  }

  function finishIfSignedOut() {
    if (isUnanswered.current && account?.cache.isErased()) finish();
  }

  const onLeave = useEffectEvent(finishIfSignedOut);
  useEffect(() => () => onLeave(), []);

  return async (body: RouteInput<"deleteAccount">["body"]) => {
    try {
      await call("deleteAccount", { body });
      finish();
    } catch (error) {
      if (isAnswerLost(error)) isUnanswered.current ||= isLive;
      else if (failureCodeOf(error) !== "unauthorized") isUnanswered.current = false;
      finishIfSignedOut();
      throw error;
    }
  };
}
