import { hash } from "node:crypto";

export type Random = (min: number, max: number) => number;

/** The same seed gives the same numbers, so the demo looks the same on every run. */
export function seededRandom(seed: string): Random {
  let draws = 0;
  return (min, max) => {
    draws += 1;
    return min + ((max - min) * hash("md5", `${seed}/${draws}`, "buffer").readUInt32BE()) / 2 ** 32;
  };
}
