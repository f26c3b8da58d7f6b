import { z } from "zod";
import type { Context } from "../platform/context";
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

/** Sends through a gorush relay, which answers 200 even when a push failed. */
export function createRelaySender({ url, app, clock, log }: RelayOptions): PushSender {
  async function post(pushes: Push[]): Promise<PushOutcome[]> {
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

    return pushes.map(({ id, token, platform }) => {
      const failure = failures.find(({ notif_id }) => notif_id === String(id));
      if (!failure) return "sent";
      log.warn(
        { platform, reason: failure.error.replaceAll(token, "…") },
        "A push was not delivered.",
      );
      return DEAD_TOKEN.test(failure.error) ? "dead_token" : "failed";
    });
  }

  return async (pushes) => {
    const outcomes = new Map<Push | undefined, PushOutcome>();
    // One request for each platform: only its count tells that the relay skipped a platform.
    const platforms = [...new Set(pushes.map(({ platform }) => platform))];
    await Promise.all(
      platforms.map(async (platform) => {
        const group = pushes.filter((push) => push.platform === platform);
        try {
          for (const [index, outcome] of (await post(group)).entries())
            outcomes.set(group[index], outcome);
        } catch (err) {
          log.warn({ err, platform }, "The push relay did not take pushes; will try again.");
        }
      }),
    );
    return pushes.map((push) => outcomes.get(push) ?? "failed");
  };
}
