import type { LimitName, Limits } from "@vanwarden/contract";
import {
  ActionButton,
  AppText,
  Column,
  Icon,
  type IconName,
  Panel,
  Row,
  Toggle,
} from "@/design-system";
import { offeredLimits, presetsFor, SUGGESTED_LIMITS } from "@/domain/limit-draft";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import { LimitField } from "./limit-field";
import { LIMIT_ICONS } from "./limit-view";

const PRESET_ICONS = { pet: "paw", frost: "snowflake", lithium: "battery-high" } satisfies Record<
  string,
  IconName
>;

type Props = {
  saved: Limits;
  values: Limits;
  status: VehicleStatus;
  onChange(change: Partial<Limits>): void;
};

export function LimitsForm({ saved, ...field }: Props) {
  const { t } = useCopy();
  const { values, status, onChange } = field;
  const presets = presetsFor(status.capabilities, values);
  const toggle = (name: LimitName) =>
    onChange({ [name]: values[name] === null ? (saved[name] ?? SUGGESTED_LIMITS[name]) : null });

  return (
    <Column>
      {presets.length > 0 && (
        <Row wrap gap="sm" role="group" aria-label={t("limits.presets.title")}>
          {presets.map(({ name, isOn, change }) => (
            <ActionButton
              key={name}
              shape="chip"
              tone={isOn ? "strong" : "plain"}
              icon={isOn ? "check" : PRESET_ICONS[name]}
              label={t(`limits.presets.${name}`)}
              spokenLabel={isOn ? `${t(`limits.presets.${name}`)}: ${t("common.on")}` : undefined}
              onPress={() => onChange(change)}
            />
          ))}
        </Row>
      )}
      {presets.some(({ name, isOn }) => name === "pet" && isOn) && (
        <AppText variant="small">{t("limits.petCaution")}</AppText>
      )}
      {offeredLimits(status.capabilities, saved).map((name) => (
        <Panel key={name} rows={values[name] === null}>
          <Row>
            <Icon name={LIMIT_ICONS[name]} />
            <AppText variant="strong" grow>
              {t(`limits.names.${name}`)}
            </AppText>
            <Toggle
              label={t(`limits.names.${name}`)}
              isOn={values[name] !== null}
              busy={false}
              disabled={false}
              onPress={() => toggle(name)}
            />
          </Row>
          {values[name] !== null && <LimitField name={name} {...field} />}
        </Panel>
      ))}
      <AppText variant="small" muted centered>
        {t("limits.intro")}
      </AppText>
    </Column>
  );
}
