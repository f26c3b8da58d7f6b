import { useEffect } from "react";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { ICON_SIZE } from "../tokens";
import { Icon } from "./icon";

export function Spinner({ size = ICON_SIZE.regular, color }: { size?: number; color?: string }) {
  const degrees = useSharedValue(0);
  useEffect(() => {
    degrees.set(withRepeat(withTiming(360, { duration: 900, easing: Easing.linear }), -1));
    return () => cancelAnimation(degrees);
  }, [degrees]);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  return (
    <Animated.View style={turning}>
      <Icon name="loading" size={size} color={color} />
    </Animated.View>
  );
}
