import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { User } from "@vanwarden/contract";
import { useEffect } from "react";
import { useCopy } from "@/i18n/use-copy";
import { useAdapters } from "./adapters";
import { useConnection } from "./connection";
import { KEYS } from "./query-keys";
import { useChangeProfile } from "./use-profile";

/** False until the server has said that it does. It needs no sign-in. */
export function useSendsMail(): boolean {
  const { backend } = useAdapters();
  const { data } = useQuery({
    queryKey: KEYS.server,
    queryFn: () => backend.call("readServer", {}),
    refetchOnMount: false,
  });
  return data?.sendsMail ?? false;
}

/** Mail takes the language and time zone of the phone used last. A failure is mended at the next start. */
export function MailLocaleSync() {
  const { language, formats } = useCopy();
  const { timeZone } = formats;
  const client = useQueryClient();
  const changeProfile = useChangeProfile();
  const sendsMail = useSendsMail();
  const isDue = useConnection() === "live" && sendsMail;
  useEffect(() => {
    const known = client.getQueryData<User>(KEYS.profile);
    if (isDue && (known?.language !== language || known.timeZone !== timeZone))
      changeProfile({ language, timeZone }).catch(() => {});
  }, [isDue, language, timeZone, client, changeProfile]);
  return null;
}
