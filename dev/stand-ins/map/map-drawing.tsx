import type { Coordinates } from "@vanwarden/contract";
import type { CSSProperties, ReactNode } from "react";
import { SCHEMES, TYPOGRAPHY } from "@/design-system";
import type { MapScene } from "@/domain/ports/map-scene";
import { useCopy } from "@/i18n/use-copy";
import type { Viewport } from "../../tools/viewport";
import { scaleBarAt } from "./scale-bar";
import { type Box, placeLabels } from "./town-labels";
import { useBaseMap } from "./use-base-map";

const SEA = { light: "#C9DAE3", dark: "#0C1820" };
const BORDER = { light: "#B4B8A9", dark: "#434C55" };

export function MapDrawing({
  view,
  scheme,
  label,
  pins,
  markers,
  track,
  still,
}: MapScene<ReactNode> & { view: Viewport }) {
  const { land, muted, panel } = SCHEMES[scheme];
  const { width, height, toPixel } = view;
  const bar = scaleBarAt(view.metresPerPixel, useCopy().formats);
  const base = useBaseMap(view);
  const buttons = markers?.shown ?? [];
  const scaleBar = { x: 0, y: height, halfWidth: 120, halfHeight: 44 };
  const controls = { x: width, y: 0, halfWidth: 60, halfHeight: still ? 0 : 160 };
  const covered: Box[] = [
    scaleBar,
    controls,
    ...pins.map((pin) => ({ ...toPixel(pin), halfWidth: 9, halfHeight: 9 })),
    ...buttons.map((marker) => ({ ...toPixel(marker), halfWidth: 24, halfHeight: 30 })),
  ];

  const centredOn = (spot: Coordinates): CSSProperties => ({
    position: "absolute",
    left: toPixel(spot).x,
    top: toPixel(spot).y,
    transform: "translate(-50%, -50%)",
  });

  return (
    <div style={{ position: "relative", width, height, overflow: "clip", isolation: "isolate" }}>
      <svg
        role="img"
        aria-label={label}
        width={width}
        height={height}
        fontFamily={TYPOGRAPHY.mono.fontFamily}
        fontSize={11}
        strokeLinejoin="round"
      >
        <rect width={width} height={height} fill={land} />
        {base && (
          <g transform={base.transform}>
            <rect {...base.size} fill={SEA[scheme]} />
            <path
              d={base.land}
              fill={land}
              stroke={BORDER[scheme]}
              vectorEffect="non-scaling-stroke"
            />
          </g>
        )}
        {track && (
          <polyline
            points={track.points
              .map(toPixel)
              .map(({ x, y }) => `${x},${y}`)
              .join(" ")}
            fill="none"
            stroke={track.color}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
        {pins.map(({ id, color, accuracyM = 0, ...spot }) => (
          <circle
            key={id}
            cx={toPixel(spot).x}
            cy={toPixel(spot).y}
            r={accuracyM / view.metresPerPixel}
            fill={color}
            fillOpacity={0.2}
            stroke={color}
          />
        ))}
        <g fill={muted} stroke={land} strokeWidth={3} paintOrder="stroke">
          {placeLabels(base?.towns ?? [], view, covered).map(({ x, y, label: at, name }) => (
            <g key={`${x}/${y}`}>
              <circle cx={x} cy={y} r={2.5} />
              <text x={at.x} y={at.y} textAnchor="middle" dominantBaseline="middle">
                {name}
              </text>
            </g>
          ))}
          <text x={16} y={height - 26}>
            {bar.label}
          </text>
        </g>
        <path d={`M16 ${height - 21}v5h${bar.pixels}v-5`} fill="none" stroke={muted} />
      </svg>
      {pins.map(({ id, label: name, color, ...spot }) => (
        <span
          key={id}
          role="img"
          aria-label={name}
          title={name}
          style={{
            ...centredOn(spot),
            width: 16,
            height: 16,
            border: `3px solid ${panel}`,
            borderRadius: "50%",
            background: color,
            boxShadow: `0 0 0 1px ${color}55`,
          }}
        />
      ))}
      {buttons.map((marker) => (
        <button
          key={marker.id}
          type="button"
          aria-label={marker.label}
          onClick={marker.onPress}
          style={{
            ...centredOn(marker),
            zIndex: Number(marker.urgent),
            width: "max-content",
            padding: 0,
            border: 0,
            background: "none",
            cursor: "pointer",
          }}
        >
          {marker.view}
        </button>
      ))}
    </div>
  );
}
