import { useNavigation } from "@react-navigation/native";
import { passwordChangeSchema } from "@vanwarden/contract";
import { PASSWORD_ADVICE } from "@/components/forms/advice";
import { FIELDS } from "@/components/forms/fields";
import { useServer } from "@/composition/use-server";
import { useSnackbar } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { TextForm } from "./parts/text-form";

export function ChangePasswordScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  const showSnackbar = useSnackbar();
  return (
    <FormScreen title={t("account.changePassword")} intro={t("account.changePasswordIntro")}>
      <TextForm
        schema={passwordChangeSchema}
        fields={{
          password: { ...FIELDS.password, label: "fields.currentPassword" },
          newPassword: FIELDS.newPassword,
        }}
        submit={{ label: t("account.changePassword") }}
        advice={PASSWORD_ADVICE}
        onSubmit={(body) => call("changePassword", { body })}
        onDone={() => {
          showSnackbar({ text: t("account.passwordChanged") });
          navigation.goBack();
        }}
      />
    </FormScreen>
  );
}
