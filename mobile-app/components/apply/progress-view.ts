import type { IconName } from "@/design-system";
import type { ApplyJob } from "@/domain/apply-plan";
import { failureCodeOf } from "@/domain/request-error";
import type { SettingsPhase } from "@/domain/settings-phase";
import type { Copy } from "@/i18n/copy";
import { describeFailure } from "@/i18n/phrases";
import { describeSkipped } from "./value-view";

/** `phase` is that of the unit's settings, and `confirmed` where none were sent. */
export type TrackedJob = ApplyJob & { phase: SettingsPhase };

type Trouble = { icon: IconName; text: string; canRetry?: true };

function mainTrouble(copy: Copy, job: TrackedJob): Trouble | null {
  const { t } = copy;
  if (job.stage === "queued") return null;
  if (job.stage === "unsent")
    return { icon: "cloud-off-outline", text: t("apply.unsent"), canRetry: true };
  if (job.stage === "failed")
    return ["not_found", "forbidden"].includes(failureCodeOf(job.error))
      ? { icon: "cancel", text: t("apply.noAccess") }
      : { icon: "alert-circle-outline", text: describeFailure(copy, job.error), canRetry: true };

  switch (job.phase) {
    case "refused":
      return { icon: "alert-circle-outline", text: t("apply.refused"), canRetry: true };
    case "unconfirmed":
      return { icon: "timer-sand", text: t("settings.phases.unconfirmed"), canRetry: true };
    case "unitOffline":
    case "phoneOffline":
      return { icon: "timer-sand", text: t(`settings.phases.${job.phase}`) };
    default:
      return null;
  }
}

function troublesOf(copy: Copy, job: TrackedJob, isSending: boolean): Trouble[] {
  const isSent = job.stage === "sent";
  const skipped = isSent && describeSkipped(copy, job.plan);
  const troubles: (Trouble | false | null)[] = [
    mainTrouble(copy, job),
    // Most confirm within a moment, and would only flicker past.
    isSent &&
      !isSending &&
      job.phase === "applying" && { icon: "timer-sand", text: copy.t("settings.phases.applying") },
    skipped ? { icon: "cancel", text: skipped } : null,
    isSent && job.limitsCross && { icon: "cancel", text: copy.t("apply.limitsCross") },
  ];
  return troubles.flatMap((trouble) => trouble || []);
}

export type Progress = ReturnType<typeof progressOf>;

export function progressOf(copy: Copy, jobs: TrackedJob[]) {
  const count = (fits: (job: TrackedJob) => boolean) => jobs.filter(fits).length;
  const isSending = jobs.some(({ stage }) => stage === "queued");
  const open = jobs
    .flatMap((job) => {
      const troubles = troublesOf(copy, job, isSending);
      const [first] = troubles;
      return first ? { ...first, job, text: troubles.map(({ text }) => text).join(" ") } : [];
    })
    .sort((a, b) => Number(b.canRetry ?? 0) - Number(a.canRetry ?? 0));
  const openIds = new Set(open.map(({ job }) => job.id));

  return {
    isSending,
    total: jobs.length,
    sent: count(({ stage }) => stage === "sent"),
    done: count(
      ({ id, stage, phase }) => stage === "sent" && phase === "confirmed" && !openIds.has(id),
    ),
    unsent: count(({ stage }) => stage === "queued" || stage === "unsent"),
    open,
    toRetry: open.flatMap(({ job, canRetry }) => (canRetry ? job : [])),
  };
}
