import { useNavigation } from "@react-navigation/native";
import { mailCodeSchema } from "@vanwarden/contract";
import { CODE_ADVICE } from "@/components/forms/advice";
import { FIELDS } from "@/components/forms/fields";
import { useConfirmEmail, useProfile } from "@/composition/use-profile";
import { useServer } from "@/composition/use-server";
import { useSnackbar } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { ResendCode } from "./parts/resend-code";
import { TextForm } from "./parts/text-form";

export function ConfirmEmailScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  const showSnackbar = useSnackbar();
  const email = useProfile().data?.email;
  const confirmEmail = useConfirmEmail();
  return (
    <FormScreen title={t("mail.confirm.notice")} intro={t("mail.confirm.intro", { email })}>
      <TextForm
        schema={mailCodeSchema}
        fields={{ code: FIELDS.mailCode }}
        submit={{ label: t("mail.confirm.action") }}
        advice={CODE_ADVICE}
        onSubmit={({ code }) => confirmEmail(code)}
        onDone={() => {
          showSnackbar({ text: t("mail.confirm.done") });
          navigation.goBack();
        }}
      />
      <ResendCode send={() => call("sendConfirmation", {})} sentText={t("mail.resent")} />
    </FormScreen>
  );
}
