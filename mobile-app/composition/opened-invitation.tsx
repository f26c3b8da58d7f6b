import { findInvitationCode, isInvitationLink } from "@vanwarden/contract";
import { createContext, type ReactNode, useEffect, useMemo, useState } from "react";
import { Linking } from "react-native";
import { useAdapters } from "./adapters";
import { useRequiredContext } from "./required-context";

const KEY = "invitation";

const OpenedInvitationContext = createContext<{ code: string | null; clear(): void } | null>(null);

export const useOpenedInvitation = () => useRequiredContext(OpenedInvitationContext);

// Without the store, a code lasts for as long as the app runs.
const ignore = () => null;

/** Keeps the code of an opened link until someone is signed in, even if the app is closed meanwhile. */
export function OpenedInvitationProvider({ children }: { children: ReactNode }) {
  const { secrets } = useAdapters();
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    async function take(url: string | null) {
      const opened = url && isInvitationLink(url) && findInvitationCode(url);
      if (!opened) return false;
      await secrets.setItem(KEY, opened).catch(ignore);
      setCode(opened);
      return true;
    }
    async function takeAtLaunch() {
      if (await take(await Linking.getInitialURL())) return;
      const kept = await secrets.getItem(KEY);
      if (kept) setCode(kept);
    }
    takeAtLaunch().catch(ignore);
    const links = Linking.addEventListener("url", ({ url }) => void take(url));
    return () => links.remove();
  }, [secrets]);

  const opened = useMemo(() => {
    function clear() {
      setCode(null);
      secrets.removeItem(KEY).catch(ignore);
    }
    return { code, clear };
  }, [code, secrets]);

  return <OpenedInvitationContext value={opened}>{children}</OpenedInvitationContext>;
}
