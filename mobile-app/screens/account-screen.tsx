import { useNavigation } from "@react-navigation/native";
import { AlertReachNotice } from "@/components/account/alert-reach-notice";
import { Screen } from "@/components/shell/screen";
import { StaleNotice } from "@/components/shell/stale-notice";
import { LANGUAGE_CHOICES, THEME_CHOICES, usePreferences } from "@/composition/preferences";
import { useSession } from "@/composition/session";
import { useCopy } from "@/composition/use-copy";
import { useProfile } from "@/composition/use-profile";
import {
  ChoiceBar,
  Column,
  GroupHeading,
  LinkLine,
  Panel,
  Roundel,
  Row,
  Scroller,
  SIZE,
  Words,
} from "@/design-system";

export function AccountScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const profile = useProfile();
  const { end } = useSession();
  const { choices, choose } = usePreferences();

  return (
    <Screen isRoot title={t("tabs.Account")}>
      <StaleNotice source={profile} />
      <Scroller>
        <Panel>
          <Row>
            <Roundel icon="account" tone="quiet" size={SIZE.button} />
            <Column gap="hair" grow>
              <Words as="title">{profile.data?.displayName ?? t("common.loading")}</Words>
              <Words as="mono" muted>
                {profile.data?.email}
              </Words>
            </Column>
          </Row>
        </Panel>
        <AlertReachNotice />
        <Panel lines>
          <LinkLine
            icon="pencil"
            label={t("account.edit")}
            onPress={() => navigation.navigate("EditProfile")}
          />
          <LinkLine
            icon="key-variant"
            label={t("account.changePassword")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
          <LinkLine icon="logout" label={t("account.signOut")} onPress={() => end("user")} />
        </Panel>
        <GroupHeading title={t("account.theme")} />
        <ChoiceBar
          label={t("account.theme")}
          value={choices.theme}
          onChange={(theme) => choose({ theme })}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
        />
        <GroupHeading title={t("account.language")} />
        <ChoiceBar
          label={t("account.language")}
          value={choices.language}
          onChange={(language) => choose({ language })}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: t(`account.languages.${value}`),
          }))}
        />
        <GroupHeading title={t("account.data")} />
        <Panel lines>
          <LinkLine
            icon="trash-can-outline"
            label={t("account.delete")}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </Panel>
        <Words as="small" muted centered>
          {t("account.credit")}
        </Words>
      </Scroller>
    </Screen>
  );
}
