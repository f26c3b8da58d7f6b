import { permitsTemporaryMode, type Role } from "@vanwarden/contract";
import { StatusRow } from "@/design-system";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { withUnit } from "@/i18n/formats";
import { useCopy } from "@/i18n/use-copy";
import { exceededMarks, temporaryModeMark } from "./limit-view";

type Props = { status: VehicleStatus; role: Role; onChangeMode(): void };

/** Ferry or Workshop, and what is exceeded. The battery's tile speaks for itself. */
export function LimitStatus({ status: { state, staleness, now }, role, onChangeMode }: Props) {
  const copy = useCopy();
  const { t } = copy;
  const inside =
    state && !staleness ? withUnit(copy.formats.celsius(state.interiorTempC)) : undefined;
  const kind = state?.temporaryMode?.kind;
  const mode = temporaryModeMark(copy, state, now);
  const exceeded = exceededMarks(copy, state, now).filter(({ name }) => name !== "batteryBelowV");

  return (
    <>
      {exceeded.map(({ name, ...mark }) => (
        <StatusRow
          key={name}
          {...mark}
          aside={name === "interiorAboveC" || name === "interiorBelowC" ? inside : undefined}
          detail={name === "interiorProbe" ? t("limits.probeDetail") : undefined}
        />
      ))}
      {mode && kind && (
        <StatusRow
          {...mode}
          detail={t(state.heaterOn ? "temporaryMode.heaterRuns" : `temporaryMode.${kind}.muted`)}
          onPress={permitsTemporaryMode(role, kind) ? onChangeMode : undefined}
        />
      )}
    </>
  );
}
