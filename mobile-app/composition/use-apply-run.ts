import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
  concernsUnit,
  isOffline,
  type Settings,
  temperatureLimitsCross,
} from "@vanwarden/contract";
import { useEffect, useRef, useState } from "react";
import type { ApplyJob } from "@/domain/apply-plan";
import { isAnswerLost } from "@/domain/request-error";
import { RETRY_EVERY_MS } from "./account-cache";
import { useAdapters } from "./adapters";
import { KEYS } from "./query-keys";
import { storeAnswer } from "./store-answer";
import { knownVehicles } from "./use-fleet";
import { useServer } from "./use-server";
import { storeSettings } from "./use-settings";

// A phone opens about five connections to a server, and a disarm must find one free.
const AT_ONCE = 3;

const hasAny = (values: object) => Object.keys(values).length > 0;

/** Sends each vehicle its values, for as long as the screen is open and the server answers. */
export function useApplyRun() {
  const call = useServer();
  const client = useQueryClient();
  const { backend } = useAdapters();
  const [jobs, setJobs] = useState<ApplyJob[]>([]);
  const queue = useRef<ApplyJob[]>([]);
  useEffect(() => () => void queue.current.splice(0), []);

  const settingsOf = (id: string) => client.getQueryData<Settings>(KEYS.settings(id));
  const update = (changed: ApplyJob[]) =>
    setJobs((known) => [...new Map([...known, ...changed].map((job) => [job.id, job])).values()]);

  async function send(job: ApplyJob): Promise<ApplyJob> {
    const { id, plan } = job;
    const { interiorAboveC, interiorBelowC, ...otherLimits } = plan.limits;
    const limitsCross =
      typeof (interiorAboveC ?? interiorBelowC) === "number" &&
      temperatureLimitsCross({ ...(await call("readLimits", { id })), ...plan.limits });
    const limits = limitsCross ? otherLimits : plan.limits;

    if (hasAny(limits))
      await storeAnswer(client, KEYS.limits(id), await call("saveLimits", { id, body: limits }));
    if (hasAny(plan.settings))
      storeSettings(client, await call("saveSettings", { id, body: plan.settings }));
    return { ...job, stage: "sent", limitsCross };
  }

  async function work() {
    for (let job = queue.current.shift(); job; job = queue.current.shift()) {
      try {
        update([await send(job)]);
      } catch (error) {
        // Each of the others would wait for its own time-out.
        if (isAnswerLost(error))
          update([job, ...queue.current.splice(0)].map((each) => ({ ...each, stage: "unsent" })));
        else update([{ ...job, stage: "failed", error }]);
      }
    }
  }

  // The socket brings the units' answers. This fetches those that it missed.
  useQuery({
    queryKey: KEYS.awaitedSettings,
    async queryFn({ signal }) {
      for (const { id, stage, plan } of jobs) {
        const mayHaveAnswered = !isOffline(knownVehicles(client)[id]?.state ?? null, backend.now());
        const isAwaited =
          stage === "sent" && concernsUnit(plan.settings) && settingsOf(id)?.status === "pending";
        if (isAwaited && mayHaveAnswered && !signal.aborted)
          storeSettings(client, await call("readSettings", { id }));
      }
      return null;
    },
    gcTime: 0,
    refetchInterval: RETRY_EVERY_MS,
  });

  return {
    jobs,
    settingsOf,
    start(some: Omit<ApplyJob, "stage">[]) {
      const queued = some.map((job): ApplyJob => ({ ...job, stage: "queued" }));
      update(queued);
      queue.current = [...queued];
      for (let worker = 0; worker < AT_ONCE; worker++) void work();
    },
  };
}
