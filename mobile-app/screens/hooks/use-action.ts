import { useMutation } from "@tanstack/react-query";
import { type Question, useConfirm, useSnackbar } from "@/design-system";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

/** Button props for work that takes a moment: busy meanwhile, and a snackbar if it fails. */
export function useAction(work: () => Promise<unknown>, question?: Question) {
  const confirm = useConfirm();
  const copy = useCopy();
  const showSnackbar = useSnackbar();
  const { isPending, mutate } = useMutation({
    mutationFn: () => work(),
    onError: (error) => showSnackbar({ text: describeFailure(copy, error) }),
  });

  async function onPress() {
    if (!question || (await confirm(question))) mutate();
  }

  return { busy: isPending, onPress };
}
