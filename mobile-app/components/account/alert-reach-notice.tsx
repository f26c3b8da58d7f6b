import { useAdapters } from "@/composition/adapters";
import { useConnection } from "@/composition/connection";
import { useAlertReach } from "@/composition/use-alert-reach";
import { useCopy } from "@/composition/use-copy";
import { Notice } from "@/design-system";
import { useAttempt } from "../shell/use-attempt";

export function AlertReachNotice({ onlyTrouble }: { onlyTrouble?: boolean }) {
  const { t } = useCopy();
  const openSettings = useAttempt(useAdapters().systemLinks.openSettings);
  const reach = useAlertReach();
  // Out of touch, this phone can't tell: its registration from an earlier launch probably holds.
  const isUnknown = useConnection() !== "live" && reach === "unregistered";
  const detail = t(`alerts.why.${reach}`);

  if (reach === "denied") {
    return (
      <Notice
        tone="caution"
        icon="bell-off"
        title={t("alerts.denied")}
        detail={detail}
        action={{ label: t("alerts.openSettings"), ...openSettings }}
      />
    );
  }
  if (reach !== "reaches" && reach !== "checking" && !isUnknown) {
    return (
      <Notice tone="caution" icon="bell-alert" title={t("alerts.unreached")} detail={detail} />
    );
  }
  if (onlyTrouble) return null;
  return reach === "reaches" ? (
    <Notice tone="safe" icon="bell-check" title={t("alerts.reaches")} detail={detail} />
  ) : (
    <Notice tone="plain" icon="busy" title={t("alerts.checking")} detail={detail} />
  );
}
