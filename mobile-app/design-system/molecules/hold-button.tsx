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
import { Pictogram, type PictogramName } from "../atoms/pictogram";
import { Spinner } from "../atoms/spinner";
import { Tappable } from "../atoms/tappable";
import { Words } from "../atoms/words";
import { themedSheets, useInks, useSheet } from "../theme";
import { CORNER, GAP, OPACITY, SIZE } from "../tokens";

// A frightened thumb drifts.
const DRIFT_PX = 80;
const PRESS_FOLLOWS_TOUCH_MS = 500;

type Props = {
  icon: PictogramName;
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
  const sheet = useSheet(SHEETS);
  const { ink } = useInks().tones.alarm;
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
          style={sheet.button}
        >
          <Animated.View style={[sheet.progress, filling]} />
          {busy ? <Spinner color={ink} /> : <Pictogram name={icon} color={ink} />}
          <Words as="strong" color={ink}>
            {holding ? holdingLabel : label}
          </Words>
        </Tappable>
      </View>
    </GestureDetector>
  );
}

const SHEETS = themedSheets(({ panel, tones }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.near,
    minHeight: SIZE.button + GAP.hair,
    borderRadius: CORNER.panel,
    borderWidth: 1,
    borderColor: tones.alarm.ink,
    backgroundColor: panel,
    overflow: "hidden",
  },
  progress: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: tones.alarm.ink,
    opacity: OPACITY.wash,
  },
}));
