import type { MetricKind, SteppedRange } from "@vanwarden/contract";
import { useCopy } from "@/i18n/use-copy";
import { NumberField } from "./number-field";

type Props = {
  label: string;
  kind: MetricKind;
  range: SteppedRange;
  value: number;
  note?: string;
  onChange(value: number): void;
};

/** Takes and gives metric values, and steps through round ones in the person's miles or °F. */
export function MeasureField({
  kind,
  range: { min, max, step },
  value,
  onChange,
  ...texts
}: Props) {
  const { formats } = useCopy();
  const { fromMetric, toMetric } = formats.conversions[kind];
  return (
    <NumberField
      {...texts}
      range={{
        min: Math.ceil(fromMetric(min) / step) * step,
        max: Math.floor(fromMetric(max) / step) * step,
        step,
      }}
      value={Number(fromMetric(value).toFixed(1))}
      shown={formats[kind](value)}
      onChange={(next) => onChange(Number(toMetric(next).toFixed(2)))}
    />
  );
}
