import { QueryClientProvider } from "@tanstack/react-query";
import { eventTitle, type VehicleEvent } from "@vanwarden/contract";
import type { ReactNode } from "react";
import { useAdapters } from "@/composition/adapters";
import { ConnectionKeeper } from "@/composition/connection";
import type { Account } from "@/composition/session";
import { useAlertReach, usePushUpkeep } from "@/composition/use-alert-reach";
import { useCopy } from "@/composition/use-copy";
import { knownVehicles } from "@/composition/use-fleet";
import { useFlash } from "@/design-system";
import { dotted } from "@/i18n/phrases";
import { CommandFollower } from "../commands/command-follower";
import { eventLook } from "../events/event-view";

type Props = { account: Account; children: ReactNode };

function Connected({ account, children }: Props) {
  const { language } = useCopy();
  const { haptics } = useAdapters();
  const flash = useFlash();
  const reach = useAlertReach();
  usePushUpkeep();

  // Where no push will come, the open app must speak up itself.
  function announceAlarm(event: VehicleEvent) {
    if (reach === "reaches" || eventLook(event).tone !== "alarm") return;
    const vehicle = knownVehicles(account.cache.queryClient)[event.vehicleId];
    haptics("failure");
    flash({ tone: "alarm", text: dotted(vehicle?.name, eventTitle(event.code, language)) });
  }

  return (
    <ConnectionKeeper account={account} onEvent={announceAlarm}>
      <CommandFollower />
      {children}
    </ConnectionKeeper>
  );
}

/** What runs for as long as an account is signed in, whichever screen is showing. */
export function AccountScope(props: Props) {
  const { CacheInspector } = useAdapters();
  const client = props.account.cache.queryClient;
  return (
    <QueryClientProvider client={client}>
      {CacheInspector && <CacheInspector client={client} />}
      <Connected {...props} />
    </QueryClientProvider>
  );
}
