import { useCopy } from "@/i18n/use-copy";
import { NumberField } from "../forms/number-field";
import { describeDuration } from "./limit-view";

type Props = {
  label: string;
  note?: string;
  steps: number[];
  minutes: number;
  onChange(minutes: number): void;
};

/** One slider from minutes to weeks, in steps that grow. */
export function DurationField({ steps, minutes, onChange, ...texts }: Props) {
  const copy = useCopy();
  return (
    <NumberField
      {...texts}
      range={{ min: 0, max: steps.length - 1, step: 1 }}
      value={steps.filter((step) => step < minutes).length}
      shown={describeDuration(copy, minutes)}
      onChange={(index) => onChange(steps[index] ?? minutes)}
    />
  );
}
