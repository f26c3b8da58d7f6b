import type { TrendMeasure, VehicleState } from "@vanwarden/contract";
import { LevelTile, Row, ValueTile } from "@/design-system";
import type { EquippedVehicle } from "@/domain/abilities";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { batteryLook } from "./vehicle-view";

const TEMPERATURES = ["engineTempC", "interiorTempC", "outsideTempC"] as const;

type Props = {
  reading: VehicleState | null;
  vehicle: EquippedVehicle;
  stale?: boolean;
  onOpen?(measure: TrendMeasure): void;
};

export function SensorTiles({ reading, vehicle, stale, onOpen }: Props) {
  const { t, formats } = useCopy();
  const { measures } = vehicle.capabilities;
  const temperatures = TEMPERATURES.filter((measure) => measures.includes(measure));
  const measured = (measure: TrendMeasure) =>
    measure === "outsideTempC" && !vehicle.hasOutsideTemp ? null : (reading?.[measure] ?? null);
  const { share, tone, isLow } = batteryLook(measured("batteryV"), reading?.exceeded);
  const isInteriorExceeded = reading?.exceeded?.some((name) => name.startsWith("interior"));

  return (
    <>
      {temperatures.length > 0 && (
        <Row stretch>
          {temperatures.map((measure) => (
            <ValueTile
              key={measure}
              label={t(`sensors.${measure}`)}
              warning={measure === "interiorTempC" && isInteriorExceeded ? "alert" : undefined}
              stale={stale}
              onPress={onOpen && (() => onOpen(measure))}
              {...formats.celsius(measured(measure))}
            />
          ))}
        </Row>
      )}
      {measures.includes("batteryV") && (
        <LevelTile
          icon="car-battery"
          label={joinParts(t("sensors.batteryV"), isLow && t("fleet.low"))}
          share={share}
          tone={tone}
          stale={stale}
          onPress={onOpen && (() => onOpen("batteryV"))}
          {...formats.volts(measured("batteryV"))}
        />
      )}
    </>
  );
}
