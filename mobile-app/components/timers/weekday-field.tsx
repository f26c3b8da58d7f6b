import { StyleSheet } from "react-native";
import {
  AppText,
  Field,
  ICON_SIZE,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Tappable,
  useColors,
} from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { WEEKDAYS, weekdayName } from "./timer-view";

type Props = { value: number[]; problem?: string; onChange(weekdays: number[]): void };

export function WeekdayField({ value, problem, onChange }: Props) {
  const copy = useCopy();
  const { tones } = useColors();
  const label = copy.t("timers.weekdays");
  const toggle = (day: number) =>
    onChange(WEEKDAYS.filter((each) => value.includes(each) !== (each === day)));

  function renderDay(day: number) {
    const isChosen = value.includes(day);
    const { fill, on } = isChosen ? tones.strong : tones.plain;
    return (
      <Tappable
        key={day}
        role="checkbox"
        aria-label={weekdayName(copy, day)}
        aria-checked={isChosen}
        onPress={() => toggle(day)}
        style={[styles.day, { backgroundColor: fill }]}
      >
        <AppText variant="control" color={on}>
          {weekdayName(copy, day)}
        </AppText>
        <Icon name={isChosen ? "check" : "minus"} size={ICON_SIZE.small} color={on} />
      </Tappable>
    );
  }

  return (
    <Field label={label} problem={problem}>
      {/* Where seven don't fit in a line, the weekend goes below as a whole. */}
      <Row wrap gap="xs" role="group" aria-label={label}>
        {[WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)].map((days) => (
          <Row key={days[0]} gap="xs" style={{ flexGrow: days.length }}>
            {days.map(renderDay)}
          </Row>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
