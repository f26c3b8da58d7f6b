export const trends = {
  trends: {
    period: "Period",
    periods: {
      "1": "24 hours",
      "7": "7 days",
      "30": "30 days",
    },
    chart: "Hourly · {{unit}}",
    min: "Lowest",
    mean: "Mean",
    max: "Highest",
    empty: "No readings in this period",
    emptyDetail: "Try a longer period.",
  },
};
