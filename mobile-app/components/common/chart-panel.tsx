import { type ComponentProps, useMemo } from "react";
import { AppText, Column, LineChart, Panel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

type Props = ComponentProps<typeof LineChart> & {
  /** From metric. Done before drawing, so that the axis gets round values. */
  convertY?(value: number): number;
};

export function ChartPanel({ convertY = Number, points, ...chart }: Props) {
  const { label, readout } = chart;
  const { t } = useCopy();
  const converted = useMemo(
    () =>
      points.map(({ y, low, high, ...point }) => ({
        ...point,
        y: convertY(y),
        low: convertY(low),
        high: convertY(high),
      })),
    [points, convertY],
  );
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
      <LineChart {...chart} points={converted} />
    </Panel>
  );
}
