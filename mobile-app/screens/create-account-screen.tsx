import { registrationSchema } from "@vanwarden/contract";
import { FIELDS } from "@/components/forms/fields";
import { FormScreen } from "@/components/forms/form-screen";
import { TextForm } from "@/components/forms/text-form";
import { useAdapters } from "@/composition/adapters";
import { useSession } from "@/composition/session";
import { useCopy } from "@/composition/use-copy";

export function CreateAccountScreen() {
  const { t } = useCopy();
  const { backend } = useAdapters();
  const { begin } = useSession();
  return (
    <FormScreen title={t("signIn.create")}>
      <TextForm
        schema={registrationSchema}
        fields={{
          displayName: FIELDS.displayName,
          email: FIELDS.email,
          password: { ...FIELDS.newPassword, label: "fields.password" },
        }}
        submit={{ label: t("signIn.create") }}
        onSubmit={async (body) => begin(await backend.call("register", { body }))}
      />
    </FormScreen>
  );
}
