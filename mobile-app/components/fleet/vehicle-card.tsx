import {
  AppText,
  Column,
  createThemedStyles,
  ICON_SIZE,
  Icon,
  LevelBar,
  Panel,
  Pill,
  Row,
  SIZE,
  SPACING,
  useColors,
  useThemedStyles,
} from "@/design-system";
import { sendsOnlyPositions } from "@/domain/abilities";
import type { KnownVehicle } from "@/domain/fleet";
import type { Staleness } from "@/domain/vehicle-status";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { batteryLook, describeLastMode, modeLook, STALE_ICON } from "../status/vehicle-view";

type Props = {
  vehicle: KnownVehicle;
  staleness: Staleness | null;
  contact: string;
  onPress(): void;
};

function Battery({ volts, stale }: { volts: number | null; stale: boolean }) {
  const { t, formats } = useCopy();
  const { tones } = useColors();
  const battery = batteryLook(volts);
  return (
    <>
      <LevelBar
        width={SIZE.tile}
        share={battery.share}
        tone={stale && !battery.isLow ? "quiet" : battery.tone}
      />
      <AppText variant="strong" color={battery.isLow ? tones.caution.accent : undefined}>
        {joinParts(withUnit(formats.volts(volts)), battery.isLow && t("fleet.low"))}
      </AppText>
    </>
  );
}

export function VehicleCard({ vehicle, staleness, contact, onPress }: Props) {
  const copy = useCopy();
  const { t } = copy;
  const styles = useThemedStyles(STYLES);
  const { state, capabilities } = vehicle;

  const mode = state && modeLook(copy, state);
  return (
    <Panel
      stale={staleness !== null}
      onPress={onPress}
      style={[styles.card, state?.alarm && styles.alarmed]}
    >
      <Row wrap style={styles.top}>
        <Column gap="xs" style={styles.names}>
          <AppText variant="title">{vehicle.name}</AppText>
          {vehicle.plate ? (
            <AppText variant="mono" muted>
              {vehicle.plate}
            </AppText>
          ) : null}
        </Column>
        <Row wrap gap="sm" style={styles.names}>
          {state?.alarm && <Pill icon="alarm-light" tone="alarm" label={t("status.alarm")} />}
          {staleness && (
            <Pill
              icon={STALE_ICON}
              tone="quiet"
              label={joinParts(
                t(`status.${staleness}`),
                state &&
                  !state.positionOnly &&
                  describeLastMode(copy, state.armMode, { capabilities, staleness }),
              )}
            />
          )}
          {mode && !staleness && <Pill {...mode} tone={state.alarm ? "quiet" : mode.tone} />}
        </Row>
      </Row>
      <Row wrap style={styles.foot}>
        {capabilities.measures.includes("batteryV") && (
          <Battery volts={state?.batteryV ?? null} stale={staleness !== null} />
        )}
        {sendsOnlyPositions(capabilities) && (
          <Row gap="xs">
            <Icon name="map-marker" size={ICON_SIZE.small} />
            <AppText variant="strong">{t("status.positionOnly")}</AppText>
          </Row>
        )}
        <AppText variant="mono" muted style={styles.contact}>
          {contact}
        </AppText>
      </Row>
    </Panel>
  );
}

const STYLES = createThemedStyles((colors) => ({
  card: {
    marginBottom: SPACING.md,
    padding: SPACING.lg - SPACING.xs,
    borderWidth: SPACING.xs,
    borderColor: colors.panel,
  },
  alarmed: { borderColor: colors.tones.alarm.accent },
  top: { alignItems: "flex-start", justifyContent: "space-between" },
  names: { flexShrink: 1 },
  foot: { rowGap: SPACING.xs },
  contact: { marginLeft: "auto" },
}));
