import { QueryClientProvider } from "@tanstack/react-query";
import { eventTitle, type VehicleEvent } from "@vanwarden/contract";
import type { ReactNode } from "react";
import { eventLook } from "@/components/events/event-view";
import { useAdapters } from "@/composition/adapters";
import { ConnectionProvider } from "@/composition/connection";
import { MeasurementProvider } from "@/composition/measurement";
import type { Account } from "@/composition/session";
import { useAlertDelivery, usePushListeners } from "@/composition/use-alert-delivery";
import { knownVehicles } from "@/composition/use-fleet";
import { useIsDrawn } from "@/composition/use-phone-state";
import { useSnackbar } from "@/design-system";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { AccessExpiry } from "./access-expiry";
import { CommandMonitor } from "./command-monitor";
import { MailLocaleSync } from "./mail-locale-sync";

type Props = { account: Account; children: ReactNode };

function Connected({ account, children }: Props) {
  const { language } = useCopy();
  const { haptics } = useAdapters();
  const showSnackbar = useSnackbar();
  const delivery = useAlertDelivery();
  const isDrawn = useIsDrawn();
  usePushListeners();

  // Where no push will come, the open app must speak up itself.
  function announceAlarm(event: VehicleEvent) {
    if (delivery === "reaches" || eventLook(event).tone !== "alarm") return;
    const vehicle = knownVehicles(account.cache.queryClient)[event.vehicleId];
    haptics("failure");
    showSnackbar({
      tone: "alarm",
      text: joinParts(vehicle?.name, eventTitle(event.code, language)),
    });
  }

  return (
    <ConnectionProvider account={account} onEvent={announceAlarm}>
      {isDrawn && (
        <>
          <CommandMonitor />
          <MailLocaleSync />
        </>
      )}
      <AccessExpiry />
      {children}
    </ConnectionProvider>
  );
}

/** What runs for as long as an account is signed in, whichever screen is showing. */
export function AccountScope(props: Props) {
  const { CacheInspector } = useAdapters();
  const client = props.account.cache.queryClient;
  return (
    <QueryClientProvider client={client}>
      {CacheInspector && <CacheInspector client={client} />}
      <MeasurementProvider>
        <Connected {...props} />
      </MeasurementProvider>
    </QueryClientProvider>
  );
}
