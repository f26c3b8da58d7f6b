import { useMutation } from "@tanstack/react-query";
import { changedLimits, type Limits, temperatureLimitsCross } from "@vanwarden/contract";
import { useState } from "react";
import { LimitsForm } from "@/components/limits/limits-form";
import { useConnection } from "@/composition/connection";
import { useLimits, useSaveLimits } from "@/composition/use-limits";
import {
  ActionButton,
  Column,
  FormScroll,
  ProblemNotice,
  SPACING,
  useSnackbar,
} from "@/design-system";
import { differences, pick } from "@/domain/edits";
import type { KnownVehicle } from "@/domain/fleet";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useLeaveGuard } from "./hooks/use-leave-guard";
import { useVehicleStatus } from "./hooks/use-vehicle-status";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

function LimitsEditor({ vehicle, saved }: { vehicle: KnownVehicle; saved: Limits }) {
  const copy = useCopy();
  const { t } = copy;
  const showSnackbar = useSnackbar();
  const status = useVehicleStatus(vehicle);
  const isLive = useConnection() === "live";
  // Only what was edited is sent, so that saving keeps what another phone has changed meanwhile.
  const [edits, setEdits] = useState<Partial<Limits>>({});
  const values = { ...saved, ...edits };
  const hasChanges = Object.keys(changedLimits(saved, edits)).length > 0;
  useLeaveGuard(hasChanges);

  const { mutate, error, isPending } = useMutation({
    mutationFn: useSaveLimits(vehicle.id),
    onSuccess(_, sent) {
      setEdits((latest) => pick(latest, differences(latest, sent)));
      showSnackbar({ text: t("common.saved") });
    },
  });
  // A limit that is turned back follows other phones again, unless its other value is being saved.
  const change = (edit: Partial<Limits>) =>
    setEdits((before) => {
      const all = { ...before, ...edit };
      return isPending ? all : pick(all, differences(all, saved));
    });
  const mistake =
    (temperatureLimitsCross(values) && t("limits.crossed")) ||
    (values.countries?.length === 0 && t("countries.none"));
  const problem = mistake || (hasChanges && error && describeFailure(copy, error));

  return (
    <>
      <FormScroll>
        <LimitsForm saved={saved} values={values} status={status} onChange={change} />
      </FormScroll>
      {(hasChanges || problem) && (
        <Column gap="sm" style={{ paddingBottom: SPACING.md }}>
          {problem ? <ProblemNotice title={problem} /> : null}
          <ActionButton
            label={t("common.save")}
            busy={isPending}
            disabled={!isLive || Boolean(mistake)}
            onPress={() => mutate(edits)}
          />
        </Column>
      )}
    </>
  );
}

export function LimitsScreen({ route }: RouteProps<"Limits">) {
  const { t } = useCopy();
  const { vehicleId } = route.params;
  const limits = useLimits(vehicleId);
  return (
    <VehicleScreen
      vehicleId={vehicleId}
      title={t("limits.title")}
      needs="configure"
      source={limits}
    >
      {(vehicle) =>
        limits.data ? (
          <LimitsEditor vehicle={vehicle} saved={limits.data} />
        ) : (
          <NotLoaded error={limits.error} />
        )
      }
    </VehicleScreen>
  );
}
