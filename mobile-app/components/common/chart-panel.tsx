import type { ComponentProps } from "react";
import { AppText, Column, LineChart, Panel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export function ChartPanel(chart: ComponentProps<typeof LineChart>) {
  const { label, readout } = chart;
  const { t } = useCopy();
  return (
    <Panel>
      <Column gap="xs">
        <AppText variant="label" muted>
          {label}
        </AppText>
        <AppText aria-live="polite" variant="strong" muted={!readout}>
          {readout ?? t("trips.dragHint")}
        </AppText>
      </Column>
      <LineChart {...chart} />
    </Panel>
  );
}
