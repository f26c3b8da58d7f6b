import { type Zone, zoneName } from "@vanwarden/contract";
import { useWindowDimensions, View } from "react-native";
import {
  createThemedStyles,
  IconBadge,
  OPACITY,
  RADIUS,
  SIZE,
  SPACING,
  Stripes,
  Tappable,
  useThemedStyles,
} from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { zoneCondition, zoneLook } from "../zones/zone-view";
import { MotorHomeOutline } from "./motor-home-outline";
import { PLAN, placeZones } from "./zone-places";

const BADGE = 32;
const MARK = 15;

type Props = { zones: Zone[]; stale: boolean; onPress(): void };

export function MotorHomePlan({ zones, stale, onPress }: Props) {
  const copy = useCopy();
  const styles = useThemedStyles(STYLES);
  const width = Math.min(SIZE.dialog, useWindowDimensions().width - 2 * (SPACING.lg + SPACING.sm));
  const scale = width / PLAN.width;
  const unclosed = zones
    .filter(({ state }) => state !== "closed")
    .map((zone) => `${zoneName(zone, copy.language)}: ${zoneCondition(copy, zone)}`);

  return (
    <Tappable
      aria-label={[copy.t("zones.title"), ...unclosed].join(", ")}
      onPress={onPress}
      style={styles.plan}
    >
      {stale && <Stripes />}
      <View aria-hidden style={{ width, height: PLAN.height * scale }}>
        <MotorHomeOutline />
        {placeZones(zones).map(({ zone, x, y }) => {
          const { icon, tone, mark } = zoneLook(zone, stale);
          return (
            <View
              key={`${x}/${y}`}
              style={[
                styles.badge,
                { left: (x - BADGE / 2) * scale, top: (y - BADGE / 2) * scale },
              ]}
            >
              {tone === "alarm" && <View style={styles.halo} />}
              <IconBadge icon={icon} tone={tone} size={BADGE * scale - 2 * SPACING.xs} />
              {mark && (
                <View style={styles.mark}>
                  <IconBadge icon={mark} tone="strong" size={MARK} />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </Tappable>
  );
}

const STYLES = createThemedStyles(({ panel, tones }) => ({
  plan: { alignItems: "center", paddingVertical: SPACING.xs },
  badge: {
    position: "absolute",
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: panel,
  },
  halo: {
    position: "absolute",
    inset: -SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: tones.alarm.accent,
    opacity: OPACITY.wash,
  },
  mark: { position: "absolute", top: -SPACING.xs, right: -2 * SPACING.xs },
}));
