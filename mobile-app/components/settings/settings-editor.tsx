import { SETTING_RANGES, type Settings, type UnitSettings } from "@vanwarden/contract";
import { useEffect, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { AppText, PageScroll, type Quantity, TitledPanel } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { fromDraft } from "@/domain/settings-draft";
import { useCopy } from "@/i18n/use-copy";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { useSettingsDraft } from "@/screens/hooks/use-settings-draft";
import { useStaleness } from "@/screens/hooks/use-staleness";
import { NumberField } from "../forms/number-field";
import { NotifyMatrixGroup } from "./notify-matrix";
import { SaveBar } from "./save-bar";
import { VehicleGroup } from "./vehicle-group";

type Props = { vehicle: KnownVehicle; settings: Settings; jumpTo?: { section?: "heater" } };

export function SettingsEditor({ vehicle, settings, jumpTo }: Props) {
  const { t, formats } = useCopy();
  const { values, change, hasChanges, discard } = useSettingsDraft(settings);
  const allowLeave = useLeaveGuard(hasChanges, discard);
  const staleness = useStaleness(vehicle.state);
  const scrollView = useRef<ScrollView>(null);
  const [heaterY, setHeaterY] = useState(0);

  useEffect(() => {
    if (jumpTo?.section) scrollView.current?.scrollTo({ y: heaterY });
  }, [jumpTo, heaterY]);

  const field = (name: keyof UnitSettings, show: (value: number) => Quantity) => (
    <NumberField
      label={t(`settings.${name}`)}
      range={SETTING_RANGES[name]}
      value={values[name]}
      shown={show(values[name])}
      onChange={(value) => change(name, value)}
    />
  );
  const outOfTen = (value: number) => ({ value: formats.number(value), unit: "/ 10" });

  return (
    <>
      <PageScroll ref={scrollView}>
        <TitledPanel title={t("settings.sensors")}>
          {field("shockSens", outOfTen)}
          {field("tiltSens", outOfTen)}
          <AppText variant="small" muted>
            {t("settings.sensorsHint")}
          </AppText>
        </TitledPanel>
        {vehicle.heaterType !== "none" && (
          <TitledPanel
            title={t("heater.settings")}
            onLayout={({ nativeEvent }) => setHeaterY(nativeEvent.layout.y)}
          >
            {field("heaterDefaultMin", formats.minutes)}
            {field("heaterTargetC", formats.celsius)}
            {field("heaterCutoffV", formats.volts)}
          </TitledPanel>
        )}
        <NotifyMatrixGroup levels={values} onChange={change} />
        <VehicleGroup vehicle={vehicle} onRemoved={allowLeave} />
      </PageScroll>
      <SaveBar
        settings={settings}
        draft={fromDraft(values)}
        hasChanges={hasChanges}
        unitIsOffline={staleness !== null && staleness !== "unconfirmed"}
      />
    </>
  );
}
