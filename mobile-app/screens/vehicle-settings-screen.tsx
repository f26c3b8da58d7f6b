import { type RouteProp, StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { permits, type Settings } from "@vanwarden/contract";
import { useEffect, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { NotifyMatrixGroup } from "@/components/settings/notify-matrix";
import { SaveBar } from "@/components/settings/save-bar";
import { UnitSettingsGroups } from "@/components/settings/unit-settings-groups";
import { useSettings } from "@/composition/use-settings";
import { PageScroll } from "@/design-system";
import { categoriesOf } from "@/domain/event-codes";
import type { KnownVehicle } from "@/domain/fleet";
import { useLeaveGuard } from "./hooks/use-leave-guard";
import { useSettingsDraft } from "./hooks/use-settings-draft";
import { useSettingsPhase } from "./hooks/use-settings-phase";
import { useSettingsSave } from "./hooks/use-settings-save";
import { ApplyRow } from "./parts/apply-row";
import { NotLoaded } from "./parts/not-loaded";
import { OwnAccess } from "./parts/own-access";
import { EverydayLinks, VehicleLinks } from "./parts/settings-links";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle, VehicleTabRoutes } from "./routes";

type Props = { vehicle: KnownVehicle; settings: Settings; jumpTo: VehicleTabRoutes["Settings"] };

function SettingsEditor({ vehicle, settings, jumpTo }: Props) {
  const navigation = useNavigation();
  const mayConfigure = permits(vehicle.role, "configure");
  const phase = useSettingsPhase(vehicle, settings);
  const { values, change, hasChanges, takeChange, discard } = useSettingsDraft(settings);
  const saving = useSettingsSave(settings, { hasChanges, takeChange });
  const allowLeave = useLeaveGuard(hasChanges, discard);

  function leave() {
    allowLeave();
    navigation.dispatch(StackActions.popTo("Home"));
  }

  const scrollView = useRef<ScrollView>(null);
  const [heaterY, setHeaterY] = useState(0);
  useEffect(() => {
    if (jumpTo?.section) scrollView.current?.scrollTo({ y: heaterY });
  }, [jumpTo, heaterY]);

  return (
    <>
      <PageScroll ref={scrollView}>
        <EverydayLinks vehicle={vehicle} />
        {mayConfigure && (
          <UnitSettingsGroups
            values={values}
            confirmed={phase === "confirmed" ? null : settings.confirmed}
            offered={vehicle.capabilities.settings}
            hasHeater={vehicle.heaterType !== "none"}
            batteryV={vehicle.state?.batteryV ?? null}
            onChange={change}
            onHeaterLayout={({ nativeEvent }) => setHeaterY(nativeEvent.layout.y)}
          />
        )}
        <NotifyMatrixGroup
          categories={categoriesOf(vehicle)}
          levels={values}
          exceptionCount={Object.keys(settings.notifyExceptions).length}
          onOpenExceptions={() => navigation.navigate("AlertExceptions", { vehicleId: vehicle.id })}
          onChange={change}
        />
        <ApplyRow vehicle={vehicle} hasChanges={hasChanges} />
        {mayConfigure && <VehicleLinks vehicle={vehicle} onRemoved={leave} />}
        {vehicle.role !== "owner" && <OwnAccess vehicle={vehicle} onLeft={leave} />}
      </PageScroll>
      <SaveBar phase={mayConfigure ? phase : "confirmed"} hasChanges={hasChanges} {...saving} />
    </>
  );
}

export function VehicleSettingsScreen({ vehicleId }: OfVehicle) {
  const { params } = useRoute<RouteProp<VehicleTabRoutes, "Settings">>();
  const settings = useSettings(vehicleId);
  const { data, error } = settings;
  return (
    <VehicleScreen vehicleId={vehicleId} source={settings}>
      {(vehicle) =>
        data ? (
          <SettingsEditor vehicle={vehicle} settings={data} jumpTo={params} />
        ) : (
          <NotLoaded error={error} />
        )
      }
    </VehicleScreen>
  );
}
