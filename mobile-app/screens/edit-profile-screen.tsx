import { useNavigation } from "@react-navigation/native";
import { profileChangeSchema } from "@vanwarden/contract";
import { z } from "zod";
import { FIELDS } from "@/components/forms/fields";
import { FormScreen } from "@/components/forms/form-screen";
import { TextForm } from "@/components/forms/text-form";
import { useCopy } from "@/composition/use-copy";
import { useChangeProfile, useProfile } from "@/composition/use-profile";

export function EditProfileScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const profile = useProfile().data;
  const changeProfile = useChangeProfile();
  const schema = profileChangeSchema
    .extend({ password: z.string().transform((typed) => typed || undefined) })
    .refine(({ email, password }) => email === profile?.email || password, { path: ["password"] });

  return (
    <FormScreen title={t("account.edit")}>
      <TextForm
        schema={schema}
        fields={{
          displayName: FIELDS.displayName,
          email: FIELDS.email,
          password: { ...FIELDS.password, hint: "fields.passwordForEmail" },
        }}
        initial={profile}
        submit={{ label: t("common.save") }}
        onSubmit={changeProfile}
        onDone={() => navigation.goBack()}
      />
    </FormScreen>
  );
}
