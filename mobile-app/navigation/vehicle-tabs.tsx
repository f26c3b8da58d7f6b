import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useRef } from "react";
import { DashboardScreen } from "@/screens/dashboard-screen";
import { EventsScreen } from "@/screens/events-screen";
import { type MayLeave, TabGuardContext } from "@/screens/hooks/use-leave-guard";
import { MapScreen } from "@/screens/map-screen";
import type { RouteProps, VehicleTabRoutes } from "@/screens/routes";
import { TripsScreen } from "@/screens/trips-screen";
import { VehicleSettingsScreen } from "@/screens/vehicle-settings-screen";
import { useTabOptions } from "./tab-options";

const Tabs = createBottomTabNavigator<VehicleTabRoutes>();

export function VehicleTabs({ route }: RouteProps<"Vehicle">) {
  const { vehicleId } = route.params;
  const mayLeave = useRef<MayLeave>(null);
  const tabOptions = useTabOptions();

  return (
    <TabGuardContext value={mayLeave}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={tabOptions}
        screenListeners={({ navigation, route: tab }) => ({
          async tabPress(press) {
            if (!mayLeave.current || navigation.isFocused() || tab.name === "Settings") return;
            press.preventDefault();
            if (await mayLeave.current()) navigation.navigate(tab.name);
          },
        })}
      >
        <Tabs.Screen name="Dashboard">
          {() => <DashboardScreen vehicleId={vehicleId} />}
        </Tabs.Screen>
        <Tabs.Screen name="Map">{() => <MapScreen vehicleId={vehicleId} />}</Tabs.Screen>
        <Tabs.Screen name="Events">{() => <EventsScreen vehicleId={vehicleId} />}</Tabs.Screen>
        <Tabs.Screen name="Trips">{() => <TripsScreen vehicleId={vehicleId} />}</Tabs.Screen>
        <Tabs.Screen name="Settings">
          {() => <VehicleSettingsScreen vehicleId={vehicleId} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </TabGuardContext>
  );
}
