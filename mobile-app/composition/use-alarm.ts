import { useQuery, useQueryClient } from "@tanstack/react-query";
import { type Alarm, openAlarmSchema } from "@vanwarden/contract";
import { KEYS } from "./query-keys";
import { useChangeFleet } from "./use-fleet";
import { useServer } from "./use-server";

export function useAlarm(vehicleId: string, id: string) {
  const call = useServer();
  return useQuery({
    queryKey: [...KEYS.alarms(vehicleId), id],
    queryFn: () => call("readAlarm", { id }),
  });
}

export function useAlarmChanges(id: string) {
  const call = useServer();
  const client = useQueryClient();
  const changeFleet = useChangeFleet();

  function store(alarm: Alarm) {
    const { vehicleId, closedAt } = alarm;
    client.setQueryData([...KEYS.alarms(vehicleId), id], alarm);
    const openAlarm = closedAt ? null : openAlarmSchema.parse(alarm);
    changeFleet((vehicles) => {
      const known = vehicles[vehicleId];
      if (known?.openAlarm?.id === id) vehicles[vehicleId] = { ...known, openAlarm };
    });
  }

  return {
    take: () => call("takeAlarm", { id }).then(store),
    close: (body: { note?: string | null }) => call("closeAlarm", { id, body }).then(store),
  };
}
