import type { Capabilities } from "@vanwarden/contract";
import { AppText, Icon, Row, TitledPanel } from "@/design-system";
import { modesOf } from "@/domain/abilities";
import { useCopy } from "@/i18n/use-copy";
import { explainMode, MODE_LOOKS } from "../status/vehicle-view";

export function ModeGuide({ capabilities }: { capabilities: Capabilities }) {
  const copy = useCopy();
  const { t } = copy;
  return (
    <TitledPanel title={t("modes.title")}>
      {modesOf(capabilities).map((mode) => (
        <Row key={mode}>
          <Icon name={MODE_LOOKS[mode].icon} />
          <AppText variant="small" muted grow>
            <AppText variant="control">{t(`modes.names.${mode}`)}. </AppText>
            {explainMode(copy, mode, capabilities)}
          </AppText>
        </Row>
      ))}
      {!capabilities.staysConnected && (
        <AppText variant="small" muted>
          {t("tracker.silenceIsNormal")}
        </AppText>
      )}
    </TitledPanel>
  );
}
