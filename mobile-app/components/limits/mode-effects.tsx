import type { TemporaryModeKind } from "@vanwarden/contract";
import { AppText, Icon, type IconName, Panel, Row } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export function ModeEffects({ kind, hasHeater }: { kind: TemporaryModeKind; hasHeater: boolean }) {
  const { t } = useCopy();
  const line = (icon: IconName, text: string) => (
    <Row>
      <Icon name={icon} />
      <AppText grow>{text}</AppText>
    </Row>
  );
  return (
    <Panel>
      {line("bell-off-outline", t(`temporaryMode.${kind}.muted`))}
      {line("bell-ring-outline", t(`temporaryMode.${kind}.kept`))}
      {hasHeater && line("fire-off", t("temporaryMode.noHeater"))}
      {line("map-marker-check-outline", t("temporaryMode.afterwards"))}
    </Panel>
  );
}
