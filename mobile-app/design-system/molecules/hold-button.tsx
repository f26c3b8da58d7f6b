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
import { usePressGuard } from "../use-press-guard";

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
  /** What the hold started is running, and a plain tap calls `onStop`. */
  isOn: boolean;
  onStop(): void;
};

/**
 * It stays one control while it is on, so that lifting the finger that held it is no tap.
 * Keep it out of scroll views, which take a touch away as soon as it drifts.
 */
export function HoldButton(props: Props) {
  const { icon, label, holdingLabel, holdMs, isOn, busy, onTouch, onHeld, onActivate, onStop } =
    props;
  const styles = useThemedStyles(STYLES);
  const { accent, on } = useColors().tones.alarm;
  const color = isOn ? on : accent;
  const [holding, setHolding] = useState(false);
  const { disabled, onPress: activate } = usePressGuard(isOn && !holding, {
    disabled: props.disabled || (isOn && holding),
    onPress: isOn ? onStop : onActivate,
  });
  const releasedAt = useRef(0);
  const progress = useSharedValue(0);
  const filling = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .enabled(holding || !(disabled || isOn))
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
    if (!holding && Date.now() - releasedAt.current > PRESS_FOLLOWS_TOUCH_MS) activate();
  }

  return (
    <GestureDetector gesture={hold}>
      <View collapsable={false}>
        <Tappable
          aria-label={label}
          aria-busy={busy}
          disabled={disabled}
          onPress={press}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={disabled ? undefined : activate}
          onAccessibilityTap={disabled ? undefined : activate}
          style={[styles.button, isOn && styles.buttonOn]}
        >
          <View style={styles.face}>
            {!isOn && <Animated.View style={[styles.progress, filling]} />}
            {busy ? <Spinner color={color} /> : <Icon name={icon} color={color} />}
            <AppText variant="strong" color={color}>
              {holding && !isOn ? holdingLabel : label}
            </AppText>
          </View>
        </Tappable>
      </View>
    </GestureDetector>
  );
}

const STYLES = createThemedStyles(({ panel, tones }) => ({
  face: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    minHeight: SIZE.button,
    // Its parts come and go, and a touch must not go with them.
    pointerEvents: "none",
  },
  button: {
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: tones.alarm.accent,
    backgroundColor: panel,
    overflow: "hidden",
  },
  buttonOn: { backgroundColor: tones.alarm.fill, borderColor: tones.alarm.fill },
  progress: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: tones.alarm.accent,
    opacity: OPACITY.wash,
  },
}));
