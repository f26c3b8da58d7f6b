import { useNavigation } from "@react-navigation/native";
import { profileChangeSchema } from "@vanwarden/contract";
import { z } from "zod";
import { PASSWORD_ADVICE } from "@/components/forms/advice";
import { FIELDS } from "@/components/forms/fields";
import { useChangeProfile, useProfile } from "@/composition/use-profile";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { TextForm } from "./parts/text-form";

export function EditProfileScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const profile = useProfile().data;
  const changeProfile = useChangeProfile();
  const schema = profileChangeSchema
    .pick({ displayName: true, email: true })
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
        stored={{ displayName: profile?.displayName, email: profile?.email }}
        submit={{ label: t("common.save") }}
        advice={PASSWORD_ADVICE}
        onSubmit={(_values, edits) => changeProfile(edits)}
        onDone={() => navigation.goBack()}
      />
    </FormScreen>
  );
}
