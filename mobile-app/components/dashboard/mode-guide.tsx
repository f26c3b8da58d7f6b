import { AppText, Icon, Row, TitledPanel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { MODE_LOOKS } from "../status/vehicle-view";

export function ModeGuide() {
  const { t } = useCopy();
  return (
    <TitledPanel title={t("modes.title")}>
      {(["armed", "active_security", "stay_home"] as const).map((mode) => (
        <Row key={mode}>
          <Icon name={MODE_LOOKS[mode].icon} />
          <AppText variant="small" muted grow>
            <AppText variant="control">{t(`modes.names.${mode}`)}. </AppText>
            {t(`modes.lines.${mode}`)}
          </AppText>
        </Row>
      ))}
    </TitledPanel>
  );
}
