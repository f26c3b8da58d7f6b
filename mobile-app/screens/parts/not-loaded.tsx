import { useConnection } from "@/composition/connection";
import { useRefresh } from "@/composition/use-refresh";
import { EmptyState } from "@/design-system";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

/** Stands where data would, while it loads or when there is none to fall back on. */
export function NotLoaded({ error }: { error?: unknown }) {
  const copy = useCopy();
  const { t } = copy;
  const connection = useConnection();
  const { refreshing, onRefresh } = useRefresh();

  if (!error && (connection === "live" || connection === "connecting")) {
    return <EmptyState icon="busy" title={t("common.loading")} />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t("common.notLoaded")}
      detail={error ? describeFailure(copy, error) : t("failures.unreachable")}
      action={{ label: t("common.retry"), busy: refreshing, onPress: onRefresh }}
    />
  );
}
