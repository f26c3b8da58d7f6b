import { permitsTemporaryMode, type Role } from "@vanwarden/contract";
import { Notice } from "@/design-system";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import { exceededMarks, temporaryModeMark } from "./limit-view";

type Props = { status: VehicleStatus; role: Role; onChangeMode(): void };

/** Ferry or Workshop, and what is exceeded. The battery's tile speaks for itself. */
export function LimitNotices({ status: { state, now }, role, onChangeMode }: Props) {
  const copy = useCopy();
  const { t } = copy;
  const kind = state?.temporaryMode?.kind;
  const mode = temporaryModeMark(copy, state, now);
  const exceeded = exceededMarks(copy, state, now).filter(({ name }) => name !== "batteryBelowV");

  return (
    <>
      {exceeded.map(({ name, label, ...look }) => (
        <Notice
          key={name}
          {...look}
          title={label}
          detail={name === "interiorProbe" ? t("limits.probeDetail") : undefined}
        />
      ))}
      {mode && kind && (
        <Notice
          icon={mode.icon}
          tone={mode.tone}
          title={mode.label}
          detail={t(state.heaterOn ? "temporaryMode.heaterRuns" : `temporaryMode.${kind}.muted`)}
          action={
            permitsTemporaryMode(role, kind)
              ? { label: t("temporaryMode.change"), onPress: onChangeMode }
              : undefined
          }
        />
      )}
    </>
  );
}
