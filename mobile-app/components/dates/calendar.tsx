import { useCalendars } from "expo-localization";
import { useWindowDimensions, View } from "react-native";
import CalendarPicker from "react-native-calendar-picker";
import { IconBadge, SIZE, SPACING, TYPOGRAPHY, useColors } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

type Props = {
  first?: number;
  last?: number;
  picksRange?: boolean;
  onPick(day: number, edge: "first" | "last"): void;
};

// 1 January 2023 was a Sunday.
const dayOf2023 = (month: number, day: number) => new Date(2023, month, day, 12).getTime();

export function Calendar({ first, last, picksRange, onPick }: Props) {
  const { t, formats } = useCopy();
  const { text, muted, tones } = useColors();
  const [{ firstWeekday }] = useCalendars();
  const startsOnMonday = firstWeekday !== 1;
  const width =
    Math.min(SIZE.dialog, useWindowDimensions().width - 2 * SPACING.md) - 2 * SPACING.lg;
  const arrow = (label: string, icon: "chevron-left" | "chevron-right") => (
    <View accessible role="img" aria-label={label}>
      <IconBadge icon={icon} tone="quiet" size={SIZE.target} />
    </View>
  );

  return (
    <CalendarPicker
      width={width}
      allowRangeSelection={picksRange}
      allowBackwardRangeSelect={picksRange}
      initialDate={new Date(first ?? Date.now())}
      selectedStartDate={first === undefined ? undefined : new Date(first)}
      selectedEndDate={last === undefined ? undefined : new Date(last)}
      // It reports a missing end as a null date.
      onDateChange={(date: Date | null, type) =>
        date && onPick(date.getTime(), type === "END_DATE" ? "last" : "first")
      }
      startFromMonday={startsOnMonday}
      weekdays={Array.from({ length: 7 }, (_, index) =>
        formats.weekday(dayOf2023(0, index + (startsOnMonday ? 2 : 1))),
      )}
      months={Array.from({ length: 12 }, (_, month) => formats.month(dayOf2023(month, 1)))}
      selectMonthTitle=""
      selectYearTitle={t("dates.year")}
      previousComponent={arrow(t("dates.previous"), "chevron-left")}
      nextComponent={arrow(t("dates.next"), "chevron-right")}
      textStyle={{
        color: text,
        fontFamily: TYPOGRAPHY.strong.fontFamily,
        fontSize: TYPOGRAPHY.control.fontSize,
      }}
      disabledDatesTextStyle={{ color: muted }}
      dayLabelsWrapper={{ borderTopWidth: 0, borderBottomWidth: 0 }}
      todayBackgroundColor={tones.quiet.fill}
      todayTextStyle={{ color: text }}
      selectedDayColor={tones.safe.fill}
      selectedDayStyle={{ backgroundColor: tones.safe.fill }}
      selectedDayTextColor={tones.safe.on}
    />
  );
}
