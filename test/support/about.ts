import { expect } from "vitest";

/** Within 2 %. */
export const about = (value) => expect.closeTo(value, -Math.log10(value * 0.04));
