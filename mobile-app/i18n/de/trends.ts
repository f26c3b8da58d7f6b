import type { trends as english } from "../en/trends";

export const trends: typeof english = {
  trends: {
    period: "Zeitraum",
    periods: {
      "1": "24 Stunden",
      "7": "7 Tage",
      "30": "30 Tage",
    },
    chart: "Stündlich · {{unit}}",
    min: "Tiefst",
    mean: "Mittel",
    max: "Höchst",
    empty: "Keine Messwerte in diesem Zeitraum",
    emptyDetail: "Versuche einen längeren Zeitraum.",
  },
};
