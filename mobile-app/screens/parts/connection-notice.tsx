import { useEffect, useState } from "react";
import { type Connection, useConnection } from "@/composition/connection";
import { useFleetSelector } from "@/composition/use-fleet";
import { useRefresh } from "@/composition/use-refresh";
import { Notice } from "@/design-system";
import type { Fleet } from "@/domain/fleet";
import { describeMoment } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

/** The query behind what a screen shows, besides the fleet. */
export type DataSource = { isRefetchError: boolean; isRefetching: boolean; dataUpdatedAt: number };

const SLOW_AFTER_MS = 1500;

const selectHeardAt = ({ heardAt }: Fleet) => heardAt;

function LastUpdated({
  reason,
  at,
}: {
  reason: Exclude<Connection, "live">;
  at: number | undefined;
}) {
  const copy = useCopy();
  const { t } = copy;
  const fleetHeardAt = useFleetSelector(selectHeardAt);
  const { refreshing, onRefresh } = useRefresh();
  const updatedAt = at || fleetHeardAt;
  if (!updatedAt) return null;

  const retry = {
    label: t("common.retry"),
    icon: "refresh",
    shape: "square",
    busy: refreshing,
    onPress: onRefresh,
  } as const;
  return (
    <Notice
      tone={reason === "connecting" ? "quiet" : "caution"}
      icon={reason === "connecting" ? "busy" : "cloud-off-outline"}
      title={t(`connection.${reason}`)}
      detail={t("connection.lastUpdated", { time: describeMoment(copy, updatedAt, Date.now()) })}
      action={reason === "unreachable" ? retry : undefined}
    />
  );
}

export function ConnectionNotice({ source }: { source?: DataSource }) {
  const connection = useConnection();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = source?.isRefetching ? setTimeout(() => setSlow(true), SLOW_AFTER_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [source?.isRefetching]);

  const ownTrouble = source?.isRefetchError ? "unreachable" : isSlow && "connecting";
  const reason = connection === "live" ? ownTrouble : connection;
  return reason && <LastUpdated reason={reason} at={source?.dataUpdatedAt} />;
}
