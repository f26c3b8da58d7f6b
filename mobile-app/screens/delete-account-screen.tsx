import { accountDeletionSchema } from "@vanwarden/contract";
import { FIELDS } from "@/components/forms/fields";
import { useSession } from "@/composition/session";
import { useServer } from "@/composition/use-server";
import { useSnackbar } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { TextForm } from "./parts/text-form";

export function DeleteAccountScreen() {
  const { t } = useCopy();
  const call = useServer();
  const showSnackbar = useSnackbar();
  const { end } = useSession();
  return (
    <FormScreen title={t("account.delete")} intro={t("account.deleteIntro")}>
      <TextForm
        schema={accountDeletionSchema}
        fields={{ password: FIELDS.password }}
        submit={{ label: t("account.deleteConfirm") }}
        onSubmit={(body) => call("deleteAccount", { body })}
        onDone={() => {
          showSnackbar({ text: t("account.deleted") });
          void end("user");
        }}
      />
    </FormScreen>
  );
}
