import { useNavigation } from "@react-navigation/native";
import { passwordChangeSchema } from "@vanwarden/contract";
import { FIELDS } from "@/components/forms/fields";
import { FormScreen } from "@/components/forms/form-screen";
import { TextForm } from "@/components/forms/text-form";
import { useCopy } from "@/composition/use-copy";
import { useServer } from "@/composition/use-server";
import { useSnackbar } from "@/design-system";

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
        onSubmit={(body) => call("changePassword", { body })}
        onDone={() => {
          showSnackbar({ text: t("account.passwordChanged") });
          navigation.goBack();
        }}
      />
    </FormScreen>
  );
}
