import type { PushPayload } from "@vanwarden/contract";
import type { PushChannel } from "@/domain/ports/push-channel";
import type { Push } from "../../server/src/alerts/push-sender";
import { CONSOLE_URL } from "./addresses";
import { showSystemBanner } from "./system-banner";

const SILENCES = ["muted", "do_not_disturb", "total_silence"] as const;

function listeners<Value>() {
  const all = new Set<(value: Value) => void>();
  return {
    add(listener: (value: Value) => void) {
      all.add(listener);
      return () => void all.delete(listener);
    },
    tell(value: Value) {
      for (const listener of all) listener(value);
    },
  };
}

/**
 * The address scripts it: `?push=denied` refuses permission, `?push=null` gives no token,
 * `?push=muted`, `do_not_disturb` or `total_silence` silences alarms, and
 * `?tap=PAYLOAD` starts the app as if from a tapped notification.
 */
export function createScriptedPush() {
  const script = new URLSearchParams(location.search);
  const [received, opened, changed] = [
    listeners<PushPayload>(),
    listeners<PushPayload>(),
    listeners<void>(),
  ];
  let answer = script.get("push");

  const token = localStorage.getItem("push-token") ?? `browser-${Math.random()}`;
  localStorage.setItem("push-token", token);

  new EventSource(`${CONSOLE_URL}/pushes?token=${token}`).onmessage = ({ data }) => {
    const { title, message, payload, silent }: Push = JSON.parse(data);
    if (answer === "denied") return;
    received.tell(payload);
    if (!silent) showSystemBanner(title, message, () => opened.tell(payload));
  };

  const openSettings = async () =>
    showSystemBanner("System settings", "Tap to allow notifications.", () => {
      answer = null;
      changed.tell();
    });

  const channel: PushChannel = {
    register: async () => (answer === "null" ? null : token),
    permissionStatus: async () => (answer === "denied" ? "denied" : "granted"),
    watchAlarmSound(listener) {
      const report = () => listener(SILENCES.find((sound) => sound === answer) ?? "audible");
      report();
      return changed.add(report);
    },
    openSoundSettings: openSettings,
    onReceive: received.add,
    onOpen(listener) {
      const launchTap = script.get("tap");
      script.delete("tap");
      if (launchTap) listener(JSON.parse(launchTap));
      return opened.add(listener);
    },
  };

  return { channel, onChange: changed.add, openSettings };
}
