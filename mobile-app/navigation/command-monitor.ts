import { isOpenCommand } from "@vanwarden/contract";
import { useEffect, useRef } from "react";
import { describeCommand } from "@/components/commands/command-view";
import { useAdapters } from "@/composition/adapters";
import { useClockValue } from "@/composition/use-clock";
import { useCommandPolling } from "@/composition/use-commands";
import { useFleetSelector } from "@/composition/use-fleet";
import { useSnackbar } from "@/design-system";
import { isUnderWay, phaseOf } from "@/domain/command-phase";
import type { Fleet } from "@/domain/fleet";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useOutcomeExpiry } from "./use-outcome-expiry";

const JUST_NOW_MS = 15_000;

const selectCommands = ({ vehicles }: Fleet) =>
  Object.values(vehicles).flatMap(({ name, command }) => (command ? { name, command } : []));

/** Follows every open command to its end, whichever screen is showing, and tells how it went. */
export function CommandMonitor() {
  const copy = useCopy();
  const showSnackbar = useSnackbar();
  const { backend, haptics } = useAdapters();
  const latest = useFleetSelector(selectCommands) ?? [];
  const phases = useRef<Map<string, string> | null>(null);

  useOutcomeExpiry();
  useCommandPolling(latest.map(({ command }) => command));
  // Renders again at an expiry, which no message announces to a phone that is cut off.
  useClockValue((now) => latest.filter(({ command }) => isUnderWay(phaseOf(command, now))).length);

  useEffect(() => {
    const now = backend.now();
    const before = phases.current;
    phases.current = new Map();
    for (const { name, command } of latest) {
      const phase = phaseOf(command, now);
      // One that expired while the app was away has most likely ended well, which the next poll tells.
      const isUnknown = isOpenCommand(command) && now - Date.parse(command.expiresAt) > JUST_NOW_MS;
      if (isUnknown && before?.get(command.id) !== phase) continue;
      phases.current.set(command.id, phase);
      // What had ended before the app started is no news.
      if (!before || before.get(command.id) === phase || isUnderWay(phase)) continue;
      haptics(phase === "done" ? "success" : "failure");
      if (phase !== "done" || command.queued || before.get(command.id) === "timeout")
        showSnackbar({ text: joinParts(name, describeCommand(copy, command, phase, now).title) });
    }
  });
  return null;
}
