import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { OPACITY, SIZE } from "../tokens";

export type TappableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

const THUMB_SIZED = { minHeight: SIZE.target, minWidth: SIZE.target };

export function Tappable({ style, ...pressable }: TappableProps) {
  // A busy control takes no press, but must stay easy to read.
  const isDimmed = pressable.disabled && !pressable["aria-busy"];
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        THUMB_SIZED,
        style,
        pressed && { opacity: OPACITY.pressed },
        isDimmed && { opacity: OPACITY.disabled },
      ]}
      {...pressable}
    />
  );
}
