import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { AlarmSound } from "@/domain/ports/push-channel";
import { failureCodeOf } from "@/domain/request-error";
import { useCopy } from "@/i18n/use-copy";
import { useAdapters } from "./adapters";
import { KEYS } from "./query-keys";
import { refetchFleet } from "./use-fleet";
import { useServer } from "./use-server";

/** Whether an alarm gets to this phone and sounds while the app is closed, and if not, why. */
export type AlertDelivery =
  | "reaches"
  | "checking"
  | "denied"
  | "no_token"
  | "no_relay"
  | "unregistered"
  | Exclude<AlarmSound, "audible">;

export function useAlertDelivery(): AlertDelivery {
  const { push, platform } = useAdapters();
  const { language } = useCopy();
  const call = useServer();
  const [sound, setSound] = useState<AlarmSound>();
  useEffect(() => push.watchAlarmSound(setSound), [push]);

  // Both run again whenever the app resumes or reconnects.
  const phone = useQuery({
    queryKey: [...KEYS.alerts, "phone"],
    queryFn: async () => ({
      token: await push.register(),
      permission: await push.permissionStatus(),
    }),
    refetchOnMount: false,
  });
  const token = phone.data?.token;
  const server = useQuery({
    queryKey: [...KEYS.alerts, "server", token, language],
    queryFn: () => call("registerDevice", { body: { token: token ?? "", platform, language } }),
    enabled: Boolean(token),
    refetchOnMount: false,
  });

  if (phone.isPending || !sound) return "checking";
  if (phone.data && phone.data.permission !== "granted") return "denied";
  if (!token) return "no_token";
  if (server.data?.delivers === false) return "no_relay";
  if (sound !== "audible") return sound;
  if (!server.data) return server.errorUpdateCount > 0 ? "unregistered" : "checking";
  return "reaches";
}

export function useSendTestAlert() {
  const call = useServer();
  const client = useQueryClient();
  return async (): Promise<"sent" | "tooSoon"> => {
    try {
      await call("sendTestAlert", {});
      return "sent";
    } catch (error) {
      if (failureCodeOf(error) === "rate_limited") return "tooSoon";
      // The server may have dropped this phone's token or its relay, so the phone registers again.
      void client.invalidateQueries({ queryKey: KEYS.alerts });
      throw error;
    }
  };
}

export function usePushListeners(): void {
  const { push, onPushTokenChange } = useAdapters();
  const client = useQueryClient();
  useEffect(
    () => onPushTokenChange(() => client.invalidateQueries({ queryKey: KEYS.alerts })),
    [onPushTokenChange, client],
  );
  // The push may have got through where the socket has silently died.
  useEffect(() => push.onReceive(() => refetchFleet(client)), [push, client]);
}
