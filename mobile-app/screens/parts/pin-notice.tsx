import { useNavigation } from "@react-navigation/native";
import { permits } from "@vanwarden/contract";
import { Notice } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";

/** For an owner who may never have seen the new PIN, as after a lost answer. */
export function PinNotice({ vehicle: { id, role, pinUnconfirmed } }: { vehicle: KnownVehicle }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  if (!pinUnconfirmed || !permits(role, "renew_pin")) return null;
  return (
    <Notice
      tone="caution"
      icon="dialpad"
      title={t("pin.unconfirmed")}
      detail={t("pin.unconfirmedDetail")}
      action={{
        label: t("pin.title"),
        onPress: () => navigation.navigate("NewPin", { vehicleId: id }),
      }}
    />
  );
}
