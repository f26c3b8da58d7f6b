import { useNavigation } from "@react-navigation/native";
import { credentialsSchema } from "@vanwarden/contract";
import { BrandMark } from "@/components/account/brand-mark";
import { FIELDS } from "@/components/forms/fields";
import { TextForm } from "@/components/forms/text-form";
import { useAdapters } from "@/composition/adapters";
import { useSession } from "@/composition/session";
import { useCopy } from "@/composition/use-copy";
import { ActionButton, Column, FormScroller, GAP, Notice, Page, Words } from "@/design-system";

export function SignInScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const { backend } = useAdapters();
  const { begin, wasRevoked } = useSession();

  return (
    <Page>
      <FormScroller>
        <Column gap="tight" style={{ alignItems: "center", paddingVertical: GAP.far }}>
          <BrandMark />
          <Words role="heading" as="display">
            {t("signIn.brand")}
          </Words>
          <Words muted centered>
            {t("signIn.tagline")}
          </Words>
        </Column>
        {wasRevoked && <Notice tone="caution" icon="bell-off" title={t("failures.unauthorized")} />}
        <TextForm
          schema={credentialsSchema}
          fields={{ email: FIELDS.email, password: FIELDS.password }}
          submit={{ label: t("signIn.submit") }}
          refusals={{ unauthorized: "signIn.wrong" }}
          onSubmit={async (body) => begin(await backend.call("signIn", { body }))}
        />
        <ActionButton
          tone="plain"
          label={t("signIn.create")}
          onPress={() => navigation.navigate("CreateAccount")}
        />
        <Words as="small" muted centered>
          {t("signIn.forgot")}
        </Words>
      </FormScroller>
    </Page>
  );
}
