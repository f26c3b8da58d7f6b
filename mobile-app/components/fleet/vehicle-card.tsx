import { memo } from "react";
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
import { useCopy } from "@/i18n/use-copy";
import type { Mark } from "../status/marks";
import type { CardView } from "./card-view";

type Props = { view: CardView; onPress(): void };

const Battery = memo(function Battery(battery: NonNullable<CardView["battery"]>) {
  const { tones } = useColors();
  return (
    <>
      <LevelBar width={SIZE.tile} share={battery.share} tone={battery.tone} />
      <AppText variant="strong" color={battery.isLow ? tones.caution.accent : undefined}>
        {battery.text}
      </AppText>
    </>
  );
});

function Note({ icon, label, tone }: Mark) {
  const color = useColors().tones[tone].accent;
  return (
    <Row gap="sm">
      <Icon name={icon} size={ICON_SIZE.small} color={color} />
      <AppText variant={tone === "quiet" ? "small" : "strong"} color={color}>
        {label}
      </AppText>
    </Row>
  );
}

function Figure({ label, value, isActive }: CardView["figures"][number]) {
  const color = useColors().tones[isActive ? "caution" : "plain"].accent;
  return (
    <Column gap="xs" grow>
      <AppText variant="label" muted>
        {label}
      </AppText>
      <Row gap="xs">
        {isActive && <Icon name="fire" size={ICON_SIZE.small} color={color} />}
        <AppText variant="title" color={color}>
          {value}
        </AppText>
      </Row>
    </Column>
  );
}

export const VehicleCard = memo(function VehicleCard({ view, onPress }: Props) {
  const { t } = useCopy();
  const styles = useThemedStyles(STYLES);
  const { name, plate, stale, isAlarmed, status, place, notes, figures, battery, contact } = view;

  return (
    <Panel stale={stale} onPress={onPress} style={[styles.card, isAlarmed && styles.alarmed]}>
      <Column gap="sm">
        <Row wrap style={styles.top}>
          <AppText variant="title">{name}</AppText>
          <Row wrap gap="sm" style={styles.pills}>
            {isAlarmed && <Pill icon="alarm-light" tone="alarm" label={t("status.alarm")} />}
            {status && <Pill {...status} />}
          </Row>
        </Row>
        <Row wrap style={styles.plateAndPlace}>
          {plate ? (
            <AppText variant="mono" muted>
              {plate}
            </AppText>
          ) : null}
          <AppText variant="small" muted>
            {/* The line keeps its height while the place is looked up. */}
            {place || "\u00a0"}
          </AppText>
        </Row>
      </Column>
      {notes.length > 0 && (
        <Column gap="xs">
          {notes.map((note) => (
            <Note key={note.label} {...note} />
          ))}
        </Column>
      )}
      {figures.length > 0 && (
        <Row style={styles.figures}>
          {figures.map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </Row>
      )}
      <Row wrap style={styles.foot}>
        {battery && <Battery {...battery} />}
        {view.isPositionOnly && (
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
});

const STYLES = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    padding: SPACING.lg - SPACING.xs,
    borderWidth: SPACING.xs,
    borderColor: colors.panel,
  },
  alarmed: { borderColor: colors.tones.alarm.accent, outlineWidth: 0 },
  top: { justifyContent: "space-between", rowGap: SPACING.sm },
  pills: { flexShrink: 1 },
  plateAndPlace: { alignItems: "baseline", rowGap: SPACING.xs },
  figures: { paddingVertical: SPACING.xs },
  foot: { rowGap: SPACING.xs, marginTop: "auto" },
  contact: { marginLeft: "auto" },
}));
