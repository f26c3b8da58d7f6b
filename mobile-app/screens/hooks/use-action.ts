import { useMutation } from "@tanstack/react-query";
import { useSnackbar } from "@/design-system";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

/** Button props for work that takes a moment: busy meanwhile, and a snackbar if it fails. */
export function useAction(work: () => Promise<unknown>) {
  const copy = useCopy();
  const showSnackbar = useSnackbar();
  const { isPending, mutate } = useMutation({
    mutationFn: () => work(),
    onError: (error) => showSnackbar({ text: describeFailure(copy, error) }),
  });
  return { busy: isPending, onPress: () => mutate() };
}
