import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard } from "react-native";
import type { Problem } from "@/design-system";
import { isAnswerLost } from "@/domain/request-error";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useLeaveGuard } from "./use-leave-guard";

type Form<Request, Result> = {
  /** Absent while something is wrong with the entries. */
  request: Request | undefined;
  hasChanges: boolean;
  send(request: Request): Promise<Result>;
  onDone(result: Result): void;
  adviceOn?(error: Error): string | undefined;
};

/** Sends a form whose request is safe to repeat, and asks before it is left unsent. */
export function useSubmit<Request, Result>(form: Form<Request, Result>) {
  const { request, hasChanges, send, onDone, adviceOn } = form;
  const copy = useCopy();
  const allowLeave = useLeaveGuard(hasChanges);
  const [wasTried, setWasTried] = useState(false);
  // An answer may hold a secret, so none is kept.
  const { mutate, isPending, error } = useMutation({ mutationFn: send, gcTime: 0 });

  function onPress() {
    setWasTried(true);
    if (!request) return;
    Keyboard.dismiss();
    mutate(request, {
      onSuccess(result) {
        allowLeave();
        onDone(result);
      },
    });
  }

  function findProblem(): Problem | null {
    if (wasTried && !request) return { title: copy.t("common.checkEntries") };
    if (!error) return null;
    const detail = isAnswerLost(error) ? copy.t("advice.lostAnswer") : adviceOn?.(error);
    return { title: describeFailure(copy, error), detail };
  }

  return { wasTried, allowLeave, button: { problem: findProblem(), busy: isPending, onPress } };
}
