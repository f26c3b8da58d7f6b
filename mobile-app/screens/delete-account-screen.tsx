import { accountDeletionSchema } from "@vanwarden/contract";
import { PASSWORD_ADVICE } from "@/components/forms/advice";
import { FIELDS } from "@/components/forms/fields";
import { useDeleteAccount } from "@/composition/use-delete-account";
import { AppText, useSnackbar } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { TextForm } from "./parts/text-form";

export function DeleteAccountScreen() {
  const { t } = useCopy();
  const showSnackbar = useSnackbar();
  const deleteAccount = useDeleteAccount(() => showSnackbar({ text: t("account.deleted") }));
  return (
    <FormScreen title={t("account.delete")} intro={t("account.deleteIntro")}>
      <AppText muted>{t("removal.accountCards")}</AppText>
      <TextForm
        schema={accountDeletionSchema}
        fields={{ password: FIELDS.password }}
        submit={{ label: t("account.deleteConfirm") }}
        advice={PASSWORD_ADVICE}
        onSubmit={deleteAccount}
      />
    </FormScreen>
  );
}
