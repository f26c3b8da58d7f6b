import { MINUTE_MS, type TemporaryModeKind } from "@vanwarden/contract";
import { describeMoment } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { DurationField } from "./duration-field";
import { DAY_MIN, HOUR_MIN } from "./limit-view";

const HOURS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 14, 16, 18, 21, 24, 30, 36].map(
  (hours) => hours * HOUR_MIN,
);
const STEPS = {
  ferry: [HOUR_MIN / 2, ...HOURS, ...[2, 3, 3.5].map((days) => days * DAY_MIN)],
  workshop: [...HOURS, ...[2, 3, 4, 5, 7, 10, 14, 21, 28].map((days) => days * DAY_MIN)],
};

export const USUAL_MINUTES = { ferry: 3 * HOUR_MIN, workshop: 10 * HOUR_MIN };

type Props = {
  kind: TemporaryModeKind;
  now: number;
  minutes: number;
  onChange(minutes: number): void;
};

export function ModeEndField({ kind, now, ...field }: Props) {
  const copy = useCopy();
  const time = describeMoment(copy, now + field.minutes * MINUTE_MS, now);
  return (
    <DurationField
      label={copy.t("common.duration")}
      note={copy.t("temporaryMode.ends", { time })}
      steps={STEPS[kind]}
      {...field}
    />
  );
}
