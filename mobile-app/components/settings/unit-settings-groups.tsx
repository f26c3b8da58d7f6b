import { SETTING_RANGES, type UnitSettings } from "@vanwarden/contract";
import type { ViewProps } from "react-native";
import { AppText, type Quantity, TitledPanel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { NumberField } from "../forms/number-field";

type Props = {
  values: UnitSettings;
  hasHeater: boolean;
  onChange(name: keyof UnitSettings, value: number): void;
  onHeaterLayout: ViewProps["onLayout"];
};

export function UnitSettingsGroups({ values, hasHeater, onChange, onHeaterLayout }: Props) {
  const { t, formats } = useCopy();
  const field = (name: keyof UnitSettings, show: (value: number) => Quantity) => (
    <NumberField
      label={t(`settings.${name}`)}
      range={SETTING_RANGES[name]}
      value={values[name]}
      shown={show(values[name])}
      onChange={(value) => onChange(name, value)}
    />
  );
  const outOfTen = (value: number) => ({ value: formats.number(value), unit: "/ 10" });

  return (
    <>
      <TitledPanel title={t("settings.sensors")}>
        {field("shockSens", outOfTen)}
        {field("tiltSens", outOfTen)}
        <AppText variant="small" muted>
          {t("settings.sensorsHint")}
        </AppText>
      </TitledPanel>
      {hasHeater && (
        <TitledPanel title={t("heater.settings")} onLayout={onHeaterLayout}>
          {field("heaterDefaultMin", formats.minutes)}
          {field("heaterTargetC", formats.celsius)}
          {field("heaterCutoffV", formats.volts)}
        </TitledPanel>
      )}
    </>
  );
}
