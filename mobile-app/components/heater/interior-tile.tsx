import { LevelTile, Row, ValueTile } from "@/design-system";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

type Props = { status: VehicleStatus; targetC: number | null };

/** The temperature inside, on its way to the target where the heater has one. */
export function InteriorTile({ status: { state, staleness, capabilities }, targetC }: Props) {
  const { t, formats } = useCopy();
  if (!capabilities.measures.includes("interiorTempC")) return null;

  const interiorC = state?.interiorTempC ?? null;
  const label = t("sensors.interiorTempC");
  const tile = { stale: staleness !== null, ...formats.celsius(interiorC) };
  return capabilities.settings.includes("heaterTargetC") ? (
    <LevelTile
      icon="thermometer"
      label={joinParts(label, `${t("heater.target")}\u00a0${withUnit(formats.celsius(targetC))}`)}
      share={interiorC && targetC ? interiorC / targetC : 0}
      tone="caution"
      {...tile}
    />
  ) : (
    <Row>
      <ValueTile label={label} {...tile} />
    </Row>
  );
}
