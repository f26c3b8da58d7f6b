import { useState } from "react";
import { TrendChart } from "@/components/trends/trend-chart";
import { useTrends } from "@/composition/use-trends";
import { EmptyState, SegmentedButtons } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

const PERIODS_IN_DAYS = ["1", "7", "30"] as const;

export function TrendScreen({ route }: RouteProps<"Trend">) {
  const { t } = useCopy();
  const { vehicleId, measure } = route.params;
  const [days, setDays] = useState<(typeof PERIODS_IN_DAYS)[number]>("1");
  const trends = useTrends(vehicleId, Number(days));
  const { data, error } = trends;
  return (
    <VehicleScreen vehicleId={vehicleId} title={t(`sensors.${measure}`)} source={trends}>
      {({ capabilities }) =>
        capabilities.measures.includes(measure) ? (
          <>
            <SegmentedButtons
              label={t("trends.period")}
              value={days}
              onChange={setDays}
              options={PERIODS_IN_DAYS.map((value) => ({
                value,
                label: t(`trends.periods.${value}`),
              }))}
            />
            {data ? (
              <TrendChart key={days} measure={measure} {...data} />
            ) : (
              <NotLoaded error={error} />
            )}
          </>
        ) : (
          <EmptyState icon="chart-line" title={t("tracker.notMeasured")} />
        )
      }
    </VehicleScreen>
  );
}
