import { useNavigation } from "@react-navigation/native";
import { DAY_MS, permits, toInstant } from "@vanwarden/contract";
import { useState } from "react";
import { useConnection } from "@/composition/connection";
import { useNow } from "@/composition/use-clock";
import { useChangeFleet, useFleetSnapshot } from "@/composition/use-fleet";
import { useServer } from "@/composition/use-server";
import {
  ActionButton,
  AppText,
  CheckRow,
  Field,
  PageScroll,
  Panel,
  SegmentedButtons,
  useSnackbar,
} from "@/design-system";
import { type KnownVehicle, vehicleReceived } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "./hooks/use-action";
import { useErasureQuestion } from "./hooks/use-erasure-question";
import { useLeaveGuard } from "./hooks/use-leave-guard";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

const FOR_EVER = 0;
const OFFERED_DAYS = [30, 90, 365, FOR_EVER];

function RetentionEditor({ vehicle }: { vehicle: KnownVehicle }) {
  const { t, formats } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  const changeFleet = useChangeFleet();
  const ask = useErasureQuestion();
  const showSnackbar = useSnackbar();
  const now = useNow();
  const isLive = useConnection() === "live";
  const owned = Object.values(useFleetSnapshot()).filter(({ role }) => permits(role, "erase"));
  const [chosen, choose] = useState<number>();
  const [isForAll, setForAll] = useState(false);

  const daysOf = ({ keepPositionsDays = FOR_EVER }: KnownVehicle) => keepPositionsDays;
  const nameOf = (n: number) => t(n === FOR_EVER ? "retention.always" : "retention.days", { n });
  const days = chosen ?? daysOf(vehicle);
  const vehicleIds = (isForAll ? owned : [vehicle])
    .filter((each) => daysOf(each) !== days)
    .map(({ id }) => id);
  const allowLeave = useLeaveGuard(vehicleIds.length > 0);

  const saving = useAction(async () => {
    const to = toInstant(now - days * DAY_MS);
    const question = {
      title: t("erasure.retentionQuestion", { period: nameOf(days) }),
      subtitle: t("erasure.before", { day: formats.day(to) }),
      note: t("erasure.daily"),
    };
    if (days !== FOR_EVER && !(await ask({ ...question, vehicleIds, range: { to } }))) return;
    const body = { keepPositionsDays: days === FOR_EVER ? null : days };
    for (const id of vehicleIds)
      changeFleet(vehicleReceived(await call("setRetention", { id, body })));
    showSnackbar({ text: t("common.saved") });
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <PageScroll>
      <AppText muted>{t("retention.intro")}</AppText>
      <Field
        label={t("retention.keep")}
        hint={t(days === FOR_EVER ? "retention.alwaysDetail" : "retention.limitedDetail")}
      >
        <SegmentedButtons
          wraps
          label={t("retention.keep")}
          options={[...new Set([...OFFERED_DAYS, daysOf(vehicle)])].map((n) => {
            return { value: String(n), label: nameOf(n) };
          })}
          value={String(days)}
          onChange={(value) => choose(Number(value))}
        />
      </Field>
      {owned.length > 1 && (
        <Panel rows>
          <CheckRow
            label={t("retention.allVehicles", { n: owned.length })}
            checked={isForAll}
            onPress={() => setForAll(!isForAll)}
          />
        </Panel>
      )}
      <ActionButton
        label={t("common.save")}
        disabled={!isLive || vehicleIds.length === 0}
        {...saving}
      />
    </PageScroll>
  );
}

export function PositionHistoryScreen({ route }: RouteProps<"PositionHistory">) {
  const { t } = useCopy();
  return (
    <VehicleScreen {...route.params} needs="erase" title={t("retention.title")}>
      {(vehicle) => <RetentionEditor vehicle={vehicle} />}
    </VehicleScreen>
  );
}
