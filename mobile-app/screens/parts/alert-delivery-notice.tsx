import { useAdapters } from "@/composition/adapters";
import { useConnection } from "@/composition/connection";
import { useAlertDelivery } from "@/composition/use-alert-delivery";
import { Notice } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";

export function AlertDeliveryNotice({ onlyTrouble }: { onlyTrouble?: boolean }) {
  const { t } = useCopy();
  const { push, systemLinks } = useAdapters();
  const delivery = useAlertDelivery();
  const isSilenced =
    delivery === "muted" || delivery === "do_not_disturb" || delivery === "total_silence";
  const openSettings = useAction(() =>
    isSilenced ? push.openSoundSettings(delivery) : systemLinks.openSettings(),
  );
  // Out of touch, this phone can't tell: its registration from an earlier launch probably holds.
  const isUnknown = useConnection() !== "live" && delivery === "unregistered";
  const detail = t(`alerts.why.${delivery}`);

  if (delivery === "denied" || isSilenced) {
    return (
      <Notice
        tone="caution"
        icon={isSilenced ? "volume-off" : "bell-off"}
        title={t(`alerts.${delivery}`)}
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
