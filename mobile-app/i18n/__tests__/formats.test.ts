import { expect, onTestFinished, test, vi } from "vitest";
import { createFormats } from "../formats";

test("a date shows its year unless that is this year where the phone is", () => {
  vi.stubEnv("TZ", "Europe/Berlin").setSystemTime("2027-01-08T12:00Z");
  onTestFinished(() => void vi.useRealTimers());
  const { shortDay, dayAndTime } = createFormats("de", "de-DE", true, "Europe/Berlin");

  expect(["2026-12-31T22:30Z", "2026-12-31T23:30Z", "2028-01-08T12:00Z"].map(shortDay)).toEqual([
    "31.\u00a0Dez. 2026",
    "1.\u00a0Jan.",
    "8.\u00a0Jan. 2028",
  ]);
  expect(dayAndTime("2026-01-08T12:00Z")).toBe("8.\u00a0Jan. 2026, 13:00");
  expect(dayAndTime("2027-01-07T12:00Z")).toBe("7.\u00a0Jan., 13:00");
});
