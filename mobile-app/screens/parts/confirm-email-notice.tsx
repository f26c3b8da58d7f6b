import { useNavigation } from "@react-navigation/native";
import { useSendsMail } from "@/composition/use-mail";
import { useProfile } from "@/composition/use-profile";
import { Notice } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export function ConfirmEmailNotice() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const profile = useProfile().data;
  if (!useSendsMail() || !profile || profile.emailConfirmed) return null;
  return (
    <Notice
      tone="caution"
      icon="email-outline"
      title={t("mail.confirm.notice")}
      detail={t("mail.confirm.why")}
      action={{
        label: t("mail.confirm.action"),
        onPress: () => navigation.navigate("ConfirmEmail"),
      }}
    />
  );
}
