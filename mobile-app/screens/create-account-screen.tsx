import { registrationSchema } from "@vanwarden/contract";
import { LOST_ANSWER_ADVICE } from "@/components/forms/advice";
import { FIELDS } from "@/components/forms/fields";
import { useAdapters } from "@/composition/adapters";
import { useSession } from "@/composition/session";
import { createAccount } from "@/domain/create-account";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { TextForm } from "./parts/text-form";

export function CreateAccountScreen() {
  const { t, language } = useCopy();
  const { backend } = useAdapters();
  const { begin } = useSession();
  return (
    <FormScreen title={t("signIn.create")}>
      <TextForm
        schema={registrationSchema.omit({ language: true })}
        fields={{
          displayName: FIELDS.displayName,
          email: FIELDS.email,
          password: { ...FIELDS.newPassword, label: "fields.password" },
        }}
        submit={{ label: t("signIn.create") }}
        advice={LOST_ANSWER_ADVICE}
        onSubmit={async (body) => begin(await createAccount(backend, { ...body, language }))}
      />
    </FormScreen>
  );
}
