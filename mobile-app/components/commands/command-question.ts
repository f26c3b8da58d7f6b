import {
  ARMS_INTO,
  type ArmMode,
  type Capabilities,
  type CommandType,
  isDoneAtOnce,
  type Zone,
  zonesBlockingArming,
} from "@vanwarden/contract";
import type { Question } from "@/design-system";
import type { GuardMode } from "@/domain/abilities";
import type { ReportingVehicle } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import { explainMode } from "../status/vehicle-view";
import { describeQueueWait } from "./command-view";

/** With `force`, whatever is open has been accepted already. */
type Situation = ReportingVehicle & { isOffline: boolean; force?: boolean; own?: Question };

/** `openZones` are listed in it, and accepted with it. */
export type CommandQuestion = Question & { openZones: Zone[] };

/** It names the mode that follows, since people may be inside. */
function openZonesQuestion(
  copy: Copy,
  from: ArmMode,
  to: GuardMode,
  capabilities: Capabilities,
): Question {
  const { t } = copy;
  const isSwitch = from !== "disarmed" && from !== to;
  const name = t(`modes.names.${to}`);
  return {
    title: isSwitch
      ? t("commands.switchMode", { from: t(`modes.names.${from}`), to: name })
      : t("commands.openZones"),
    body: `${t("commands.openZonesDetail")}\n\n${name}: ${explainMode(copy, to, capabilities)}`,
    confirmLabel: t("commands.armAnyway"),
  };
}

function withQueueWait(copy: Copy, type: CommandType, question?: Question): Question {
  const { t } = copy;
  const wait = describeQueueWait(copy, type);
  return question
    ? { ...question, body: `${question.body}\n\n${t("commands.offline")}. ${wait}` }
    : { title: t("commands.offline"), body: wait, confirmLabel: t("commands.queue") };
}

/** Everything that the user must agree to before this command, as one question. */
export function questionBefore(
  copy: Copy,
  type: CommandType,
  { state, capabilities, isOffline, force, own }: Situation,
): CommandQuestion | undefined {
  const mode = ARMS_INTO[type];
  const openZones = mode && state && !force ? zonesBlockingArming(state.zones) : [];
  const main =
    mode && state && openZones.length > 0
      ? openZonesQuestion(copy, state.armMode, mode, capabilities)
      : own;
  const mustWait = isOffline && !isDoneAtOnce({ capabilities }, type);
  const question = mustWait ? withQueueWait(copy, type, main) : main;
  return question && { ...question, openZones };
}

/** Whether agreeing to `asked` covers what would be asked now. */
export function covers(asked: CommandQuestion | undefined, now: CommandQuestion): boolean {
  return (
    asked?.title === now.title &&
    asked.body.startsWith(now.body) &&
    now.openZones.every((zone) => asked.openZones.some(({ id }) => id === zone.id))
  );
}
