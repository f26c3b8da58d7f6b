import type { CommandType, Zone } from "@vanwarden/contract";
import type { Question } from "@/design-system";
import type { Copy } from "@/i18n/copy";
import { ZoneRow } from "../zones/zone-row";
import { describeQueueWait } from "./command-view";

type Concerns = { openZones: Zone[]; isOffline: boolean; own?: Question };

function openZonesQuestion({ t }: Copy, zones: Zone[]): Question {
  return {
    title: t("commands.openZones"),
    confirmLabel: t("commands.armAnyway"),
    body: t("commands.openZonesDetail"),
    extra: zones.map((zone) => <ZoneRow key={zone.id} zone={zone} />),
  };
}

/** Everything that the user must agree to before this command, as one question. */
export function questionBefore(
  copy: Copy,
  type: CommandType,
  { openZones, isOffline, own }: Concerns,
): Question | undefined {
  const { t } = copy;
  const question = openZones.length > 0 ? openZonesQuestion(copy, openZones) : own;
  if (!isOffline) return question;

  const wait = describeQueueWait(copy, type);
  if (!question)
    return { title: t("commands.offline"), body: wait, confirmLabel: t("commands.queue") };
  return { ...question, body: `${question.body}\n\n${t("commands.offline")}. ${wait}` };
}
