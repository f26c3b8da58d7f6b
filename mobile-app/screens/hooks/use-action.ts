import { useState } from "react";
import { useSnackbar } from "@/design-system";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

/** Button props for work that takes a moment: busy meanwhile, and a toast if it fails. */
export function useAction(work: () => Promise<unknown>) {
  const copy = useCopy();
  const showSnackbar = useSnackbar();
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async onPress() {
      setBusy(true);
      await work().catch((error) => showSnackbar({ text: describeFailure(copy, error) }));
      setBusy(false);
    },
  };
}
