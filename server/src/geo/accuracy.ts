// What a consumer receiver is off by when its satellites stand ideally.
const METRES_PER_HDOP = 5;
const ASSUMED_HDOP = 2;

/** For trackers that give no accuracy in metres. They send an HDOP of 0 when they know none. */
export function estimateAccuracyM(hdop = 0): number {
  return Math.round((hdop > 0 ? hdop : ASSUMED_HDOP) * METRES_PER_HDOP);
}
