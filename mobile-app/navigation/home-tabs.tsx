import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { AccountScreen } from "@/screens/account-screen";
import type { HomeTabRoutes } from "@/screens/routes";
import { VehiclesScreen } from "@/screens/vehicles-screen";
import { useTabOptions } from "./tab-options";

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

export function HomeTabs() {
  return (
    <Tabs.Navigator screenOptions={useTabOptions()}>
      <Tabs.Screen name="Vehicles" getComponent={() => VehiclesScreen} />
      <Tabs.Screen name="Account" getComponent={() => AccountScreen} />
    </Tabs.Navigator>
  );
}
