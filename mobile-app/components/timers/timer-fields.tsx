import { HEATER_MINUTES, TIMER_LIMITS } from "@vanwarden/contract";
import { AppText, Panel, SegmentedButtons, TextField } from "@/design-system";
import { timeZoneName, withUnit } from "@/i18n/formats";
import { useCopy } from "@/i18n/use-copy";
import { DayField } from "../dates/day-field";
import { NumberField } from "../forms/number-field";
import { latestEnd, type TimerDraft, type TimerProblems } from "./timer-draft";

import { WeekdayField } from "./weekday-field";

type Props = {
  draft: TimerDraft;
  problems: TimerProblems;
  /** If the phone is in another, there is a choice between the two. */
  savedZone: string;
  now: number;
  onChange(name: keyof TimerDraft, value: TimerDraft[keyof TimerDraft]): void;
};

export function TimerFields({ draft, problems, savedZone, now, onChange }: Props) {
  const { t, formats } = useCopy();
  return (
    <>
      <TextField
        label={t("timers.time")}
        value={draft.time}
        onChangeText={(text) => onChange("time", text)}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        selectTextOnFocus
        hint={t("timers.zoneHint", { zone: timeZoneName(draft.timeZone) })}
        problem={problems.time}
      />
      {savedZone !== formats.timeZone && (
        <SegmentedButtons
          wraps
          label={t("timers.zone")}
          value={draft.timeZone}
          onChange={(zone) => onChange("timeZone", zone)}
          options={[savedZone, formats.timeZone].map((value) => ({
            value,
            label: timeZoneName(value),
          }))}
        />
      )}
      <WeekdayField
        value={draft.weekdays}
        problem={problems.weekdays}
        onChange={(days) => onChange("weekdays", days)}
      />
      <Panel>
        <NumberField
          label={t("common.duration")}
          range={HEATER_MINUTES}
          value={draft.minutes}
          shown={formats.minutes(draft.minutes)}
          onChange={(minutes) => onChange("minutes", minutes)}
        />
      </Panel>
      <DayField
        label={t("timers.lastDay")}
        value={draft.lastDay}
        onChangeText={(text) => onChange("lastDay", text)}
        hint={t("timers.lastDayHint", { day: formats.typedDay(latestEnd(now)) })}
        problem={problems.lastDay}
      />
      <AppText variant="small" muted>
        {t("timers.onlyHere", { distance: withUnit(formats.metres(TIMER_LIMITS.movedM)) })}
      </AppText>
      <AppText variant="control">{t("heater.garage")}</AppText>
    </>
  );
}
