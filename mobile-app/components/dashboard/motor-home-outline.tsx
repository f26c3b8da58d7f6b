import { memo } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useColors } from "@/design-system";
import { PLAN } from "./zone-places";

export const MotorHomeOutline = memo(function MotorHomeOutline() {
  const { bodywork, glass, muted, outline } = useColors();
  const side = (
    <G>
      <Rect x={96} y={27} width={34} height={8} rx={3} fill={muted} />
      <Rect x={258} y={31} width={30} height={8} rx={3} fill={muted} />
      <Path d="M268 36l3-14h7l-2 14z" fill={muted} />
    </G>
  );

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PLAN.width} ${PLAN.height}`}>
      {side}
      <G transform={`translate(0 ${PLAN.height}) scale(1 -1)`}>{side}</G>
      <Path
        d="M34 58H18v52h16M26 58v52"
        fill="none"
        stroke={muted}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <G fill={bodywork} stroke={muted} strokeWidth={1.5}>
        <Path d="M230 36h56c26 0 40 18 40 48s-14 48-40 48h-56z" />
        <Path d="M44 32h186c22 0 28 20 28 52s-6 52-28 52H44a11 11 0 0 1-11-11V43a11 11 0 0 1 11-11z" />
      </G>
      <Path d="M265 44l20 3c9 22 9 52 0 74l-20 3c7-26 7-54 0-80z" fill={glass} />
      <Path
        d="M304 47q9 4 13 13M304 121q9-4 13-13"
        fill="none"
        stroke={muted}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Rect x={154} y={59} width={56} height={50} rx={10} fill={glass} />
      <G fill="none" stroke={outline} strokeOpacity={0.4} strokeWidth={1.5}>
        <Rect x={66} y={59} width={63} height={50} rx={4} />
        <Path d="M87 59v50M108 59v50M66 84h63" />
      </G>
    </Svg>
  );
});
