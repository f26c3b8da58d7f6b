import { useNavigation } from "@react-navigation/native";
import { forgotPasswordSchema } from "@vanwarden/contract";
import { FIELDS } from "@/components/forms/fields";
import { useAdapters } from "@/composition/adapters";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { TextForm } from "./parts/text-form";
import type { RouteProps } from "./routes";

export function ForgotPasswordScreen({ route }: RouteProps<"ForgotPassword">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const { backend } = useAdapters();
  return (
    <FormScreen title={t("mail.forgot.title")} intro={t("mail.forgot.intro")}>
      <TextForm
        schema={forgotPasswordSchema}
        fields={{ email: FIELDS.email }}
        stored={route.params}
        submit={{ label: t("mail.forgot.send") }}
        onSubmit={(body) => backend.call("forgotPassword", { body }).then(() => body)}
        onDone={(address) => navigation.navigate("ResetPassword", address)}
      />
    </FormScreen>
  );
}
