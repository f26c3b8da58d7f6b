import type { Formats } from "@/i18n/formats";

const LONGEST_PIXELS = 100;

/** A round distance in the account's kilometres or miles. */
export function scaleBarAt(metresPerPixel: number, { conversions }: Formats) {
  const longestM = metresPerPixel * LONGEST_PIXELS;
  const isLong = conversions.km.fromMetric(longestM / 1000) >= 1;
  const { symbol, fromMetric } = isLong ? conversions.km : conversions.metres;
  const longest = fromMetric(isLong ? longestM / 1000 : longestM);
  const power = 10 ** Math.floor(Math.log10(longest));
  const length = power * ([5, 2].find((factor) => factor * power <= longest) ?? 1);
  return { pixels: (LONGEST_PIXELS * length) / longest, label: `${length} ${symbol}` };
}
