import { useMutation } from "@tanstack/react-query";
import type { Rental, RentalChange } from "@vanwarden/contract";
import { useState } from "react";
import { Keyboard } from "react-native";
import {
  defaultEntries,
  type RentalEntries,
  type RentalTask,
  readEntries,
} from "@/components/rentals/rental-entries";
import { RentalFields } from "@/components/rentals/rental-fields";
import { describeOverlap } from "@/components/rentals/rental-view";
import { useNow } from "@/composition/use-clock";
import { useRentalChanges, useRentals } from "@/composition/use-rentals";
import { ActionButton, AppText, FormOutcome, FormScroll, Notice } from "@/design-system";
import { newIdempotencyKey } from "@/domain/idempotency-key";
import { isAnswerLost, RequestError } from "@/domain/request-error";
import type { Copy } from "@/i18n/copy";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useLeaveGuard } from "../hooks/use-leave-guard";

type Props = {
  vehicleId: string;
  task: RentalTask;
  intro?: string;
  submitLabel: string;
  /** The key stays the same for as long as the entries do. */
  onSubmit(change: RentalChange, idempotencyKey: string): Promise<Rental>;
  onDone(rental: Rental): void;
};

function adviceOn(copy: Copy, error: unknown) {
  const other = error instanceof RequestError && error.failure?.rental;
  if (other) return describeOverlap(copy, other);
  return isAnswerLost(error) ? copy.t("advice.lostAnswer") : undefined;
}

const newDraft = (edits: Partial<RentalEntries>) => ({ edits, key: newIdempotencyKey() });

export function RentalForm({ vehicleId, task, intro, submitLabel, onSubmit, onDone }: Props) {
  const copy = useCopy();
  const now = useNow();
  const { store } = useRentalChanges();
  const known = useRentals(vehicleId, true).data?.pages.flatMap(({ items }) => items) ?? [];
  const neighbours = known.filter(({ id }) => id !== task.rental?.id);
  const [{ edits, key }, setDraft] = useState(() => newDraft({}));
  const [wasSent, setWasSent] = useState(false);
  const { change, problems, hasReturn } = readEntries(copy, { ...task, neighbours }, edits, now);
  const allowLeave = useLeaveGuard(Object.keys(edits).length > 0);

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => onSubmit(change, key).then(store),
  });

  function send() {
    setWasSent(true);
    if (Object.keys(problems).length > 0) return;
    Keyboard.dismiss();
    mutate(undefined, {
      onSuccess(rental) {
        allowLeave();
        onDone(rental);
      },
    });
  }

  return (
    <FormScroll>
      {intro ? <AppText muted>{intro}</AppText> : null}
      <RentalFields
        kind={task.kind}
        entries={{ ...defaultEntries(copy, task, now), ...edits }}
        problems={wasSent ? problems : {}}
        hasReturn={hasReturn}
        onEdit={(edit) => setDraft((draft) => newDraft({ ...draft.edits, ...edit }))}
      />
      {error && (
        <FormOutcome>
          <Notice
            tone="caution"
            icon="alert-circle-outline"
            title={describeFailure(copy, error)}
            detail={adviceOn(copy, error)}
          />
        </FormOutcome>
      )}
      <ActionButton label={submitLabel} busy={isPending} onPress={send} />
    </FormScroll>
  );
}
