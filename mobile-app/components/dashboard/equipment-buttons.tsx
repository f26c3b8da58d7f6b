import { type Fittings, MINUTE_MS } from "@vanwarden/contract";
import { ActionButton, Row } from "@/design-system";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { heatingLeftMs } from "../heater/heater-view";

type Equipment = "Heater" | "Zones" | "Gas";

type Props = {
  fittings: Fittings;
  status: VehicleStatus;
  disabled: boolean;
  onOpen(equipment: Equipment): void;
};

export function EquipmentButtons({ fittings, status, disabled, onOpen }: Props) {
  const { t, formats } = useCopy();
  const { state, staleness, now } = status;
  const tileTo = (equipment: Equipment) =>
    ({ shape: "tile", disabled, onPress: () => onOpen(equipment) }) as const;

  const isHeating = !staleness && state?.heaterOn;
  const leftMs = isHeating ? heatingLeftMs(state, now) : null;
  return (
    <Row stretch>
      {fittings.heaterType !== "none" && (
        <ActionButton
          {...tileTo("Heater")}
          icon="fire"
          tone={isHeating ? "caution" : "plain"}
          label={joinParts(
            t("heater.title"),
            leftMs !== null && withUnit(formats.minutes(Math.ceil(leftMs / MINUTE_MS))),
          )}
        />
      )}
      <ActionButton
        {...tileTo("Zones")}
        icon="vector-square-plus"
        tone="plain"
        label={t("zones.additional")}
      />
      {fittings.hasGasSensor && (
        <ActionButton
          {...tileTo("Gas")}
          icon="propane-tank"
          tone={state?.gasAlarm ? "alarm" : "plain"}
          label={t("gas.title")}
        />
      )}
    </Row>
  );
}
