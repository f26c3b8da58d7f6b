import type { TemporaryModeKind } from "@vanwarden/contract";
import { IconLine, Panel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export function ModeEffects({ kind, hasHeater }: { kind: TemporaryModeKind; hasHeater: boolean }) {
  const { t } = useCopy();
  return (
    <Panel>
      <IconLine icon="bell-off-outline" text={t(`temporaryMode.${kind}.muted`)} />
      <IconLine icon="bell-ring-outline" text={t(`temporaryMode.${kind}.kept`)} />
      {hasHeater && <IconLine icon="fire-off" text={t("temporaryMode.noHeater")} />}
      <IconLine icon="map-marker-check-outline" text={t("temporaryMode.afterwards")} />
    </Panel>
  );
}
