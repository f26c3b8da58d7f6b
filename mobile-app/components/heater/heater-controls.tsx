import {
  DEFAULT_SETTINGS,
  type Fittings,
  HEATER_MINUTES,
  type UnitSettings,
  type VehicleEvent,
} from "@vanwarden/contract";
import { type ReactNode, useState } from "react";
import { AppText, GuardedButton, LinkRow, PageScroll, Panel } from "@/design-system";
import { isTracker } from "@/domain/abilities";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import type { CommandSender } from "../commands/command-sender";
import { NumberField } from "../forms/number-field";
import { StatusBand } from "../status/status-band";
import { HeaterFault } from "./heater-fault";
import { heaterHeadline } from "./heater-view";
import { InteriorTile } from "./interior-tile";

type Props = {
  heaterType: Fittings["heaterType"];
  status: VehicleStatus;
  settings?: UnitSettings | null;
  /** The heater's own, newest first. */
  events: VehicleEvent[];
  /** Its cutoff and its default duration are still on their way. */
  awaitsSettings: boolean;
  sender: CommandSender;
  nextStart?: string;
  timers: ReactNode;
  onSettings?(): void;
};

export function HeaterControls(props: Props) {
  const { heaterType, status, settings, events, awaitsSettings, sender, onSettings } = props;
  const copy = useCopy();
  const { t, formats } = copy;
  const [chosenMinutes, setMinutes] = useState<number>();
  const { buttonFor } = sender;

  const minutes = chosenMinutes ?? (settings ?? DEFAULT_SETTINGS).heaterDefaultMin;
  const isSwitched = isTracker(status.capabilities);
  const name = t(isSwitched ? "tracker.heater" : `heater.types.${heaterType}`);
  const isOn = status.state?.heaterOn;
  const button = isOn ? buttonFor("heater_stop") : buttonFor("heater_start", { minutes });

  return (
    <PageScroll>
      <Panel flush>
        <StatusBand {...heaterHeadline(copy, status, name, props.nextStart)} />
      </Panel>
      <InteriorTile status={status} targetC={settings?.heaterTargetC ?? null} />
      <HeaterFault events={events} />
      <Panel>
        {!isOn && (
          <NumberField
            label={t("common.duration")}
            range={HEATER_MINUTES}
            value={minutes}
            shown={formats.minutes(minutes)}
            onChange={setMinutes}
          />
        )}
        <GuardedButton
          icon={isOn ? "fire-off" : "fire"}
          {...button}
          disabled={button.disabled || (!isOn && awaitsSettings)}
        />
        {isSwitched && (
          <AppText variant="small" muted>
            {t("tracker.heaterUnproven")}
          </AppText>
        )}
        <AppText variant="small" muted>
          {t("heater.garage")}
        </AppText>
      </Panel>
      {props.timers}
      {onSettings && (
        <Panel rows>
          <LinkRow icon="tune-variant" label={t("heater.settings")} onPress={onSettings} />
        </Panel>
      )}
    </PageScroll>
  );
}
