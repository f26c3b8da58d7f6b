import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText, Icon, type IconName, RADIUS, SIZE, SPACING, useColors } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import type { HomeTabRoutes, VehicleTabRoutes } from "@/screens/routes";

type TabName = keyof HomeTabRoutes | keyof VehicleTabRoutes;

const ICONS: Record<TabName, IconName> = {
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
  const { text, muted } = useColors();
  const { bottom, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  return ({ route: { name } }: { route: { name: TabName } }): BottomTabNavigationOptions => ({
    headerShown: false,
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarActiveTintColor: text,
    tabBarInactiveTintColor: muted,
    tabBarLabelPosition: "below-icon",
    tabBarStyle: {
      height: SIZE.tabBar + bottom,
      paddingHorizontal: Math.max(left, right, (width - SIZE.column) / 2),
      paddingTop: SPACING.xs,
      elevation: 0,
    },
    tabBarIcon: ({ color, focused }) => (
      <TabIcon name={ICONS[name]} color={color} focused={focused} />
    ),
    tabBarLabel: ({ color }) => (
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={{ marginHorizontal: -SPACING.sm, maxWidth: SIZE.column }}
      >
        {t(`tabs.${name}`)}
      </AppText>
    ),
  });
}

function TabIcon({ focused, ...glyph }: { name: IconName; color: string; focused: boolean }) {
  const { divider } = useColors();
  return (
    <View style={[styles.highlight, focused && { backgroundColor: divider }]}>
      <Icon {...glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    width: SIZE.button,
    alignItems: "center",
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
});
