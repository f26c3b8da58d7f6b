import { View } from "react-native";
import { useInks } from "../theme";
import { CORNER, GAP, type Tone } from "../tokens";

export function asPercent(share: number): `${number}%` {
  return `${Math.round(Math.min(1, Math.max(0, share)) * 100)}%`;
}

export function Level({ share, tone, width }: { share: number; tone: Tone; width?: number }) {
  const { rule, tones } = useInks();
  return (
    <View
      aria-hidden
      style={{ width, borderRadius: CORNER.round, backgroundColor: rule, overflow: "hidden" }}
    >
      <View
        style={{ width: asPercent(share), height: GAP.near, backgroundColor: tones[tone].ink }}
      />
    </View>
  );
}
