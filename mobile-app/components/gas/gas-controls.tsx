import { useCopy } from "@/composition/use-copy";
import { ActionButton, FigureTile, Panel, Row, Scroller, Words } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { CommandStrip } from "../commands/command-strip";
import { useCommander } from "../commands/use-commander";
import { useSighting } from "../dashboard/use-sighting";
import { StatusBand } from "../shell/status-band";
import { describeValve, gasStatus } from "./gas-view";

export function GasControls({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const { t, formats } = copy;
  const { buttonFor, blocked } = useCommander(vehicle);
  const sighting = useSighting(vehicle);
  const stale = sighting.doubt !== null;
  const { gasPpm = null, gasValveOpen, gasAlarm } = vehicle.state ?? {};
  const question = {
    title: t("gas.question"),
    body: t("gas.questionDetail"),
    confirm: t("commands.names.gas_open"),
  };

  return (
    <>
      <Scroller>
        <Panel flush>
          <StatusBand {...gasStatus(copy, sighting)} />
        </Panel>
        <Row stretch>
          <FigureTile label={t("gas.reading")} stale={stale} {...formats.ppm(gasPpm)} />
          {typeof gasValveOpen === "boolean" && (
            <FigureTile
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
          <Words as="small" muted centered>
            {t("failures.gas_alarm")}
          </Words>
        )}
        {gasValveOpen === null && (
          <Words as="small" muted centered>
            {t("gas.noValve")}
          </Words>
        )}
      </Scroller>
      <CommandStrip vehicle={vehicle} />
    </>
  );
}
