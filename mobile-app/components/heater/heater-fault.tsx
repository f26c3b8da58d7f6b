import { eventTitle, type VehicleEvent } from "@vanwarden/contract";
import { Notice } from "@/design-system";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { latestFault } from "./heater-view";

export function HeaterFault({ events }: { events: VehicleEvent[] }) {
  const { t, formats, language } = useCopy();
  const fault = latestFault(events);
  if (!fault) return null;

  const { event, advice, isOver } = fault;
  return (
    <Notice
      tone={isOver ? "plain" : "caution"}
      icon={isOver ? "history" : "fire-alert"}
      title={eventTitle(event.code, language)}
      detail={joinParts(
        formats.dayAndTime(event.occurredAt),
        t(isOver ? "heater.startedSince" : advice),
      )}
    />
  );
}
