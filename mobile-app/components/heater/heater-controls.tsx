import { DEFAULT_SETTINGS, type Failure, HEATER_MINUTES } from "@vanwarden/contract";
import { useState } from "react";
import { useSettings } from "@/composition/use-settings";
import {
  ActionButton,
  AppText,
  LevelTile,
  LinkRow,
  Notice,
  PageScroll,
  Panel,
} from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useCommandSender } from "@/screens/hooks/use-command-sender";
import { useVehicleStatus } from "@/screens/hooks/use-vehicle-status";
import { CommandNotice } from "../commands/command-notice";
import { describeVoltages } from "../commands/command-view";
import { NumberField } from "../forms/number-field";
import { StatusBand } from "../status/status-band";
import { HeaterFault } from "./heater-fault";
import { heaterHeadline } from "./heater-view";

export function HeaterControls({
  vehicle,
  onSettings,
}: {
  vehicle: KnownVehicle;
  onSettings(): void;
}) {
  const copy = useCopy();
  const { t, formats } = copy;
  const settings = useSettings(vehicle.id).data;
  const status = useVehicleStatus(vehicle, 1000);
  const [chosenMinutes, setMinutes] = useState<number>();
  const [lowBattery, setLowBattery] = useState<Failure | null>(null);
  const { buttonFor } = useCommandSender(vehicle, setLowBattery);

  const minutes = chosenMinutes ?? (settings ?? DEFAULT_SETTINGS).heaterDefaultMin;
  const interiorC = vehicle.state?.interiorTempC ?? null;
  const targetC = settings?.heaterTargetC ?? null;
  const start = buttonFor("heater_start", { minutes });

  return (
    <>
      <PageScroll>
        <Panel flush>
          <StatusBand {...heaterHeadline(copy, status, t(`heater.types.${vehicle.heaterType}`))} />
        </Panel>
        <LevelTile
          icon="thermometer"
          label={joinParts(
            t("sensors.interiorTempC"),
            `${t("heater.target")}\u00a0${withUnit(formats.celsius(targetC))}`,
          )}
          share={interiorC && targetC ? interiorC / targetC : 0}
          tone="caution"
          stale={status.staleness !== null}
          {...formats.celsius(interiorC)}
        />
        <HeaterFault vehicleId={vehicle.id} />
        <Panel>
          {vehicle.state?.heaterOn ? (
            <ActionButton icon="fire-off" {...buttonFor("heater_stop")} />
          ) : (
            <>
              <NumberField
                label={t("heater.duration")}
                range={HEATER_MINUTES}
                value={minutes}
                shown={formats.minutes(minutes)}
                onChange={setMinutes}
              />
              <ActionButton
                icon="fire"
                {...start}
                onPress={() => {
                  setLowBattery(null);
                  void start.onPress();
                }}
              />
              {lowBattery && (
                <Notice
                  tone="caution"
                  icon="battery-alert"
                  title={t("failures.battery_low")}
                  detail={describeVoltages(copy, lowBattery)}
                />
              )}
            </>
          )}
          <AppText variant="small" muted>
            {t("heater.garage")}
          </AppText>
        </Panel>
        <Panel rows>
          <LinkRow icon="tune-variant" label={t("heater.settings")} onPress={onSettings} />
        </Panel>
      </PageScroll>
      <CommandNotice vehicle={vehicle} />
    </>
  );
}
