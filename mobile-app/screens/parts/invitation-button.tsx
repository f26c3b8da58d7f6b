import { useNavigation } from "@react-navigation/native";
import { ActionButton } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export function InvitationButton() {
  const { t } = useCopy();
  const navigation = useNavigation();
  return (
    <ActionButton
      tone="plain"
      icon="email-open-outline"
      label={t("join.entry")}
      onPress={() => navigation.navigate("Join")}
    />
  );
}
