import { useRef, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { AppText } from "../atoms/app-text";
import { Icon, type IconName } from "../atoms/icon";
import { Spinner } from "../atoms/spinner";
import { Tappable } from "../atoms/tappable";
import { createThemedStyles, useColors, useThemedStyles } from "../theme";
import { OPACITY, RADIUS, SIZE, SPACING } from "../tokens";

// A frightened thumb drifts.
const DRIFT_PX = 80;
const PRESS_FOLLOWS_TOUCH_MS = 500;

type Props = {
  icon: IconName;
  label: string;
  holdingLabel: string;
  holdMs: number;
  busy: boolean;
  disabled: boolean;
  onTouch(): void;
  onHeld(): void;
  /** Pressed by a screen reader or a keyboard, which can't hold. */
  onActivate(): void;
};

export function HoldButton({
  icon,
  label,
  holdingLabel,
  holdMs,
  busy,
  disabled,
  onTouch,
  onHeld,
  onActivate,
}: Props) {
  const styles = useThemedStyles(STYLES);
  const { accent } = useColors().tones.alarm;
  const [holding, setHolding] = useState(false);
  const releasedAt = useRef(0);
  const progress = useSharedValue(0);
  const filling = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .enabled(!disabled)
    .minDuration(holdMs)
    .maxDistance(DRIFT_PX)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      setHolding(true);
      onTouch();
      progress.set(
        withTiming(1, {
          duration: holdMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    })
    .onStart(() => onHeld())
    .onFinalize(() => {
      setHolding(false);
      releasedAt.current = Date.now();
      progress.set(0);
    });

  function press() {
    if (!holding && Date.now() - releasedAt.current > PRESS_FOLLOWS_TOUCH_MS) onActivate();
  }

  return (
    <GestureDetector gesture={hold} touchAction="pan-y">
      <View collapsable={false}>
        <Tappable
          aria-label={label}
          aria-busy={busy}
          disabled={disabled}
          onPress={press}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={disabled ? undefined : onActivate}
          onAccessibilityTap={disabled ? undefined : onActivate}
          style={styles.button}
        >
          <Animated.View style={[styles.progress, filling]} />
          {busy ? <Spinner color={accent} /> : <Icon name={icon} color={accent} />}
          <AppText variant="strong" color={accent}>
            {holding ? holdingLabel : label}
          </AppText>
        </Tappable>
      </View>
    </GestureDetector>
  );
}

const STYLES = createThemedStyles(({ panel, tones }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    minHeight: SIZE.button + SPACING.xs,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: tones.alarm.accent,
    backgroundColor: panel,
    overflow: "hidden",
  },
  progress: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: tones.alarm.accent,
    opacity: OPACITY.wash,
  },
}));
