import { useNavigation } from "@react-navigation/native";
import { credentialsSchema } from "@vanwarden/contract";
import { useRef } from "react";
import { BrandMark } from "@/components/account/brand-mark";
import { FIELDS } from "@/components/forms/fields";
import { useAdapters } from "@/composition/adapters";
import { useOpenedInvitation } from "@/composition/opened-invitation";
import { useSession } from "@/composition/session";
import { useSendsMail } from "@/composition/use-mail";
import {
  ActionButton,
  AppText,
  Column,
  FormScroll,
  Notice,
  Page,
  SPACING,
  TextButton,
} from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { TextForm } from "./parts/text-form";

export function SignInScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const { backend } = useAdapters();
  const { begin, wasRevoked } = useSession();
  const invitation = useOpenedInvitation();
  const sendsMail = useSendsMail();
  const triedEmail = useRef("");

  return (
    <Page>
      <FormScroll>
        <Column gap="sm" style={{ alignItems: "center", paddingVertical: SPACING.xl }}>
          <BrandMark />
          <AppText role="heading" variant="display">
            {t("signIn.brand")}
          </AppText>
          <AppText muted centered>
            {t("signIn.tagline")}
          </AppText>
        </Column>
        {wasRevoked && <Notice tone="caution" icon="bell-off" title={t("failures.unauthorized")} />}
        {invitation.code !== null && (
          <Notice
            tone="safe"
            icon="email-open-outline"
            title={t("join.waiting")}
            detail={t("join.waitingDetail")}
          />
        )}
        <TextForm
          schema={credentialsSchema}
          fields={{ email: FIELDS.email, password: FIELDS.password }}
          submit={{ label: t("signIn.submit") }}
          refusals={{ unauthorized: "signIn.wrong" }}
          advice={{ rate_limited: sendsMail ? "mail.forgot.lockAdvice" : "advice.newPassword" }}
          onSubmit={async (body) => {
            triedEmail.current = body.email;
            await begin(await backend.call("signIn", { body }));
          }}
        />
        <ActionButton
          tone="plain"
          label={t("signIn.create")}
          onPress={() => navigation.navigate("CreateAccount")}
        />
        {sendsMail ? (
          <TextButton
            icon="help-circle-outline"
            label={t("mail.forgot.title")}
            onPress={() => navigation.navigate("ForgotPassword", { email: triedEmail.current })}
          />
        ) : (
          <AppText variant="small" muted centered>
            {t("signIn.forgot")}
          </AppText>
        )}
      </FormScroll>
    </Page>
  );
}
