import { useSendTestAlert } from "@/composition/use-alert-delivery";
import { useSnackbar } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "./use-action";

export function useTestAlert() {
  const { t } = useCopy();
  const showSnackbar = useSnackbar();
  const send = useSendTestAlert();
  return useAction(async () => showSnackbar({ text: t(`alerts.test.${await send()}`) }));
}
