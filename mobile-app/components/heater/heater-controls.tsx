import {
  DEFAULT_SETTINGS,
  type Failure,
  type Fittings,
  HEATER_MINUTES,
  type UnitSettings,
  type VehicleEvent,
} from "@vanwarden/contract";
import { useState } from "react";
import {
  ActionButton,
  AppText,
  LevelTile,
  LinkRow,
  Notice,
  PageScroll,
  Panel,
} from "@/design-system";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import type { CommandSender } from "../commands/command-sender";
import { describeVoltages } from "../commands/command-view";
import { NumberField } from "../forms/number-field";
import { StatusBand } from "../status/status-band";
import { HeaterFault } from "./heater-fault";
import { heaterHeadline } from "./heater-view";

type Props = {
  heaterType: Fittings["heaterType"];
  status: VehicleStatus;
  settings?: UnitSettings;
  /** The heater's own, newest first. */
  events: VehicleEvent[];
  lowBattery: Failure | null;
  sender: CommandSender;
  onStart(): void;
  onSettings(): void;
};

export function HeaterControls(props: Props) {
  const { heaterType, status, settings, events, lowBattery, sender, onStart, onSettings } = props;
  const copy = useCopy();
  const { t, formats } = copy;
  const [chosenMinutes, setMinutes] = useState<number>();
  const { buttonFor } = sender;

  const minutes = chosenMinutes ?? (settings ?? DEFAULT_SETTINGS).heaterDefaultMin;
  const interiorC = status.state?.interiorTempC ?? null;
  const targetC = settings?.heaterTargetC ?? null;
  const start = buttonFor("heater_start", { minutes });

  return (
    <PageScroll>
      <Panel flush>
        <StatusBand {...heaterHeadline(copy, status, t(`heater.types.${heaterType}`))} />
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
      <HeaterFault events={events} />
      <Panel>
        {status.state?.heaterOn ? (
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
                onStart();
                start.onPress();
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
  );
}
