import type { VehicleState } from "@vanwarden/contract";
import { AppText, ICON_SIZE, Icon, Row, useColors } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export function SignalReadout({ state }: { state: VehicleState }) {
  const { t } = useCopy();
  const { muted } = useColors();
  return (
    <Row
      accessible
      role="img"
      gap="sm"
      aria-label={t("status.signal", { gsm: state.gsmLevel, sats: state.gpsSats })}
    >
      <Icon name="signal" size={ICON_SIZE.small} color={muted} />
      <AppText variant="mono" muted>
        {state.gsmLevel}/5
      </AppText>
      <Icon name="satellite-variant" size={ICON_SIZE.small} color={muted} />
      <AppText variant="mono" muted>
        {state.gpsSats}
      </AppText>
    </Row>
  );
}
