import { View } from "react-native";
import { createThemedStyles, useColors, useThemedStyles } from "../theme";
import { ICON_SIZE, RADIUS, SIZE, SPACING } from "../tokens";
import { usePressGuard } from "../use-press-guard";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Tappable } from "./tappable";

type Props = { label: string; isOn: boolean; onPress(): void; busy: boolean; disabled: boolean };

/** Unlike the system's switch, it moves only once `isOn` does, so it never claims too much. */
export function Toggle({ label, isOn, onPress, busy, disabled }: Props) {
  const styles = useThemedStyles(STYLES);
  const { text } = useColors();
  const guard = usePressGuard(isOn, { onPress, disabled: disabled || busy });
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={busy}
      {...guard}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.knob}>
          {busy ? (
            <Spinner size={ICON_SIZE.small} />
          ) : (
            <Icon name={isOn ? "check" : "close"} size={ICON_SIZE.small} color={text} />
          )}
        </View>
      </View>
    </Tappable>
  );
}

const STYLES = createThemedStyles((colors) => ({
  target: { justifyContent: "center" },
  track: {
    width: SIZE.button,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.tones.safe.accent },
  knob: {
    width: SIZE.button / 2,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colors.panel,
  },
}));
