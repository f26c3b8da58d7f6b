import type { Session } from "@vanwarden/contract";
import { createContext, type ReactNode, useEffect, useMemo, useState } from "react";
import { createSignInStore, type SignIn } from "@/domain/sign-in-store";
import { type AccountCache, openAccountCache } from "./account-cache";
import { useAdapters } from "./adapters";
import { KEYS } from "./query-keys";
import { useRequiredContext } from "./required-context";

const REPORT_SIGN_OUTS_EVERY_MS = 15_000;

/** `restored` tells a sign-in found at launch from one made just now. */
export type Account = SignIn & { cache: AccountCache; restored: boolean };

type SessionControl = {
  account: Account | null;
  /** The saved sign-in and its data are still being read. */
  isRestoring: boolean;
  /** The server ended the last sign-in, not the user. */
  wasRevoked: boolean;
  begin(session: Session): Promise<void>;
  end(by: "user" | "server"): Promise<void>;
};

const SessionContext = createContext<SessionControl | null>(null);

export const useSession = () => useRequiredContext(SessionContext);

export function SessionProvider({ children }: { children: ReactNode }) {
  const { secrets, backend, cache, buildId, connectivity, shareSheet, clearNotifications } =
    useAdapters();
  const signIns = useMemo(() => createSignInStore(secrets, backend), [secrets, backend]);
  const [account, setAccount] = useState<Account | null>();
  const [wasRevoked, setWasRevoked] = useState(false);

  useEffect(() => {
    signIns
      .read()
      .then(
        async (signIn) =>
          signIn && {
            ...signIn,
            restored: true,
            cache: await openAccountCache(cache, buildId, signIn.userId),
          },
      )
      .then(setAccount, () => setAccount(null));
  }, [signIns, cache, buildId]);

  useEffect(() => {
    const report = () => void signIns.reportEnded();
    const timer = setInterval(report, REPORT_SIGN_OUTS_EVERY_MS);
    const unsubscribe = connectivity((online) => online && report());
    report();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [signIns, connectivity]);

  const control = useMemo(
    (): SessionControl => ({
      account: account ?? null,
      isRestoring: account === undefined,
      wasRevoked,
      async begin({ token, user }) {
        const signIn = { token, userId: user.id };
        await signIns.keep(signIn);
        const opened = await openAccountCache(cache, buildId, user.id);
        // So that the first screen already shows the account's miles and °F.
        opened.queryClient.setQueryData(KEYS.profile, user);
        setAccount({ ...signIn, restored: false, cache: opened });
      },
      async end(by) {
        // Deleting the account brings a 401 too, which may come first.
        if (by === "user") setWasRevoked(false);
        // Late 401s of a sign-in that has ended must not end the next one.
        if (!account || account.cache.isErased()) return;
        setWasRevoked(by === "server");
        await Promise.allSettled([
          account.cache.erase(),
          signIns.end(account),
          shareSheet.forget(),
          by === "user" && clearNotifications(),
        ]);
        setAccount(null);
        void signIns.reportEnded();
      },
    }),
    [account, wasRevoked, signIns, cache, buildId, shareSheet, clearNotifications],
  );

  return <SessionContext value={control}>{children}</SessionContext>;
}
