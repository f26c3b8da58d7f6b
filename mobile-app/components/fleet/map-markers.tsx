import { View } from "react-native";
import {
  AppText,
  createThemedStyles,
  ICON_SIZE,
  Icon,
  RADIUS,
  SIZE,
  SPACING,
  TYPOGRAPHY,
  useColors,
  useThemedStyles,
} from "@/design-system";
import { CLUSTER_RADIUS_PX } from "./clusters";
import { MARKER_ICONS, type MarkerKind } from "./marker-view";

const DOT = 28;

export function MarkerDot({ kind }: { kind: MarkerKind }) {
  const styles = useThemedStyles(STYLES);
  const { pins, panel } = useColors();
  return (
    <View style={[styles.disc, styles.dot, { backgroundColor: pins[kind] }]}>
      <Icon name={MARKER_ICONS[kind]} size={ICON_SIZE.small} color={panel} />
    </View>
  );
}

/** A long name is cut short here, and whole in the marker's label. */
export function VehicleMarker({ name, kind }: { name: string; kind: MarkerKind }) {
  const styles = useThemedStyles(STYLES);
  return (
    <View aria-hidden style={styles.named}>
      <MarkerDot kind={kind} />
      <View style={styles.tag}>
        <AppText variant="tab" numberOfLines={1} ellipsizeMode="middle" allowFontScaling={false}>
          {name}
        </AppText>
      </View>
    </View>
  );
}

export function ClusterMarker({ count, alarms }: { count: number; alarms: number }) {
  const alarm = alarms > 0;
  const styles = useThemedStyles(STYLES);
  const { fill, on } = useColors().tones[alarm ? "alarm" : "strong"];
  return (
    <View style={[styles.disc, styles.cluster, { backgroundColor: fill }]}>
      {alarm && <Icon name={MARKER_ICONS.alarm} size={ICON_SIZE.small} color={on} />}
      <AppText variant="strong" color={on} allowFontScaling={false}>
        {alarm ? `${alarms}/${count}` : count}
      </AppText>
    </View>
  );
}

const STYLES = createThemedStyles((colors) => ({
  disc: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: SPACING.xs,
    borderColor: colors.panel,
  },
  dot: { width: DOT, height: DOT },
  cluster: {
    minWidth: SIZE.target,
    height: SIZE.target,
    paddingHorizontal: SPACING.sm,
    gap: SPACING.xs,
  },
  // As much room above the dot as the name takes below, so that the dot lies on the position.
  named: {
    alignItems: "center",
    minWidth: SIZE.target,
    paddingTop: TYPOGRAPHY.tab.lineHeight + 2 * SPACING.xs,
  },
  tag: {
    maxWidth: CLUSTER_RADIUS_PX + SPACING.xl,
    paddingVertical: SPACING.xs - 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
