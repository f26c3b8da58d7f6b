import { useQueryClient } from "@tanstack/react-query";
import { SETTING_RANGES, type Settings, settingsInForce } from "@vanwarden/contract";
import { useEffect } from "react";
import { KEYS } from "@/composition/query-keys";
import { useChangeFleet, useFleetSelector } from "@/composition/use-fleet";
import { isOutcomeOutdated } from "@/domain/command-outcome";
import { type Fleet, outcomeDismissed } from "@/domain/fleet";

const selectWithOutcome = ({ vehicles }: Fleet) =>
  Object.values(vehicles).filter(
    ({ command }) =>
      (command?.status === "failed" || command?.status === "timeout") && !command.dismissed,
  );

/** Dismisses each failure once it is outdated, on any screen, so that it can't come back later. */
export function useOutcomeExpiry(): void {
  const client = useQueryClient();
  const changeFleet = useChangeFleet();
  const vehicles = useFleetSelector(selectWithOutcome);

  useEffect(() => {
    for (const vehicle of vehicles ?? []) {
      const saved = client.getQueryData<Settings>(KEYS.settings(vehicle.id));
      const settings = saved && settingsInForce(saved);
      const cutoffV = settings?.heaterCutoffV ?? SETTING_RANGES.heaterCutoffV.max;
      if (isOutcomeOutdated(vehicle, cutoffV)) changeFleet(outcomeDismissed(vehicle));
    }
  }, [vehicles, client, changeFleet]);
}
