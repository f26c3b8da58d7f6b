import { categoryOfCode, eventTitle, type NotifyLevel } from "@vanwarden/contract";
import {
  AppText,
  Column,
  Icon,
  Panel,
  Pill,
  Row,
  SegmentedButtons,
  SPACING,
  Tappable,
  useColors,
} from "@/design-system";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { eventIcon } from "../status/marks";
import { levelOptions } from "./level-options";

const LEVEL_ICONS = { push: "bell-ring", silent: "volume-off", off: "bell-off" } as const;

type Props = {
  code: number;
  /** Null while it is no exception. */
  level: NotifyLevel | null;
  isOpen: boolean;
  onToggle(): void;
  onChange(level: NotifyLevel | null): void;
};

export function ExceptionRow({ code, level, isOpen, onToggle, onChange }: Props) {
  const copy = useCopy();
  const { t, language } = copy;
  const { muted } = useColors();
  const title = eventTitle(code, language);
  const category = categoryOfCode(code);
  const levelName = level && t(`settings.levels.${level}`);
  return (
    <Panel rows>
      <Tappable
        aria-label={joinParts(title, levelName)}
        aria-expanded={isOpen}
        onPress={onToggle}
        style={{ justifyContent: "center" }}
      >
        <Row>
          <Icon name={eventIcon(code)} />
          <AppText variant="strong" grow>
            {title}
          </AppText>
          {level && levelName && !isOpen ? (
            <Pill tone="quiet" icon={LEVEL_ICONS[level]} label={levelName} />
          ) : (
            <Icon name={isOpen ? "chevron-up" : "chevron-down"} color={muted} />
          )}
        </Row>
      </Tappable>
      {isOpen && (
        <Column gap="sm" style={{ paddingVertical: SPACING.sm }}>
          <SegmentedButtons<NotifyLevel | "usual">
            onPanel
            wraps
            label={title}
            value={level ?? "usual"}
            onChange={(chosen) => onChange(chosen === "usual" ? null : chosen)}
            options={[
              { value: "usual", label: t("alertChoices.usual") },
              ...levelOptions(copy, category),
            ]}
          />
          {(category === "gas" || category === "emergency") && (
            <AppText variant="small" muted>
              {t(`settings.lockedLevels.${category}`)}
            </AppText>
          )}
        </Column>
      )}
    </Panel>
  );
}
