import { ActionButton, AppText, PageScroll, Panel, Row, ValueTile } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useCommandSender } from "@/screens/hooks/use-command-sender";
import { useVehicleStatus } from "@/screens/hooks/use-vehicle-status";
import { CommandNotice } from "../commands/command-notice";
import { StatusBand } from "../status/status-band";
import { describeValve, gasHeadline } from "./gas-view";

export function GasControls({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const { t, formats } = copy;
  const { buttonFor, blocked } = useCommandSender(vehicle);
  const status = useVehicleStatus(vehicle);
  const stale = status.staleness !== null;
  const { gasPpm = null, gasValveOpen, gasAlarm } = vehicle.state ?? {};
  const question = {
    title: t("gas.question"),
    body: t("gas.questionDetail"),
    confirmLabel: t("commands.names.gas_open"),
  };

  return (
    <>
      <PageScroll>
        <Panel flush>
          <StatusBand {...gasHeadline(copy, status)} />
        </Panel>
        <Row stretch>
          <ValueTile label={t("gas.reading")} stale={stale} {...formats.ppm(gasPpm)} />
          {typeof gasValveOpen === "boolean" && (
            <ValueTile
              label={t("gas.valve")}
              stale={stale}
              value={describeValve(copy, gasValveOpen)}
            />
          )}
        </Row>
        {gasValveOpen === true && <ActionButton icon="pipe-valve" {...buttonFor("gas_close")} />}
        {gasValveOpen === false && (
          <ActionButton
            icon="pipe-valve"
            {...buttonFor("gas_open", {}, question)}
            disabled={blocked || gasAlarm}
          />
        )}
        {gasValveOpen === false && gasAlarm && (
          <AppText variant="small" muted centered>
            {t("failures.gas_alarm")}
          </AppText>
        )}
        {gasValveOpen === null && (
          <AppText variant="small" muted centered>
            {t("gas.noValve")}
          </AppText>
        )}
      </PageScroll>
      <CommandNotice vehicle={vehicle} />
    </>
  );
}
