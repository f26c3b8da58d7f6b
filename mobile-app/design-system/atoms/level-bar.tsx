import { View } from "react-native";
import { useColors } from "../theme";
import { RADIUS, SPACING, type Tone } from "../tokens";

export function asPercent(share: number): `${number}%` {
  return `${Math.round(Math.min(1, Math.max(0, share)) * 100)}%`;
}

export function LevelBar({ share, tone, width }: { share: number; tone: Tone; width?: number }) {
  const { divider, tones } = useColors();
  return (
    <View
      aria-hidden
      style={{ width, borderRadius: RADIUS.round, backgroundColor: divider, overflow: "hidden" }}
    >
      <View
        style={{ width: asPercent(share), height: SPACING.md, backgroundColor: tones[tone].accent }}
      />
    </View>
  );
}
