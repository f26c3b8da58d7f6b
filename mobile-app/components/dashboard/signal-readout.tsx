import type { VehicleState } from "@vanwarden/contract";
import { useCopy } from "@/composition/use-copy";
import { ICON, Pictogram, Row, useInks, Words } from "@/design-system";
import { useDoubt } from "../fleet/use-doubt";

export function SignalReadout({ state }: { state: VehicleState | null }) {
  const { t } = useCopy();
  const { muted } = useInks();
  if (useDoubt(state) || !state) return null;
  return (
    <Row
      accessible
      role="img"
      gap="tight"
      aria-label={t("status.signal", { gsm: state.gsmLevel, sats: state.gpsSats })}
    >
      <Pictogram name="signal" size={ICON.small} color={muted} />
      <Words as="mono" muted>
        {state.gsmLevel}/5
      </Words>
      <Pictogram name="satellite-variant" size={ICON.small} color={muted} />
      <Words as="mono" muted>
        {state.gpsSats}
      </Words>
    </Row>
  );
}
