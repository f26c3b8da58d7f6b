import type { EventCategory, NotifyLevel, NotifyMatrix } from "@vanwarden/contract";
import {
  AppText,
  Column,
  LinkRow,
  Row,
  SegmentedButtons,
  SIZE,
  SPACING,
  TitledPanel,
  useColors,
} from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { levelOptions } from "./level-options";

type Props = {
  categories: readonly EventCategory[];
  levels: NotifyMatrix;
  exceptionCount: number;
  onChange(category: EventCategory, level: NotifyLevel): void;
  onOpenExceptions(): void;
};

export function NotifyMatrixGroup(props: Props) {
  const { categories, levels, exceptionCount, onChange, onOpenExceptions } = props;
  const copy = useCopy();
  const { t } = copy;
  const { divider } = useColors();
  const ruled = { paddingBottom: SPACING.md, borderBottomWidth: 1, borderColor: divider };
  const locked = (["gas", "emergency"] as const).find((category) => categories.includes(category));
  return (
    <TitledPanel title={t("settings.notifications")}>
      {categories.map((category) => (
        <Column key={category} gap="xs" style={ruled}>
          <Row gap="xs">
            <AppText variant="strong" grow>
              {t(`events.categories.${category}`)}
            </AppText>
            <Column style={{ flex: 2, maxWidth: SIZE.narrow }}>
              <SegmentedButtons
                onPanel
                label={t(`events.categories.${category}`)}
                value={levels[category]}
                onChange={(level) => onChange(category, level)}
                options={levelOptions(copy, category)}
              />
            </Column>
          </Row>
          <AppText variant="small" muted>
            {t(`alertChoices.holds.${category}`)}
          </AppText>
        </Column>
      ))}
      <LinkRow
        icon="tune-variant"
        label={t(exceptionCount ? "alertChoices.counted" : "alertChoices.exceptions", {
          n: exceptionCount,
        })}
        onPress={onOpenExceptions}
      />
      <AppText variant="small" muted>
        {t("alertChoices.own")} {t("settings.notificationsHint")}
        {locked && ` ${t(`settings.lockedLevels.${locked}`)}`}
      </AppText>
    </TitledPanel>
  );
}
