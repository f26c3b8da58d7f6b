import { ActionButton, AppText, PageScroll, Panel, Row, ValueTile } from "@/design-system";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import type { CommandSender } from "../commands/command-sender";
import { StatusBand } from "../status/status-band";
import { describeValve, gasHeadline } from "./gas-view";

type Props = { status: VehicleStatus; sender: CommandSender };

export function GasControls({ status, sender: { buttonFor, blocked } }: Props) {
  const copy = useCopy();
  const { t, formats } = copy;
  const stale = status.staleness !== null;
  const { gasPpm = null, gasValveOpen, gasAlarm } = status.state ?? {};
  const question = {
    title: t("gas.question"),
    body: t("gas.questionDetail"),
    confirmLabel: t("commands.names.gas_open"),
  };

  return (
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
  );
}
