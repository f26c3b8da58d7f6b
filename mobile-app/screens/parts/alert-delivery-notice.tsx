import { useAdapters } from "@/composition/adapters";
import { useConnection } from "@/composition/connection";
import { useAlertDelivery } from "@/composition/use-alert-delivery";
import { Notice } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";

export function AlertDeliveryNotice({ onlyTrouble }: { onlyTrouble?: boolean }) {
  const { t } = useCopy();
  const openSettings = useAction(useAdapters().systemLinks.openSettings);
  const delivery = useAlertDelivery();
  // Out of touch, this phone can't tell: its registration from an earlier launch probably holds.
  const isUnknown = useConnection() !== "live" && delivery === "unregistered";
  const detail = t(`alerts.why.${delivery}`);

  if (delivery === "denied") {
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
  if (delivery !== "reaches" && delivery !== "checking" && !isUnknown) {
    return (
      <Notice tone="caution" icon="bell-alert" title={t("alerts.unreached")} detail={detail} />
    );
  }
  if (onlyTrouble) return null;
  return delivery === "reaches" ? (
    <Notice tone="safe" icon="bell-check" title={t("alerts.reaches")} detail={detail} />
  ) : (
    <Notice tone="plain" icon="busy" title={t("alerts.checking")} detail={detail} />
  );
}
