import type { Rental, RentalChange } from "@vanwarden/contract";
import { useState } from "react";
import { SubmitButton } from "@/components/forms/submit-button";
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
import { AppText, FormScroll } from "@/design-system";
import { newIdempotencyKey } from "@/domain/idempotency-key";
import { RequestError } from "@/domain/request-error";
import type { Copy } from "@/i18n/copy";
import { useCopy } from "@/i18n/use-copy";
import { useSubmit } from "../hooks/use-submit";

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
  return other ? describeOverlap(copy, other) : undefined;
}

const newDraft = (edits: Partial<RentalEntries>) => ({ edits, key: newIdempotencyKey() });

export function RentalForm({ vehicleId, task, intro, submitLabel, onSubmit, onDone }: Props) {
  const copy = useCopy();
  const now = useNow();
  const { store } = useRentalChanges();
  const known = useRentals(vehicleId, true).data?.pages.flatMap(({ items }) => items) ?? [];
  const neighbours = known.filter(({ id }) => id !== task.rental?.id);
  const [{ edits, key }, setDraft] = useState(() => newDraft({}));
  const { change, problems, hasReturn } = readEntries(copy, { ...task, neighbours }, edits, now);
  const { wasTried, button } = useSubmit({
    request: Object.keys(problems).length === 0 ? change : undefined,
    hasChanges: Object.keys(edits).length > 0,
    send: (request) => onSubmit(request, key).then(store),
    adviceOn: (error) => adviceOn(copy, error),
    onDone,
  });

  return (
    <FormScroll>
      {intro ? <AppText muted>{intro}</AppText> : null}
      <RentalFields
        kind={task.kind}
        entries={{ ...defaultEntries(copy, task, now), ...edits }}
        problems={wasTried ? problems : {}}
        hasReturn={hasReturn}
        onEdit={(edit) => setDraft((draft) => newDraft({ ...draft.edits, ...edit }))}
      />
      <SubmitButton label={submitLabel} {...button} />
    </FormScroll>
  );
}
