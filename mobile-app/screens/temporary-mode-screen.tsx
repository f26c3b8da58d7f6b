import {
  MINUTE_MS,
  permitsTemporaryMode,
  type TemporaryModeKind,
  temporaryModeSchema,
  toInstant,
  type VehicleState,
} from "@vanwarden/contract";
import { useState } from "react";
import { LeavingChecklist } from "@/components/limits/leaving-checklist";
import { TEMPORARY_MODE_ICONS, temporaryModeTitle } from "@/components/limits/limit-view";
import { ModeEffects } from "@/components/limits/mode-effects";
import { ModeEndField, USUAL_MINUTES } from "@/components/limits/mode-end-field";
import { StatusBand } from "@/components/status/status-band";
import { UnitOfflineNotice } from "@/components/status/unit-offline-notice";
import { useConnection } from "@/composition/connection";
import { useVehicle } from "@/composition/use-fleet";
import { useSetTemporaryMode } from "@/composition/use-limits";
import { EmptyState, GuardedButton, PageScroll, Panel, SegmentedButtons } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { describeMoment } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "./hooks/use-action";
import { useCommandSender } from "./hooks/use-command-sender";
import { useVehicleStatus } from "./hooks/use-vehicle-status";
import { LatestCommand } from "./parts/latest-command";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

function TemporaryModeControls({ vehicle, state }: { vehicle: KnownVehicle; state: VehicleState }) {
  const copy = useCopy();
  const { t } = copy;
  const status = useVehicleStatus(vehicle);
  const { now } = status;
  const sender = useCommandSender(vehicle);
  const disabled = useConnection() !== "live";
  const [chosenKind, setKind] = useState<TemporaryModeKind>("ferry");
  const [minutes, setMinutes] = useState(USUAL_MINUTES);

  const present = state.temporaryMode;
  const kind = present?.kind ?? chosenKind;
  const kinds = temporaryModeSchema.shape.kind.options.filter((each) =>
    permitsTemporaryMode(vehicle.role, each),
  );
  const setMode = useSetTemporaryMode(vehicle.id);
  const start = useAction(() =>
    setMode({ kind, until: toInstant(now + minutes[kind] * MINUTE_MS) }),
  );
  const end = useAction(() => setMode(null));

  return (
    <>
      <PageScroll>
        {present && (
          <Panel flush>
            <StatusBand
              tone="quiet"
              icon={TEMPORARY_MODE_ICONS[kind]}
              title={t(`temporaryMode.${kind}.name`)}
              detail={t("temporaryMode.ends", { time: describeMoment(copy, present.until, now) })}
            />
          </Panel>
        )}
        {present && <UnitOfflineNotice status={status} />}
        {present && (
          <LeavingChecklist kind={kind} vehicle={vehicle} state={state} sender={sender} />
        )}
        {present && kinds.includes(kind) && (
          <GuardedButton
            {...end}
            disabled={disabled}
            icon="stop-circle-outline"
            tone="plain"
            label={t(`temporaryMode.${kind}.end`)}
          />
        )}
        {!present && kinds.length > 1 && (
          <SegmentedButtons
            label={t("temporaryMode.title")}
            options={kinds.map((value) => ({ value, label: t(`temporaryMode.${value}.name`) }))}
            value={kind}
            onChange={setKind}
          />
        )}
        {kinds.includes(kind) && (
          <Panel>
            <ModeEndField
              kind={kind}
              now={now}
              minutes={minutes[kind]}
              onChange={(next) => setMinutes({ ...minutes, [kind]: next })}
            />
            <GuardedButton
              {...start}
              disabled={disabled}
              icon={present ? "clock-edit-outline" : TEMPORARY_MODE_ICONS[kind]}
              tone={present ? "quiet" : "strong"}
              label={t(present ? "temporaryMode.moveEnd" : `temporaryMode.${kind}.start`)}
            />
          </Panel>
        )}
        <ModeEffects kind={kind} hasHeater={vehicle.heaterType !== "none"} />
      </PageScroll>
      <LatestCommand vehicle={vehicle} refusal={sender.refusal} />
    </>
  );
}

export function TemporaryModeScreen({ route }: RouteProps<"TemporaryMode">) {
  const copy = useCopy();
  const { vehicleId } = route.params;
  const title = temporaryModeTitle(copy, useVehicle(vehicleId)?.role ?? "owner");
  return (
    <VehicleScreen vehicleId={vehicleId} title={title}>
      {(vehicle) =>
        vehicle.state ? (
          <TemporaryModeControls vehicle={vehicle} state={vehicle.state} />
        ) : (
          <EmptyState
            icon="ferry"
            title={copy.t("status.new")}
            detail={copy.t("temporaryMode.notYet")}
          />
        )
      }
    </VehicleScreen>
  );
}
