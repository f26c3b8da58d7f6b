import { useCopy } from "@/i18n/use-copy";
import { NumberField } from "../forms/number-field";

export const HOUR_MIN = 60;
export const DAY_MIN = 24 * HOUR_MIN;

type Props = {
  label: string;
  note?: string;
  steps: number[];
  minutes: number;
  onChange(minutes: number): void;
};

/** One slider from minutes to weeks, in steps that grow. */
export function DurationField({ steps, minutes, onChange, ...texts }: Props) {
  const { t, formats } = useCopy();
  const [per, unit] = minutes > 2 * DAY_MIN ? [DAY_MIN, t("limits.days")] : [HOUR_MIN, "h"];
  return (
    <NumberField
      {...texts}
      range={{ min: 0, max: steps.length - 1, step: 1 }}
      value={steps.filter((step) => step < minutes).length}
      shown={
        minutes < HOUR_MIN
          ? formats.minutes(minutes)
          : { value: formats.number(minutes / per), unit }
      }
      onChange={(index) => onChange(steps[index] ?? minutes)}
    />
  );
}
