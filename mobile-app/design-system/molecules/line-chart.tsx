import { useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";
import { useColors } from "../theme";
import { OPACITY, type Tone, TYPOGRAPHY } from "../tokens";
import {
  axisLabels,
  type ChartPoint,
  chartPaths,
  linearScale,
  nearestIndex,
  roundTicks,
} from "./chart-geometry";

const MARGIN = { left: 38, right: 6, top: 8, bottom: 24 };
// Space Mono's characters are all this wide.
const COLUMN_WIDTH = 0.612 * TYPOGRAPHY.label.fontSize;
const SCREEN_READER_STEPS = 20;

type Props = {
  label: string;
  height: number;
  tone: Tone;
  points: ChartPoint[];
  fromX: number;
  toX: number;
  describeX(x: number): string;
  describeY(y: number): string;
  chosen: number | null;
  /** The chosen point in words. */
  readout?: string;
  onChoose(index: number): void;
};

export function LineChart({
  label,
  height,
  tone,
  points,
  fromX,
  toX,
  describeX,
  describeY,
  chosen,
  readout,
  onChoose,
}: Props) {
  const { divider, muted, text, panel, tones } = useColors();
  const [width, setWidth] = useState(0);
  const [left, right, bottom] = [MARGIN.left, width - MARGIN.right, height - MARGIN.bottom];

  const { ticks, x, y, line, band } = useMemo(() => {
    const ticks = roundTicks(
      Math.min(...points.map(({ low }) => low)),
      Math.max(...points.map(({ high }) => high)),
    );
    const x = linearScale([fromX, toX], [left, right]);
    const y = linearScale([Math.min(...ticks), Math.max(...ticks)], [bottom, MARGIN.top]);
    return { ticks, x, y, ...chartPaths(points, x, y) };
  }, [points, fromX, toX, left, right, bottom]);

  const choose = (touch: { x: number }) =>
    onChoose(nearestIndex(points, linearScale([left, right], [fromX, toX])(touch.x)));
  const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onBegin(choose).onUpdate(choose);

  function step(direction: number) {
    const next = (chosen ?? 0) + direction * Math.ceil(points.length / SCREEN_READER_STEPS);
    onChoose(Math.min(points.length - 1, Math.max(0, next)));
  }

  const marked = chosen === null ? undefined : points[chosen];
  const xLabels = axisLabels(
    (share) => describeX(fromX + (toX - fromX) * share),
    (right - left) / COLUMN_WIDTH,
  );
  const axisText = {
    fill: muted,
    fontFamily: TYPOGRAPHY.mono.fontFamily,
    fontSize: TYPOGRAPHY.label.fontSize,
  };
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        accessible
        // iOS makes nothing of role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={chosen ?? 0}
        aria-valuetext={readout}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line x1={left} x2={right} y1={y(tick)} y2={y(tick)} stroke={divider} />
                <Text x={left - 6} y={y(tick) + 4} textAnchor="end" {...axisText}>
                  {describeY(tick)}
                </Text>
              </G>
            ))}
            {xLabels.map(({ share, anchor, text }) => (
              <Text
                key={anchor}
                x={left + (right - left) * share}
                y={height - 4}
                textAnchor={anchor}
                {...axisText}
              >
                {text}
              </Text>
            ))}
            <Path d={band} fill={tones[tone].accent} opacity={OPACITY.wash} />
            <Path
              d={line}
              fill="none"
              stroke={tones[tone].accent}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            {marked && (
              <G>
                <Line x1={x(marked.x)} x2={x(marked.x)} y1={MARGIN.top} y2={bottom} stroke={text} />
                <Circle
                  cx={x(marked.x)}
                  cy={y(marked.y)}
                  r={5}
                  fill={text}
                  stroke={panel}
                  strokeWidth={2}
                />
              </G>
            )}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
