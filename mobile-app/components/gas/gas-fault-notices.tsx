import { eventTitle, type VehicleState } from "@vanwarden/contract";
import { Notice } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { eventIcon } from "../status/marks";
import { gasFaults } from "./gas-view";

export function GasFaultNotices({ state }: { state: VehicleState | null }) {
  const { t, language } = useCopy();
  return gasFaults(state).map(({ code, advice }) => (
    <Notice
      key={code}
      tone="caution"
      icon={eventIcon(code)}
      title={eventTitle(code, language)}
      detail={t(advice)}
    />
  ));
}
