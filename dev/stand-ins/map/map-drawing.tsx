import { SCHEMES, TYPOGRAPHY } from "@/design-system";
import type { MapScene } from "@/domain/ports/map-scene";
import { useTownLabels } from "./use-towns";
import type { Viewport } from "./viewport";

const TOWNS_ALONG_A_TRACK = 6;

export function MapDrawing({
  view,
  scheme,
  label,
  pins,
  track,
  onPinPress,
  still,
}: MapScene & { view: Viewport }) {
  const { land, divider, muted, panel } = SCHEMES[scheme];
  const { width, height, bar, toPixel } = view;
  const points = track?.points ?? [];
  const stride = Math.ceil(points.length / TOWNS_ALONG_A_TRACK);
  const towns = useTownLabels(
    view,
    track
      ? [...points.slice(-1), ...points.filter((_, index) => index % stride === 0)]
      : pins.slice(0, 8),
    !still,
  );
  const gridLines = (extent: number) =>
    Array.from({ length: Math.ceil(extent / bar.pixels) }, (_, index) => 16 + index * bar.pixels);

  return (
    <>
      <svg
        role="img"
        aria-label={label}
        width={width}
        height={height}
        fontFamily={TYPOGRAPHY.mono.fontFamily}
        fontSize={11}
      >
        <rect width={width} height={height} fill={land} />
        <path
          stroke={divider}
          d={[
            ...gridLines(width).map((x) => `M${x} 0V${height}`),
            ...gridLines(height).map((y) => `M0 ${height - y}H${width}`),
          ].join("")}
        />
        <polyline
          points={points
            .map(toPixel)
            .map(({ x, y }) => `${x},${y}`)
            .join(" ")}
          fill="none"
          stroke={track?.color}
          strokeWidth={4}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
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
        <g fill={muted} stroke={land} strokeWidth={3} strokeLinejoin="round" paintOrder="stroke">
          {towns.map(({ x, y, name }) => (
            <g key={`${x}/${y}`}>
              <circle cx={x} cy={y} r={2.5} />
              <text x={x} y={y + 21} textAnchor="middle">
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
      {pins.map(({ id, label: name, color, urgent, ...spot }) => {
        const { x, y } = toPixel(spot);
        const Pin = onPinPress ? "button" : "span";
        return (
          <Pin
            key={id}
            role={onPinPress ? undefined : "img"}
            aria-label={name}
            title={name}
            onClick={() => onPinPress?.(id)}
            style={{
              position: "absolute",
              left: x - 11,
              top: y - 11,
              zIndex: Number(urgent ?? 0),
              boxSizing: "border-box",
              width: 22,
              height: 22,
              padding: 0,
              border: `3px solid ${panel}`,
              borderRadius: "50%",
              background: color,
              boxShadow: `0 0 0 ${urgent ? 7 : 1}px ${color}55`,
              cursor: onPinPress && "pointer",
            }}
          />
        );
      })}
    </>
  );
}
