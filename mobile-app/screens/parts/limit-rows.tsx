import { useNavigation } from "@react-navigation/native";
import { permits } from "@vanwarden/contract";
import { temporaryModeTitle } from "@/components/limits/limit-view";
import { LinkRow, Panel } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";

export function LimitRows({ vehicle: { id: vehicleId, role } }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const navigation = useNavigation();
  return (
    <Panel rows>
      {permits(role, "configure") && (
        <LinkRow
          icon="bell-alert-outline"
          label={copy.t("limits.title")}
          onPress={() => navigation.navigate("Limits", { vehicleId })}
        />
      )}
      <LinkRow
        icon="ferry"
        label={temporaryModeTitle(copy, role)}
        onPress={() => navigation.navigate("TemporaryMode", { vehicleId })}
      />
    </Panel>
  );
}
