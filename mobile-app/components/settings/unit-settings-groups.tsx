import { SETTING_RANGES, type UnitSettings, voltageScale } from "@vanwarden/contract";
import type { ViewProps } from "react-native";
import { AppText, type Quantity, TitledPanel } from "@/design-system";
import { withUnit } from "@/i18n/formats";
import { useCopy } from "@/i18n/use-copy";
import { NumberField } from "../forms/number-field";

type Props = {
  values: UnitSettings;
  /** Shown beside each value that differs from it. */
  confirmed: UnitSettings | null;
  /** The settings that have an effect on this vehicle. */
  offered: (keyof UnitSettings)[];
  hasHeater: boolean;
  batteryV: number | null;
  onChange(name: keyof UnitSettings, value: number): void;
  onHeaterLayout: ViewProps["onLayout"];
};

export function UnitSettingsGroups(props: Props) {
  const { values, confirmed, offered, hasHeater, batteryV, onChange, onHeaterLayout } = props;
  const { t, formats } = useCopy();
  const field = (name: keyof UnitSettings, show: (value: number) => Quantity) =>
    offered.includes(name) && (
      <NumberField
        label={t(`settings.${name}`)}
        range={SETTING_RANGES[name]}
        value={values[name]}
        shown={show(values[name])}
        note={
          confirmed && confirmed[name] !== values[name]
            ? t("settings.confirmedValue", { value: withUnit(show(confirmed[name])) })
            : undefined
        }
        onChange={(value) => onChange(name, value)}
      />
    );
  const outOfTen = (value: number) => ({ value: formats.number(value), unit: "/ 10" });
  const scale = voltageScale(batteryV ?? 0);

  return (
    <>
      {(offered.includes("shockSens") || offered.includes("tiltSens")) && (
        <TitledPanel title={t("settings.sensors")}>
          {field("shockSens", outOfTen)}
          {field("tiltSens", outOfTen)}
          <AppText variant="small" muted>
            {t("settings.sensorsHint")}
          </AppText>
        </TitledPanel>
      )}
      {hasHeater && (
        <TitledPanel title={t("heater.settings")} onLayout={onHeaterLayout}>
          {field("heaterDefaultMin", formats.minutes)}
          {field("heaterTargetC", formats.celsius)}
          {field("heaterCutoffV", formats.volts)}
          {scale > 1 && (
            <AppText variant="small" muted>
              {t("settings.cutoffAt24V", {
                cutoff: withUnit(formats.volts(values.heaterCutoffV * scale)),
              })}
            </AppText>
          )}
        </TitledPanel>
      )}
    </>
  );
}
