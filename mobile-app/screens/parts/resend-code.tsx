import { useMutation } from "@tanstack/react-query";
import { ActionButton, useSnackbar } from "@/design-system";
import { failureCodeOf } from "@/domain/request-error";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

export function ResendCode({ send, sentText }: { send(): Promise<unknown>; sentText: string }) {
  const copy = useCopy();
  const showSnackbar = useSnackbar();
  const { isPending, mutate } = useMutation({
    mutationFn: () => send(),
    onSuccess: () => showSnackbar({ text: sentText }),
    onError(error) {
      const words = failureCodeOf(error) === "rate_limited" ? "mail.tooMany" : undefined;
      showSnackbar({ text: describeFailure(copy, error, words) });
    },
  });
  return (
    <ActionButton
      tone="plain"
      label={copy.t("mail.resend")}
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}
