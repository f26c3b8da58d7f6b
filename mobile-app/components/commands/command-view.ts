import {
  type Command,
  type CommandType,
  type Failure,
  HOUR_MS,
  MINUTE_MS,
  queueWaitMs,
} from "@vanwarden/contract";
import type { CommandPhase } from "@/domain/command-phase";
import { failureCodeOf } from "@/domain/request-error";
import type { Copy, CopyKey } from "@/i18n/copy";
import { withUnit } from "@/i18n/formats";
import { describeFailure, describeMoment } from "@/i18n/phrases";

const REASONS = new Map<string | null, CopyKey>([
  ["not_fitted", "failures.not_fitted"],
  ["gas_alarm", "failures.gas_alarm"],
  ["on_ferry", "failures.on_ferry"],
  ["in_workshop", "failures.in_workshop"],
  ["battery_low", "failures.battery_low"],
  ["zones_open", "failures.zones_open"],
  ["vehicle_removed", "failures.not_found"],
  ["access_ended", "people.senderGone"],
  ["ignition_on", "commands.ignitionOn"],
]);

export function describeCommand(
  copy: Copy,
  { type, status, error, dispatchedAt, expiresAt }: Command,
  phase: CommandPhase,
  now: number,
) {
  const { t } = copy;
  const command = t(`commands.names.${type}`);
  switch (phase) {
    case "waiting":
      return {
        title: t("commands.waiting"),
        detail: t("commands.waitingDetail", {
          command,
          time: describeMoment(copy, expiresAt, now),
        }),
      };
    case "pending":
      return { title: t("commands.pending"), detail: command };
    case "timeout":
      // Only the server knows that it never left: a phone that is cut off may have missed that.
      if (status === "timeout" && !dispatchedAt)
        return { title: t("commands.unsent", { command }), detail: t("commands.unsentDetail") };
      return {
        title: t(error === "abandoned" ? "commands.abandoned" : "commands.timeout", { command }),
        detail: t("commands.timeoutDetail"),
      };
    case "done":
      return { title: t("commands.done", { command }) };
    case "failed":
      if (error === "cancelled") return { title: t("commands.cancelled", { command }) };
      return {
        title: t("commands.failed", { command }),
        detail: t(REASONS.get(error) ?? "commands.rejected"),
      };
  }
}

export function describeSendFailure(copy: Copy, type: CommandType, error: unknown): string {
  return failureCodeOf(error) === "unreachable"
    ? copy.t("commands.unanswered", { command: copy.t(`commands.names.${type}`) })
    : describeFailure(copy, error);
}

export function describeQueueWait({ t }: Copy, type: CommandType): string {
  const waitMs = queueWaitMs(type);
  return waitMs > HOUR_MS
    ? t("commands.waitsHours", { n: waitMs / HOUR_MS })
    : t("commands.waitsMinutes", { n: waitMs / MINUTE_MS });
}

export function describeVoltages({ t, formats }: Copy, { batteryV, cutoffV }: Partial<Failure>) {
  if (batteryV === undefined || cutoffV === undefined) return undefined;
  const cutoff = withUnit(formats.volts(cutoffV));
  // 11.78 V must not read as 11.8 V beside a cutoff of 11.8 V.
  const battery =
    withUnit(formats.volts(batteryV)) === cutoff
      ? formats.exactVolts(batteryV)
      : formats.volts(batteryV);
  return t("commands.batteryDetail", { battery: withUnit(battery), cutoff });
}
