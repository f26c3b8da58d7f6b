import { useNavigation } from "@react-navigation/native";
import { MINUTE_MS } from "@vanwarden/contract";
import { ActionButton, Row } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { heatingLeftMs } from "../heater/heater-view";
import type { VehicleStatus } from "../status/headlines";

type Props = { vehicle: KnownVehicle; status: VehicleStatus; disabled: boolean };

export function EquipmentButtons({ vehicle, status: { state, staleness, now }, disabled }: Props) {
  const { t, formats } = useCopy();
  const navigation = useNavigation();
  const tileTo = (screen: "Heater" | "Zones" | "Gas") =>
    ({
      shape: "tile",
      disabled,
      onPress: () => navigation.navigate(screen, { vehicleId: vehicle.id }),
    }) as const;

  const isHeating = !staleness && state?.heaterOn;
  const leftMs = isHeating ? heatingLeftMs(state, now) : null;
  return (
    <Row stretch>
      {vehicle.heaterType !== "none" && (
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
      {vehicle.hasGasSensor && (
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
