import { StyleSheet } from "react-native";
import { useColors } from "../theme";
import { RADIUS, SIZE, SPACING, type Tone } from "../tokens";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Tappable } from "./tappable";

/** What a button does, apart from how it looks. */
export type ActionState = { onPress(): void; busy?: boolean; disabled?: boolean };

export type ActionProps = ActionState & {
  label: string;
  /** For a screen reader, where the icon says what the label doesn't. */
  spokenLabel?: string;
  icon?: IconName;
  tone?: Tone;
  /** A `square` shows only its icon, and a `tile` shares a row with others. */
  shape?: "bar" | "chip" | "square" | "tile";
  onPressIn?(): void;
};

export function ActionButton({
  label,
  spokenLabel = label,
  onPress,
  onPressIn,
  icon,
  tone = "strong",
  shape = "bar",
  busy,
  disabled,
}: ActionProps) {
  const { fill, on } = useColors().tones[tone];
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      onPressIn={onPressIn}
      style={[styles.base, styles[shape], { backgroundColor: fill }]}
    >
      {busy ? <Spinner color={on} /> : icon && <Icon name={icon} color={on} />}
      {shape !== "square" && (
        <AppText variant={shape === "bar" ? "strong" : "control"} color={on} centered>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  base: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  bar: {
    flexDirection: "row",
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  chip: { flexDirection: "row", maxWidth: "100%", paddingHorizontal: SPACING.md + SPACING.xs },
  square: {},
  tile: {
    flex: 1,
    minHeight: SIZE.tile,
    borderRadius: RADIUS.panel,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
