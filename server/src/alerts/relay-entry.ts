import { PUSH_CHANNELS } from "@vanwarden/contract";
import type { Push } from "./push-sender";

export type AppleApp = { topic: string; sandbox: boolean };

function loudness({ silent, urgent }: Push): keyof typeof PUSH_CHANNELS {
  if (silent) return "silent";
  return urgent ? "urgent" : "routine";
}

const INTERRUPTION_LEVELS = { urgent: "time-sensitive", routine: "active", silent: "passive" };

const soundOf = (push: Push) => (push.silent ? undefined : "default");

const tagOf = ({ payload }: Push) => (payload.category === "test" ? "test" : payload.eventId);

function forIos(push: Push, { topic, sandbox }: AppleApp, now: number) {
  return {
    platform: 1,
    topic,
    [sandbox ? "development" : "production"]: true,
    push_type: "alert",
    priority: "high",
    sound: soundOf(push),
    interruption_level: INTERRUPTION_LEVELS[loudness(push)],
    collapse_id: tagOf(push),
    // Never 0 for "don't hold it": the relay's APNs client would leave the header out.
    expiration: Math.floor(now / 1000) + push.holdForS,
    // On iOS, expo-notifications reads its data from `body` alone.
    data: { body: push.payload },
  };
}

// No `topic` here: on Android that would broadcast.
function forAndroid(push: Push) {
  const tag = tagOf(push);
  return {
    platform: 2,
    android: {
      priority: "high",
      ttl: `${push.holdForS}s`,
      notification: { channel_id: PUSH_CHANNELS[loudness(push)], tag, sound: soundOf(push) },
    },
    data: { ...push.payload, tag },
  };
}

/** One entry of gorush's `notifications`. It masks tokens in its reply, so each entry has one. */
export function toRelayEntry(push: Push, app: AppleApp, now: number) {
  return {
    notif_id: String(push.id),
    tokens: [push.token],
    title: push.title,
    message: push.message,
    ...(push.platform === "ios" ? forIos(push, app, now) : forAndroid(push)),
  };
}
