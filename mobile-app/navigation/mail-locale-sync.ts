import { useQueryClient } from "@tanstack/react-query";
import type { User } from "@vanwarden/contract";
import { useEffect } from "react";
import { useConnection } from "@/composition/connection";
import { KEYS } from "@/composition/query-keys";
import { useSendsMail } from "@/composition/use-mail";
import { useChangeProfile } from "@/composition/use-profile";
import { useCopy } from "@/i18n/use-copy";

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
