import { useCopy } from "@/composition/use-copy";
import { Glyph, Group, Row, Words } from "@/design-system";
import { MODE_LOOKS } from "../fleet/vehicle-view";

export function ModeGuide() {
  const { t } = useCopy();
  return (
    <Group title={t("modes.title")}>
      {(["armed", "active_security", "stay_home"] as const).map((mode) => (
        <Row key={mode}>
          <Glyph name={MODE_LOOKS[mode].icon} />
          <Words as="small" muted grow>
            <Words as="control">{t(`modes.names.${mode}`)}. </Words>
            {t(`modes.lines.${mode}`)}
          </Words>
        </Row>
      ))}
    </Group>
  );
}
