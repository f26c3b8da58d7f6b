import type { VehicleState } from "@vanwarden/contract";
import type { ReactNode } from "react";
import {
  AppText,
  GuardedButton,
  IconLine,
  PageScroll,
  Panel,
  Row,
  ValueTile,
} from "@/design-system";
import { sensedState, type VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import type { CommandSender } from "../commands/command-sender";
import { StatusBand } from "../status/status-band";
import { GasFaultNotices } from "./gas-fault-notices";
import { describeValve, gasHeadline } from "./gas-view";

type Props = { status: VehicleStatus; sender: CommandSender; callButton: ReactNode };

function ValveButton({
  state,
  sender: { buttonFor },
}: {
  state: VehicleState;
  sender: CommandSender;
}) {
  const { t } = useCopy();
  const question = {
    title: t("gas.question"),
    body: t("gas.questionDetail"),
    confirmLabel: t("commands.names.gas_open"),
  };
  const button = state.gasValveOpen ? buttonFor("gas_close") : buttonFor("gas_open", {}, question);
  const staysClosed = state.gasAlarm && !state.gasValveOpen;
  return (
    <>
      <GuardedButton icon="pipe-valve" {...button} disabled={button.disabled || staysClosed} />
      {staysClosed && (
        <AppText variant="small" muted centered>
          {t("failures.gas_alarm")}
        </AppText>
      )}
    </>
  );
}

export function GasControls({ status, sender, callButton }: Props) {
  const copy = useCopy();
  const { t, formats } = copy;
  const stale = status.staleness !== null;
  const state = sensedState(status.state);
  const valveIsOpen = state?.gasValveOpen ?? null;

  return (
    <PageScroll>
      <Panel flush>
        <StatusBand {...gasHeadline(copy, status)} />
      </Panel>
      {/* Right under the band, so that an alarm needs no scrolling. */}
      {state && valveIsOpen !== null && <ValveButton state={state} sender={sender} />}
      {callButton}
      <GasFaultNotices state={state} />
      {status.capabilities.measures.includes("gasPpm") ? (
        <Row stretch>
          <ValueTile
            label={t("gas.reading")}
            stale={stale}
            {...formats.ppm(state?.gasPpm ?? null)}
          />
          {valveIsOpen !== null && (
            <ValueTile
              label={t("gas.valve")}
              stale={stale}
              value={describeValve(copy, valveIsOpen)}
            />
          )}
        </Row>
      ) : (
        <Panel>
          <IconLine icon="smoke-detector" text={t("tracker.gasContact")} />
        </Panel>
      )}
      {state && valveIsOpen === null && (
        <AppText variant="small" muted centered>
          {t("gas.noValve")}
        </AppText>
      )}
    </PageScroll>
  );
}
