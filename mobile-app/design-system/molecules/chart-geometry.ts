/** `low` and `high` give the band around the line. */
export type ChartPoint = { x: number; y: number; low: number; high: number; followsGap: boolean };

type Scale = (value: number) => number;

export function linearScale(from: [number, number], to: [number, number]): Scale {
  const span = from[1] - from[0] || 1;
  return (value) => to[0] + ((value - from[0]) / span) * (to[1] - to[0]);
}

/** A few round values that enclose the range. */
export function roundTicks(min: number, max: number): number[] {
  const rough = Math.max(max - min, 0.4) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.floor(min / step);
  const length = Math.max(2, Math.ceil(max / step) - first + 1);
  return Array.from({ length }, (_, index) => Number(((first + index) * step).toFixed(3)));
}

const X_LABELS = [
  { share: 0, anchor: "start" },
  { share: 0.5, anchor: "middle" },
  { share: 1, anchor: "end" },
] as const;

/** Both ends of an axis that is `columns` characters wide, and its middle where that fits too. */
export function axisLabels(describe: (share: number) => string, columns: number) {
  const labels = X_LABELS.map((label) => ({ ...label, text: describe(label.share) }));
  const longest = Math.max(...labels.map(({ text }) => text.length));
  return labels.filter(({ anchor }) => anchor !== "middle" || 3 * longest + 2 <= columns);
}

/** The line and its band as SVG paths, broken wherever data is missing. */
export function chartPaths(points: ChartPoint[], toX: Scale, toY: Scale) {
  const runs: ChartPoint[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    if (run && !point.followsGap) run.push(point);
    else runs.push([point]);
  }
  const trace = (run: ChartPoint[], value: "y" | "low" | "high") =>
    run.map((point) => `${toX(point.x).toFixed(1)} ${toY(point[value]).toFixed(1)}`).join("L");
  return {
    // "h0" makes a lone point show as a dot.
    line: runs.map((run) => `M${trace(run, "y")}h0`).join(""),
    band: runs.map((run) => `M${trace(run, "high")}L${trace([...run].reverse(), "low")}Z`).join(""),
  };
}

export function nearestIndex(points: ChartPoint[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
