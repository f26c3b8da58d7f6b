import { QueryClientProvider } from "@tanstack/react-query";
import type { PushPayload } from "@vanwarden/contract";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "@/components/common/error-boundary";
import { createQueryClient } from "@/composition/account-cache";
import { useAdapters } from "@/composition/adapters";
import { useSession } from "@/composition/session";
import { ConfirmProvider, SnackbarProvider } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { AccountScope } from "./account-scope";
import { Navigator } from "./navigator";

export function Root() {
  const { t } = useCopy();
  const { push, reportCrash, hideSplash } = useAdapters();
  const { account, isRestoring } = useSession();
  // Held here, above sign-in, so that a tap is not lost while there is nowhere to go yet.
  const [tappedPush, setTappedPush] = useState<PushPayload | null>(null);
  useEffect(() => push.onOpen(setTappedPush), [push]);
  const [signedOutClient] = useState(createQueryClient);
  const [hasBack, setHasBack] = useState(false);
  if (isRestoring) return null;

  function renderScreens(hasCrashed: boolean) {
    const screens = (
      <ConfirmProvider cancelLabel={t("common.cancel")}>
        <Navigator
          isSignedIn={account !== null}
          followsLaunchLink={Boolean(account?.restored) && !hasCrashed}
          tappedPush={tappedPush}
          onBackChange={setHasBack}
          onPushOpened={() => setTappedPush(null)}
        />
      </ConfirmProvider>
    );
    return account ? (
      <AccountScope key={account.token} account={account}>
        {screens}
      </AccountScope>
    ) : (
      <QueryClientProvider client={signedOutClient}>{screens}</QueryClientProvider>
    );
  }

  function recover(error: unknown) {
    reportCrash(error);
    hideSplash?.();
    // Cached data may be what crashed it, and would again.
    account?.cache.queryClient.clear();
  }

  return (
    <SnackbarProvider besideBack={hasBack}>
      <ErrorBoundary report={recover}>{renderScreens}</ErrorBoundary>
    </SnackbarProvider>
  );
}
