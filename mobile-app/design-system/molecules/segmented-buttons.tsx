import { View } from "react-native";
import { AppText } from "../atoms/app-text";
import { Tappable } from "../atoms/tappable";
import { createThemedStyles, useColors, useThemedStyles } from "../theme";
import { RADIUS, SPACING } from "../tokens";

type Props<Value> = {
  label: string;
  options: { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** It lies on a panel, not on the page. */
  onPanel?: boolean;
  wraps?: boolean;
};

export function SegmentedButtons<Value extends string>({
  label,
  options,
  value,
  onChange,
  onPanel,
  wraps,
}: Props<Value>) {
  const styles = useThemedStyles(STYLES);
  const { tones } = useColors();
  const choices = options.map((option) => {
    const isChosen = option.value === value;
    return (
      <Tappable
        key={option.value}
        role="radio"
        aria-checked={isChosen}
        disabled={option.disabled}
        onPress={() => onChange(option.value)}
        style={[styles.choice, wraps && styles.fourInARow, isChosen && styles.chosen]}
      >
        <AppText variant="control" centered color={isChosen ? tones.strong.on : undefined}>
          {option.label}
        </AppText>
      </Tappable>
    );
  });

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.bar, onPanel && styles.onPanel, wraps && styles.wrapped]}
    >
      {choices}
    </View>
  );
}

const STYLES = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    padding: SPACING.xs,
    borderRadius: RADIUS.control + SPACING.xs,
    backgroundColor: colors.panel,
    overflow: "hidden",
  },
  onPanel: { backgroundColor: colors.page },
  wrapped: { flexWrap: "wrap" },
  fourInARow: { minWidth: "22%", paddingHorizontal: SPACING.sm },
  choice: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.md + SPACING.xs,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: colors.tones.strong.fill },
}));
