import { MINUTE_MS } from "@vanwarden/contract";
import { ActionButton, Row } from "@/design-system";
import { type EquippedVehicle, offersAdditionalZones } from "@/domain/abilities";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import type { CommandSender } from "../commands/command-sender";
import { gasFaults } from "../gas/gas-view";
import { heaterWords, heatingLeftMs } from "../heater/heater-view";

type Equipment = "Heater" | "Zones" | "Gas";

type Props = {
  vehicle: EquippedVehicle;
  status: VehicleStatus;
  sender: CommandSender;
  onOpen(equipment: Equipment): void;
};

export function EquipmentButtons({ vehicle, status, sender, onOpen }: Props) {
  const { t, formats } = useCopy();
  const { state, staleness, now } = status;
  const tileTo = (equipment: Equipment) =>
    ({ shape: "tile", disabled: sender.blocked, onPress: () => onOpen(equipment) }) as const;

  const isHeating = !staleness && state?.heaterOn;
  const leftMs = isHeating ? heatingLeftMs(state, now) : null;
  const hasHeater = vehicle.heaterType !== "none";
  const hasZones = offersAdditionalZones(vehicle);
  if (!hasHeater && !hasZones && !vehicle.hasGasSensor) return null;

  return (
    <Row stretch>
      {hasHeater && (
        <ActionButton
          {...tileTo("Heater")}
          icon="fire"
          tone={isHeating ? "caution" : "plain"}
          label={joinParts(
            t("heater.title"),
            staleness && state?.heaterOn && t(heaterWords(vehicle.capabilities).wasOn),
            leftMs !== null && withUnit(formats.minutes(Math.ceil(leftMs / MINUTE_MS))),
          )}
        />
      )}
      {hasZones && (
        <ActionButton
          {...tileTo("Zones")}
          icon="vector-square-plus"
          tone="plain"
          label={t("zones.additional")}
        />
      )}
      {vehicle.hasGasSensor && (
        <ActionButton
          {...tileTo("Gas")}
          icon="propane-tank"
          disabled={sender.buttonFor("gas_close").disabled}
          tone={state?.gasAlarm ? "alarm" : gasFaults(state).length > 0 ? "caution" : "plain"}
          label={t("gas.title")}
        />
      )}
    </Row>
  );
}
