import { useMutation } from "@tanstack/react-query";
import type { Grant } from "@vanwarden/contract";
import { describeVehicles, type Ending } from "@/components/people/grant-view";
import { useGrantChanges } from "@/composition/use-grants";
import { useConfirm, useSnackbar } from "@/design-system";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

/** Ends one person's grants after a question. */
export function useGrantEnding(onLeft?: () => void) {
  const copy = useCopy();
  const { t } = copy;
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { revoke, leave } = useGrantChanges();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async ({ ending, grants }: { ending: Ending; grants: Grant[] }) =>
      ending === "leave" ? leave(grants).then(onLeft) : revoke(grants),
    onError: (error) => showSnackbar({ text: describeFailure(copy, error) }),
  });

  async function onEnd(ending: Ending, grants: Grant[]) {
    const widest = grants.find(({ vehicleId }) => !vehicleId) ?? grants[0];
    const question = {
      title: t(`people.end.${ending}.question`, { name: widest?.user?.displayName }),
      subtitle: widest && describeVehicles(copy, widest),
      body: t(`people.end.${ending}.detail`),
      confirmLabel: t(`people.end.${ending}.action`),
    };
    if (await confirm(question)) mutate({ ending, grants });
  }

  return { endingIds: isPending ? variables.grants.map(({ id }) => id) : [], onEnd };
}
