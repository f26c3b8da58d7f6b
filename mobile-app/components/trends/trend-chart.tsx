import { DAY_MS, HOUR_MS, type TrendHour, type TrendMeasure } from "@vanwarden/contract";
import { useMemo, useState } from "react";
import { EmptyState, PageScroll, Row, SIZE, ValueTile } from "@/design-system";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { ChartPanel } from "../common/chart-panel";

type Props = { measure: TrendMeasure; hours: TrendHour[]; fromMs: number; toMs: number };

export function TrendChart({ measure, hours, fromMs, toMs }: Props) {
  const { t, formats } = useCopy();
  // By its time, because the hours move on under it.
  const [chosenX, setChosenX] = useState<number>();
  const points = useMemo(
    () =>
      hours
        .flatMap(({ hour, [measure]: spread }) =>
          spread ? { x: Date.parse(hour), y: spread.mean, low: spread.min, high: spread.max } : [],
        )
        .map((point, at, all) => ({
          ...point,
          followsGap: point.x - Number(all[at - 1]?.x) > HOUR_MS,
        })),
    [hours, measure],
  );
  const [first] = points;
  if (!first)
    return (
      <EmptyState icon="chart-line" title={t("trends.empty")} detail={t("trends.emptyDetail")} />
    );

  const measured = measure === "batteryV" ? formats.volts : formats.celsius;
  const chosen = points.find(({ x }) => x === chosenX);
  return (
    <PageScroll>
      <ChartPanel
        label={t("trends.chart", { unit: measured(0).unit })}
        readout={chosen && joinParts(formats.dayAndTime(chosen.x), withUnit(measured(chosen.y)))}
        height={SIZE.chart}
        tone={measure === "batteryV" ? "safe" : "caution"}
        points={points}
        fromX={Math.min(fromMs, first.x)}
        toX={toMs}
        describeX={toMs - fromMs > DAY_MS ? formats.shortDay : formats.time}
        convertY={measure === "batteryV" ? undefined : formats.conversions.celsius.fromMetric}
        describeY={formats.number}
        chosen={chosen ? points.indexOf(chosen) : null}
        onChoose={(index) => setChosenX(points[index]?.x)}
      />
      <Row stretch>
        <ValueTile
          label={t("trends.min")}
          {...measured(Math.min(...points.map(({ low }) => low)))}
        />
        <ValueTile
          label={t("trends.mean")}
          {...measured(points.reduce((sum, { y }) => sum + y, 0) / points.length)}
        />
        <ValueTile
          label={t("trends.max")}
          {...measured(Math.max(...points.map(({ high }) => high)))}
        />
      </Row>
    </PageScroll>
  );
}
