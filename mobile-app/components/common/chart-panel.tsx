import type { ComponentProps } from "react";
import { AppText, Column, LineChart, Panel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

/** `readout` puts the chosen point into words. */
export function ChartPanel({
  readout,
  ...chart
}: ComponentProps<typeof LineChart> & { readout?: string }) {
  const { t } = useCopy();
  return (
    <Panel>
      <Column gap="xs">
        <AppText variant="label" muted>
          {chart.label}
        </AppText>
        <AppText aria-live="polite" variant="strong" muted={!readout}>
          {readout ?? t("trips.dragHint")}
        </AppText>
      </Column>
      <LineChart {...chart} />
    </Panel>
  );
}
