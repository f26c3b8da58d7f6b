import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCopy } from "@/composition/use-copy";
import { CORNER, GAP, Pictogram, type PictogramName, SIZE, useInks, Words } from "@/design-system";
import type { HomeTabRoutes, VehicleTabRoutes } from "@/screens/routes";

type TabName = keyof HomeTabRoutes | keyof VehicleTabRoutes;

const ICONS: Record<TabName, PictogramName> = {
  Vehicles: "rv-truck",
  Account: "account",
  Dashboard: "shield-home",
  Map: "map-marker",
  Events: "history",
  Trips: "road-variant",
  Settings: "tune-variant",
};

export function useTabOptions() {
  const { t } = useCopy();
  const { text, muted } = useInks();
  const { bottom } = useSafeAreaInsets();

  return ({ route: { name } }: { route: { name: TabName } }): BottomTabNavigationOptions => ({
    headerShown: false,
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarActiveTintColor: text,
    tabBarInactiveTintColor: muted,
    tabBarLabelPosition: "below-icon",
    tabBarStyle: {
      height: SIZE.tabBar + bottom,
      width: "100%",
      maxWidth: SIZE.column,
      alignSelf: "center",
      paddingTop: GAP.hair,
      elevation: 0,
    },
    tabBarIcon: ({ color, focused }) => (
      <TabIcon name={ICONS[name]} color={color} focused={focused} />
    ),
    tabBarLabel: ({ color }) => (
      <Words
        as="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={{ marginHorizontal: -GAP.tight, maxWidth: SIZE.column }}
      >
        {t(`tabs.${name}`)}
      </Words>
    ),
  });
}

function TabIcon({ focused, ...glyph }: { name: PictogramName; color: string; focused: boolean }) {
  const { rule } = useInks();
  return (
    <View style={[sheet.lozenge, focused && { backgroundColor: rule }]}>
      <Pictogram {...glyph} />
    </View>
  );
}

const sheet = StyleSheet.create({
  lozenge: {
    width: SIZE.button,
    alignItems: "center",
    paddingVertical: GAP.hair,
    borderRadius: CORNER.round,
  },
});
