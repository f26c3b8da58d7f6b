import {
  allowsNotifyLevel,
  type EventCategory,
  type NotifyLevel,
  type NotifyMatrix,
  notifyLevelSchema,
} from "@vanwarden/contract";
import { AppText, Column, Row, SegmentedButtons, SIZE, TitledPanel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

type Props = {
  categories: readonly EventCategory[];
  levels: NotifyMatrix;
  onChange(category: EventCategory, level: NotifyLevel): void;
};

export function NotifyMatrixGroup({ categories, levels, onChange }: Props) {
  const { t } = useCopy();
  const locked = (["gas", "emergency"] as const).find((category) => categories.includes(category));
  return (
    <TitledPanel title={t("settings.notifications")}>
      {categories.map((category) => (
        <Row key={category} gap="xs">
          <AppText variant="strong" grow>
            {t(`events.categories.${category}`)}
          </AppText>
          <Column style={{ flex: 2, maxWidth: SIZE.narrow }}>
            <SegmentedButtons
              onPanel
              label={t(`events.categories.${category}`)}
              value={levels[category]}
              onChange={(level) => onChange(category, level)}
              options={notifyLevelSchema.options.map((value) => ({
                value,
                label: t(`settings.levels.${value}`),
                disabled: !allowsNotifyLevel(category, value),
              }))}
            />
          </Column>
        </Row>
      ))}
      <AppText variant="small" muted>
        {t("settings.notificationsHint")}
        {locked && ` ${t(`settings.lockedLevels.${locked}`)}`}
      </AppText>
    </TitledPanel>
  );
}
