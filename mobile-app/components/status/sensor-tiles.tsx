import type { Reading, TrendMeasure } from "@vanwarden/contract";
import { LevelTile, Row, ValueTile } from "@/design-system";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { batteryLook } from "./vehicle-view";

const TEMPERATURES = ["engineTempC", "interiorTempC", "outsideTempC"] as const;

type Props = {
  reading: Reading | null;
  hasOutsideTemp: boolean;
  stale?: boolean;
  onOpen?(measure: TrendMeasure): void;
};

export function SensorTiles({ reading, hasOutsideTemp, stale, onOpen }: Props) {
  const { t, formats } = useCopy();
  const measured = (measure: TrendMeasure) =>
    measure === "outsideTempC" && !hasOutsideTemp ? null : (reading?.[measure] ?? null);
  const { share, tone, isLow } = batteryLook(measured("batteryV"));

  return (
    <>
      <Row stretch>
        {TEMPERATURES.map((measure) => (
          <ValueTile
            key={measure}
            label={t(`sensors.${measure}`)}
            stale={stale}
            onPress={onOpen && (() => onOpen(measure))}
            {...formats.celsius(measured(measure))}
          />
        ))}
      </Row>
      <LevelTile
        icon="car-battery"
        label={joinParts(t("sensors.batteryV"), isLow && t("fleet.low"))}
        share={share}
        tone={tone}
        stale={stale}
        onPress={onOpen && (() => onOpen("batteryV"))}
        {...formats.volts(measured("batteryV"))}
      />
    </>
  );
}
