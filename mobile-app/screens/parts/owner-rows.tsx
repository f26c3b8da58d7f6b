import { useNavigation } from "@react-navigation/native";
import { permits } from "@vanwarden/contract";
import { LinkRow } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { RemovalRow } from "./removal-row";

export function OwnerRows({ vehicle, onRemoved }: { vehicle: KnownVehicle; onRemoved(): void }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const { id: vehicleId, role } = vehicle;
  return (
    <>
      {permits(role, "report_stolen") && (
        <LinkRow
          icon="police-badge-outline"
          label={t("theft.title")}
          onPress={() => navigation.navigate("ReportStolen", { vehicleId })}
        />
      )}
      {permits(role, "erase") && (
        <LinkRow
          icon="map-clock-outline"
          label={t("retention.title")}
          onPress={() => navigation.navigate("PositionHistory", { vehicleId })}
        />
      )}
      {permits(role, "renew_pin") && (
        <LinkRow
          icon="dialpad"
          label={t("pin.title")}
          onPress={() => navigation.navigate("NewPin", { vehicleId })}
        />
      )}
      {permits(role, "remove") && <RemovalRow vehicle={vehicle} onRemoved={onRemoved} />}
    </>
  );
}
