import { useNavigation } from "@react-navigation/native";
import { permits } from "@vanwarden/contract";
import { useHasSeveralVehicles } from "@/composition/use-fleet";
import { LinkRow, Panel, useSnackbar } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";

/** Only saved values are copied, so it leads nowhere while there are others on the screen. */
export function ApplyRow({ vehicle, hasChanges }: { vehicle: KnownVehicle; hasChanges: boolean }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  if (!useHasSeveralVehicles() || !permits(vehicle.role, "configure")) return null;

  return (
    <Panel rows>
      <LinkRow
        icon="content-copy"
        label={t("apply.title")}
        onPress={() =>
          hasChanges
            ? showSnackbar({ text: t("apply.saveFirst") })
            : navigation.navigate("Apply", { vehicleId: vehicle.id })
        }
      />
    </Panel>
  );
}
