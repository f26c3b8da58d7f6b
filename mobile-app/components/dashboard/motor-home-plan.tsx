import type { Zone } from "@vanwarden/contract";
import { useWindowDimensions, View } from "react-native";
import { useCopy } from "@/composition/use-copy";
import {
  CORNER,
  GAP,
  OPACITY,
  Roundel,
  SIZE,
  Stripes,
  Tappable,
  themedSheets,
  useSheet,
} from "@/design-system";
import { zoneCondition, zoneLook, zoneName } from "../zones/zone-view";
import { MotorHomeOutline } from "./motor-home-outline";
import { PLAN, placeZones } from "./zone-places";

const BADGE = 32;
const MARK = 15;

type Props = { zones: Zone[]; stale: boolean; onPress(): void };

export function MotorHomePlan({ zones, stale, onPress }: Props) {
  const copy = useCopy();
  const sheet = useSheet(SHEETS);
  const width = Math.min(SIZE.dialog, useWindowDimensions().width - 2 * (GAP.apart + GAP.tight));
  const scale = width / PLAN.width;
  const unclosed = zones
    .filter(({ state }) => state !== "closed")
    .map((zone) => `${zoneName(copy, zone)}: ${zoneCondition(copy, zone)}`);

  return (
    <Tappable
      aria-label={[copy.t("zones.title"), ...unclosed].join(", ")}
      onPress={onPress}
      style={sheet.ground}
    >
      {stale && <Stripes />}
      <View aria-hidden style={{ width, height: PLAN.height * scale }}>
        <MotorHomeOutline />
        {placeZones(zones).map(({ zone, x, y }) => {
          const { icon, tone, mark } = zoneLook(zone, stale);
          return (
            <View
              key={`${x}/${y}`}
              style={[sheet.badge, { left: (x - BADGE / 2) * scale, top: (y - BADGE / 2) * scale }]}
            >
              {tone === "alarm" && <View style={sheet.halo} />}
              <Roundel icon={icon} tone={tone} size={BADGE * scale - 2 * GAP.hair} />
              {mark && (
                <View style={sheet.mark}>
                  <Roundel icon={mark} tone="strong" size={MARK} />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </Tappable>
  );
}

const SHEETS = themedSheets(({ panel, tones }) => ({
  ground: { alignItems: "center", paddingVertical: GAP.hair },
  badge: {
    position: "absolute",
    padding: GAP.hair,
    borderRadius: CORNER.round,
    backgroundColor: panel,
  },
  halo: {
    position: "absolute",
    inset: -GAP.near,
    borderRadius: CORNER.round,
    backgroundColor: tones.alarm.ink,
    opacity: OPACITY.wash,
  },
  mark: { position: "absolute", top: -GAP.hair, right: -2 * GAP.hair },
}));
