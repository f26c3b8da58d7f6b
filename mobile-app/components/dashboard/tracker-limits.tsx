import { AppText, ICON_SIZE, Icon, Row, SPACING, useColors } from "@/design-system";
import { type EquippedVehicle, isTracker } from "@/domain/abilities";
import { useCopy } from "@/i18n/use-copy";

export function TrackerLimits({ vehicle }: { vehicle: EquippedVehicle }) {
  const { t } = useCopy();
  const { muted } = useColors();
  if (!isTracker(vehicle.capabilities)) return null;

  return (
    <Row gap="sm" style={{ paddingHorizontal: SPACING.sm }}>
      <Icon name="information-outline" size={ICON_SIZE.small} color={muted} />
      <AppText variant="small" muted grow>
        {t(vehicle.heaterType === "none" ? "tracker.limits" : "tracker.limitsWithHeater")}
      </AppText>
    </Row>
  );
}
