import type { ComponentProps } from "react";
import { useCopy } from "@/composition/use-copy";
import { Column, LineChart, Panel, Words } from "@/design-system";

/** `readout` puts the chosen point into words. */
export function ChartPanel({
  readout,
  ...chart
}: ComponentProps<typeof LineChart> & { readout?: string }) {
  const { t } = useCopy();
  return (
    <Panel>
      <Column gap="hair">
        <Words as="label" muted>
          {chart.label}
        </Words>
        <Words aria-live="polite" as="strong" muted={!readout}>
          {readout ?? t("trips.dragHint")}
        </Words>
      </Column>
      <LineChart {...chart} />
    </Panel>
  );
}
