import { passwordResetSchema } from "@vanwarden/contract";
import { useMemo } from "react";
import { CODE_ADVICE } from "@/components/forms/advice";
import { FIELDS } from "@/components/forms/fields";
import { useAdapters } from "@/composition/adapters";
import { useSession } from "@/composition/session";
import { AppText, useSnackbar } from "@/design-system";
import { createPasswordReset } from "@/domain/password-reset";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { ResendCode } from "./parts/resend-code";
import { TextForm } from "./parts/text-form";
import type { RouteProps } from "./routes";

export function ResetPasswordScreen({ route }: RouteProps<"ResetPassword">) {
  const { t } = useCopy();
  const { backend } = useAdapters();
  const { begin } = useSession();
  const showSnackbar = useSnackbar();
  const reset = useMemo(() => createPasswordReset(backend), [backend]);
  const { email } = route.params;
  return (
    <FormScreen title={t("mail.reset.title")} intro={t("mail.reset.intro", { email })}>
      <TextForm
        schema={passwordResetSchema.omit({ email: true })}
        fields={{ code: FIELDS.mailCode, password: FIELDS.newPassword }}
        submit={{ label: t("mail.reset.title") }}
        advice={CODE_ADVICE}
        onSubmit={async (values) => begin(await reset({ ...values, email }))}
        onDone={() => showSnackbar({ text: t("account.passwordChanged") })}
      />
      <ResendCode
        send={() => backend.call("forgotPassword", { body: { email } })}
        sentText={t("mail.reset.askedAgain")}
      />
      <AppText variant="small" muted centered>
        {t("mail.reset.noMail")}
      </AppText>
    </FormScreen>
  );
}
