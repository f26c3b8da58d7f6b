import { z } from "zod";
import type { Context } from "../platform/context";
import { createFailureLog } from "../platform/process/failure-log";
import { type Push, type PushOutcome, type PushSender, SEND_WITHIN_MS } from "./push-sender";
import { type AppleApp, toRelayEntry } from "./relay-entry";

// Not BadDeviceToken: that also means a wrong sandbox setting, which must not unregister every iPhone.
const DEAD_TOKEN = /unregistered|notregistered|requested entity was not found/i;

const replySchema = z.object({
  counts: z.number(),
  logs: z
    .array(
      z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string().catch("") }),
    )
    .nullish(),
});

type RelayOptions = Pick<Context, "clock" | "log"> & { url: string; app: AppleApp };

/** Why each of the pushes that failed did so, by its id. */
async function post({ url, app, clock }: RelayOptions, pushes: Push[]) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({
      notifications: pushes.map((push) => toRelayEntry(push, app, clock.now())),
    }),
    redirect: "error",
    signal: AbortSignal.timeout(SEND_WITHIN_MS),
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`The relay answered ${response.status}.`);
  const { counts, logs } = replySchema.parse(JSON.parse(reply));
  const failures = logs?.filter(({ type }) => type === "failed-push") ?? [];
  if (counts + failures.length < pushes.length)
    throw new Error("The relay has this platform switched off.");
  return new Map(failures.map(({ notif_id, error }) => [Number(notif_id), error]));
}

/** One request for each platform: only its count tells that the relay skipped a platform. */
function createPlatformSender(options: RelayOptions, platform: Push["platform"]) {
  const handingOver = createFailureLog(options.log, `hand ${platform} pushes to the relay`);
  const delivering = createFailureLog(options.log, `deliver ${platform} pushes`);

  function outcomeOf({ token, isRetry }: Push, reason: string | undefined): PushOutcome {
    if (reason === undefined) return "sent";
    if (DEAD_TOKEN.test(reason)) return "dead_token";
    // Or one bad token among good ones would be logged again each time that it is tried.
    if (!isRetry) delivering.failed(new Error(reason.replaceAll(token, "…")));
    return "failed";
  }

  return async (all: Push[]): Promise<[Push, PushOutcome][]> => {
    const pushes = all.filter((push) => push.platform === platform);
    const reasons = pushes.length > 0 && (await post(options, pushes).catch(handingOver.failed));
    if (!reasons) return [];
    handingOver.succeeded();
    if (reasons.size === 0) delivering.succeeded();
    return pushes.map((push) => [push, outcomeOf(push, reasons.get(push.id))]);
  };
}

/** Sends through a gorush relay, which answers 200 even when a push failed. */
export function createRelaySender(options: RelayOptions): PushSender {
  const senders = [createPlatformSender(options, "ios"), createPlatformSender(options, "android")];
  return async (pushes) => {
    const outcomes = new Map((await Promise.all(senders.map((send) => send(pushes)))).flat());
    return pushes.map((push) => outcomes.get(push) ?? "failed");
  };
}
