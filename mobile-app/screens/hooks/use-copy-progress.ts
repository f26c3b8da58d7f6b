import { concernsUnit } from "@vanwarden/contract";
import { progressOf } from "@/components/apply/progress-view";
import { useConnection } from "@/composition/connection";
import { useNow } from "@/composition/use-clock";
import { useCopyRun } from "@/composition/use-copy-run";
import { useFleetSnapshot } from "@/composition/use-fleet";
import type { CopyJob } from "@/domain/copy-plan";
import { settingsPhaseOf } from "@/domain/settings-phase";
import { isUnitSilent, stalenessOf } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";

/** Looks at the units' answers once a second, however many come. */
export function useCopyProgress() {
  const copy = useCopy();
  const { jobs, settingsOf, start } = useCopyRun();
  const isLive = useConnection() === "live";
  const vehicles = useFleetSnapshot();
  const now = useNow(jobs.length > 0 ? 1000 : undefined);

  function phaseOf({ id, plan }: CopyJob) {
    const [vehicle, settings] = [vehicles[id], settingsOf(id)];
    if (!concernsUnit(plan.settings)) return "confirmed";
    if (!vehicle || !settings) return "unconfirmed";
    const unitIsOffline = isUnitSilent(stalenessOf(vehicle, now, isLive));
    return settingsPhaseOf(settings, { isLive, unitIsOffline }, now);
  }

  return {
    start,
    ...progressOf(
      copy,
      jobs.map((job) => ({ ...job, phase: phaseOf(job) })),
    ),
  };
}
