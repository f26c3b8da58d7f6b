import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useConnection } from "@/composition/connection";
import { useVehicle } from "@/composition/use-fleet";
import { EmptyState } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { ConnectionNotice, type DataSource } from "./connection-notice";
import { NotLoaded } from "./not-loaded";
import { Screen } from "./screen";

type Props = {
  vehicleId: string;
  /** A tab has none, and shows the vehicle's name instead. */
  title?: string;
  subtitle?: string;
  source?: DataSource;
  trailing?(vehicle: KnownVehicle): ReactNode;
  children(vehicle: KnownVehicle): ReactNode;
};

/** The shell of every screen about one vehicle: its frame, and its loading, offline and removed states. */
export function VehicleScreen({ vehicleId, title, subtitle, source, trailing, children }: Props) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const vehicle = useVehicle(vehicleId);
  const isGone = useConnection() === "live" && vehicle === null;

  return (
    <Screen
      title={title ?? vehicle?.name ?? t("settings.vehicle")}
      subtitle={subtitle ?? (title ? vehicle?.name : vehicle?.plate)}
      trailing={vehicle && trailing?.(vehicle)}
    >
      <ConnectionNotice source={source} />
      {vehicle && children(vehicle)}
      {!vehicle && !isGone && <NotLoaded />}
      {isGone && (
        <EmptyState
          icon="rv-truck"
          title={t("fleet.gone")}
          action={{
            label: t("fleet.toList"),
            onPress: () => navigation.dispatch(StackActions.popTo("Home")),
          }}
        />
      )}
    </Screen>
  );
}
