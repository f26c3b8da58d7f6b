import { expect, test } from "vitest";
import { SCHEMES } from "../tokens";

function luminance(hex) {
  const [r, g, b] = [...Buffer.from(hex.slice(1), "hex")].map((byte) =>
    byte <= 10 ? byte / 3294 : (byte / 269 + 0.0521) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

test.each(Object.keys(SCHEMES))(
  "all text has a contrast of 4.5 in %s, on stripes too",
  (scheme) => {
    const { tones, page, panel, stripe } = SCHEMES[scheme];
    for (const { fill, on, accent } of Object.values(tones)) {
      for (const pair of [
        [on, fill],
        [accent, page],
        [accent, panel],
        [accent, stripe],
      ]) {
        const [dark, light] = pair.map(luminance).sort();
        expect(light / dark, pair.join(" on ")).toBeGreaterThanOrEqual(4.5);
      }
    }
  },
);
