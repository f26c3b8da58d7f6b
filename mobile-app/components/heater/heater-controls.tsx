import { DEFAULT_SETTINGS, type Failure, HEATER_MINUTES } from "@vanwarden/contract";
import { useState } from "react";
import { useCopy } from "@/composition/use-copy";
import { useSettings } from "@/composition/use-settings";
import { ActionButton, LevelTile, LinkLine, Notice, Panel, Scroller, Words } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { inline } from "@/i18n/formats";
import { dotted } from "@/i18n/phrases";
import { CommandStrip } from "../commands/command-strip";
import { describeVoltages } from "../commands/command-view";
import { useCommander } from "../commands/use-commander";
import { useSighting } from "../dashboard/use-sighting";
import { NumberField } from "../forms/number-field";
import { StatusBand } from "../shell/status-band";
import { HeaterFault } from "./heater-fault";
import { heaterStatus } from "./heater-view";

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
  const sighting = useSighting(vehicle, 1000);
  const [chosenMinutes, setMinutes] = useState<number>();
  const [lowBattery, setLowBattery] = useState<Failure | null>(null);
  const { buttonFor } = useCommander(vehicle, setLowBattery);

  const minutes = chosenMinutes ?? (settings ?? DEFAULT_SETTINGS).heaterDefaultMin;
  const interiorC = vehicle.state?.interiorTempC ?? null;
  const targetC = settings?.heaterTargetC ?? null;
  const start = buttonFor("heater_start", { minutes });

  return (
    <>
      <Scroller>
        <Panel flush>
          <StatusBand {...heaterStatus(copy, sighting, t(`heater.types.${vehicle.heaterType}`))} />
        </Panel>
        <LevelTile
          icon="thermometer"
          label={dotted(
            t("sensors.interiorTempC"),
            `${t("heater.target")}\u00a0${inline(formats.celsius(targetC))}`,
          )}
          share={interiorC && targetC ? interiorC / targetC : 0}
          tone="caution"
          stale={sighting.doubt !== null}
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
          <Words as="small" muted>
            {t("heater.garage")}
          </Words>
        </Panel>
        <Panel lines>
          <LinkLine icon="tune-variant" label={t("heater.settings")} onPress={onSettings} />
        </Panel>
      </Scroller>
      <CommandStrip vehicle={vehicle} />
    </>
  );
}
