import { useNavigation } from "@react-navigation/native";
import { LANGUAGE_CHOICES, THEME_CHOICES, usePreferences } from "@/composition/preferences";
import { useSession } from "@/composition/session";
import { useProfile } from "@/composition/use-profile";
import {
  ActionButton,
  AppText,
  Column,
  GroupHeading,
  IconBadge,
  LinkRow,
  PageScroll,
  Panel,
  Row,
  SegmentedButtons,
  SIZE,
} from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useTestAlert } from "./hooks/use-test-alert";
import { AlertDeliveryNotice } from "./parts/alert-delivery-notice";
import { ConfirmEmailNotice } from "./parts/confirm-email-notice";
import { ConnectionNotice } from "./parts/connection-notice";
import { MeasurementChoices } from "./parts/measurement-choices";
import { Screen } from "./parts/screen";

export function AccountScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const profile = useProfile();
  const { end } = useSession();
  const { choices, choose } = usePreferences();
  const testAlert = useTestAlert();

  return (
    <Screen isRoot title={t("tabs.Account")}>
      <ConnectionNotice source={profile} />
      <PageScroll>
        <Panel>
          <Row>
            <IconBadge icon="account" tone="quiet" size={SIZE.button} />
            <Column gap="xs" grow>
              <AppText variant="title">{profile.data?.displayName ?? t("common.loading")}</AppText>
              <AppText variant="mono" muted>
                {profile.data?.email}
              </AppText>
            </Column>
          </Row>
        </Panel>
        <AlertDeliveryNotice />
        <ConfirmEmailNotice />
        <Panel>
          <ActionButton
            tone="quiet"
            icon="bell-ring"
            label={t("alerts.test.send")}
            {...testAlert}
          />
          <AppText variant="small" muted>
            {t("alerts.test.hint")}
          </AppText>
        </Panel>
        <Panel rows>
          <LinkRow
            icon="pencil"
            label={t("account.edit")}
            onPress={() => navigation.navigate("EditProfile")}
          />
          <LinkRow
            icon="key-variant"
            label={t("account.changePassword")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
          <LinkRow icon="logout" label={t("account.signOut")} onPress={() => end("user")} />
        </Panel>
        <GroupHeading title={t("account.theme")} />
        <SegmentedButtons
          label={t("account.theme")}
          value={choices.theme}
          onChange={(theme) => choose({ theme })}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
        />
        <GroupHeading title={t("account.language")} />
        <SegmentedButtons
          label={t("account.language")}
          value={choices.language}
          onChange={(language) => choose({ language })}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: t(`account.languages.${value}`),
          }))}
        />
        <MeasurementChoices />
        <GroupHeading title={t("account.data")} />
        <Panel rows>
          <LinkRow
            icon="trash-can-outline"
            label={t("account.delete")}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </Panel>
        <AppText variant="small" muted centered>
          {t("account.credit")}
        </AppText>
      </PageScroll>
    </Screen>
  );
}
