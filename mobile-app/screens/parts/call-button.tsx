import { useIsFocused } from "@react-navigation/native";
import { useAdapters } from "@/composition/adapters";
import { usePlaceLookUp } from "@/composition/use-place-look-up";
import { ActionButton, useSnackbar } from "@/design-system";
import { emergencyNumberIn } from "@/domain/emergency-number";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";

/** Opens the dialer with the emergency number of the country where the vehicle was last seen. */
export function CallButton({ vehicle, shape }: { vehicle: KnownVehicle; shape?: "tile" }) {
  const { t } = useCopy();
  const { systemLinks } = useAdapters();
  const showSnackbar = useSnackbar();
  usePlaceLookUp(vehicle, useIsFocused());
  const number = emergencyNumberIn(vehicle.lookedUp?.place?.country);
  const dial = () =>
    systemLinks
      .openDialer(number)
      .catch(() => showSnackbar({ text: t("alarms.noDialer", { number }) }));
  return (
    <ActionButton
      shape={shape}
      icon="phone"
      tone={vehicle.state?.gasAlarm ? "alarm" : "plain"}
      label={t("alarms.call", { number })}
      onPress={dial}
    />
  );
}
