import { useCopy } from "@/composition/use-copy";
import { Pictogram, Row, TitledPanel, Words } from "@/design-system";
import { MODE_LOOKS } from "../fleet/vehicle-view";

export function ModeGuide() {
  const { t } = useCopy();
  return (
    <TitledPanel title={t("modes.title")}>
      {(["armed", "active_security", "stay_home"] as const).map((mode) => (
        <Row key={mode}>
          <Pictogram name={MODE_LOOKS[mode].icon} />
          <Words as="small" muted grow>
            <Words as="control">{t(`modes.names.${mode}`)}. </Words>
            {t(`modes.lines.${mode}`)}
          </Words>
        </Row>
      ))}
    </TitledPanel>
  );
}
