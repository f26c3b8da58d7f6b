// Europe's number, which mobile networks elsewhere mostly pass on to their own.
const USUAL_NUMBER = "112";
const NUMBERS: Record<string, string> = {
  AU: "000",
  CA: "911",
  GB: "999",
  MX: "911",
  NZ: "111",
  US: "911",
};

export function emergencyNumberIn(country = ""): string {
  return NUMBERS[country] ?? USUAL_NUMBER;
}
