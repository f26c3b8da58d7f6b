import { StackActions, useNavigation } from "@react-navigation/native";
import { type Permission, permits } from "@vanwarden/contract";
import { type ReactNode, useState } from "react";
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
  /** For a screen that a link, or a role that has since ended, may have opened. */
  needs?: Permission;
  source?: DataSource;
  trailing?(vehicle: KnownVehicle): ReactNode;
  children(vehicle: KnownVehicle): ReactNode;
};

/** The shell of every screen about one vehicle: its frame, and its loading, offline and removed states. */
export function VehicleScreen(props: Props) {
  const { vehicleId, title, subtitle, needs = "watch", source, trailing, children } = props;
  const { t } = useCopy();
  const navigation = useNavigation();
  const vehicle = useVehicle(vehicleId);
  const [wasShown, setWasShown] = useState(Boolean(vehicle));
  if (vehicle && !wasShown) setWasShown(true);
  const isGone = (useConnection() === "live" || wasShown) && vehicle === null;
  const isAllowed = vehicle && permits(vehicle.role, needs);

  return (
    <Screen
      title={title ?? vehicle?.name ?? t("settings.vehicle")}
      subtitle={subtitle ?? (title ? vehicle?.name : vehicle?.plate)}
      trailing={isAllowed && trailing?.(vehicle)}
    >
      <ConnectionNotice source={source} />
      {isAllowed && children(vehicle)}
      {isAllowed === false && <EmptyState icon="lock-outline" title={t("failures.forbidden")} />}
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
