import { useNavigation } from "@react-navigation/native";
import { type HeaterTimer, mayChangeTimer, TIMER_LIMITS } from "@vanwarden/contract";
import { TimerRow } from "@/components/timers/timer-row";
import { useConnection } from "@/composition/connection";
import { useSession } from "@/composition/session";
import { useChangeTimers } from "@/composition/use-heater-timers";
import { AppText, LinkRow, TitledPanel } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";
import { PartNotLoaded } from "./not-loaded";

type Props = { vehicle: KnownVehicle; now: number };

function Timer({ vehicle, timer, now }: Props & { timer: HeaterTimer }) {
  const navigation = useNavigation();
  const userId = useSession().account?.userId ?? "";
  const disabled = useConnection() !== "live";
  const { id: vehicleId, role, state } = vehicle;
  const { change } = useChangeTimers(vehicleId);
  const toggle = useAction(() => change(timer.id, { enabled: !timer.enabled }));
  const startHere = useAction(() => change(timer.id, { enabled: true }));
  const controls = {
    onOpen: () => navigation.navigate("HeaterTimer", { vehicleId, timerId: timer.id }),
    toggle: { ...toggle, disabled },
    startHere: state?.fixAt ? { ...startHere, disabled } : undefined,
  };
  return (
    <TimerRow
      timer={timer}
      now={now}
      isOwn={timer.setBy.id === userId}
      controls={mayChangeTimer(role, userId, timer) ? controls : undefined}
    />
  );
}

export function HeaterTimers(props: Props & { timers?: HeaterTimer[]; error: unknown }) {
  const { vehicle, now, timers, error } = props;
  const { t } = useCopy();
  const navigation = useNavigation();
  const lasting = timers?.filter(({ until }) => Date.parse(until) >= now) ?? [];
  const isFull = lasting.length >= TIMER_LIMITS.perVehicle;
  const hint = isFull ? t("timers.full") : timers?.length === 0 && t("timers.intro");

  return (
    <TitledPanel title={t("timers.title")}>
      {!timers && <PartNotLoaded error={error} />}
      {timers?.map((timer) => (
        <Timer key={timer.id} vehicle={vehicle} timer={timer} now={now} />
      ))}
      {hint && (
        <AppText variant="small" muted>
          {hint}
        </AppText>
      )}
      {timers && !isFull && (
        <LinkRow
          icon="timer-plus-outline"
          label={t("timers.add")}
          onPress={() => navigation.navigate("HeaterTimer", { vehicleId: vehicle.id })}
        />
      )}
    </TitledPanel>
  );
}
