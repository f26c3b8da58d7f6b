import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { Limits, Settings } from "@vanwarden/contract";
import { useCallback, useState } from "react";
import { ApplyProgress } from "@/components/apply/apply-progress";
import { ValuePicker } from "@/components/apply/value-picker";
import { describeSkipped } from "@/components/apply/value-view";
import { VehiclePicker } from "@/components/apply/vehicle-picker";
import { useConnection } from "@/composition/connection";
import { useFleetSelector, useFleetSnapshot } from "@/composition/use-fleet";
import { useLimits } from "@/composition/use-limits";
import { useSettings } from "@/composition/use-settings";
import { ActionButton, Column, GuardedButton, SPACING, useConfirm } from "@/design-system";
import { planFor, type ValueName } from "@/domain/apply-plan";
import type { KnownVehicle } from "@/domain/fleet";
import { findByName } from "@/domain/name-search";
import { useCopy } from "@/i18n/use-copy";
import { useApplyProgress } from "./hooks/use-apply-progress";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

const FOOT = { paddingBottom: SPACING.md };

function useOtherVehicles(sourceId: string) {
  return useFleetSelector(
    useCallback(
      ({ vehicles }) =>
        Object.values(vehicles).flatMap(({ id, name, plate }) =>
          id === sourceId ? [] : { id, name, plate },
        ),
      [sourceId],
    ),
  );
}

function ApplySteps({
  source,
  ...values
}: {
  source: KnownVehicle;
  settings: Settings;
  limits: Limits;
}) {
  const copy = useCopy();
  const { t } = copy;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLive = useConnection() === "live";
  const fleet = useFleetSnapshot();
  const others = useOtherVehicles(source.id) ?? [];
  const { start, ...progress } = useApplyProgress();
  const [step, setStep] = useState<"values" | "vehicles" | "progress">("values");
  const [chosen, setChosen] = useState<ReadonlySet<ValueName>>(new Set());
  const [targetIds, setTargetIds] = useState<ReadonlySet<string>>(new Set());
  const targets = others.filter(({ id }) => targetIds.has(id));
  const planOf = (id: string) => fleet[id] && planFor({ ...values, chosen }, fleet[id]);

  usePreventRemove(step === "vehicles" || progress.unsent > 0, async ({ data: { action } }) => {
    if (step === "vehicles" && ["GO_BACK", "POP"].includes(action.type)) return setStep("values");
    const question = {
      title: t("apply.stop.title"),
      body: t("apply.stop.body"),
      confirmLabel: t("apply.stop.confirm"),
    };
    if (step === "vehicles" || (await confirm(question))) navigation.dispatch(action);
  });

  function apply() {
    setStep("progress");
    start(
      findByName(targets, "").flatMap(({ id, name }) => {
        const plan = planOf(id);
        return plan ? { id, name, plan } : [];
      }),
    );
  }

  if (step === "values")
    return (
      <>
        <ValuePicker source={source} {...values} chosen={chosen} onChange={setChosen} />
        <Column style={FOOT}>
          <GuardedButton
            meaning={step}
            label={t("apply.chooseVehicles")}
            disabled={chosen.size === 0}
            onPress={() => setStep("vehicles")}
          />
        </Column>
      </>
    );

  if (step === "vehicles")
    return (
      <>
        <VehiclePicker
          vehicles={others}
          noteOn={(id) => {
            const plan = planOf(id);
            return plan && describeSkipped(copy, plan);
          }}
          chosen={targetIds}
          onChange={setTargetIds}
        />
        <Column style={FOOT}>
          <GuardedButton
            meaning={step}
            label={t(targets.length === 1 ? "apply.toOne" : "apply.toMany", { n: targets.length })}
            disabled={targets.length === 0 || !isLive}
            onPress={apply}
          />
        </Column>
      </>
    );

  const canRetry = !progress.isSending && progress.toRetry.length > 0;
  return (
    <>
      <ApplyProgress {...progress} />
      <Column gap="sm" style={FOOT}>
        {canRetry && (
          <ActionButton
            label={t("common.retry")}
            disabled={!isLive}
            onPress={() => start(progress.toRetry)}
          />
        )}
        {!progress.isSending && (
          <ActionButton
            tone={canRetry ? "plain" : "strong"}
            label={t("common.done")}
            onPress={navigation.goBack}
          />
        )}
      </Column>
    </>
  );
}

export function ApplyScreen({ route }: RouteProps<"Apply">) {
  const { t } = useCopy();
  const { vehicleId } = route.params;
  const [settings, limits] = [useSettings(vehicleId), useLimits(vehicleId)];
  return (
    <VehicleScreen vehicleId={vehicleId} title={t("apply.title")} needs="configure" source={limits}>
      {(vehicle) =>
        settings.data && limits.data ? (
          <ApplySteps source={vehicle} settings={settings.data} limits={limits.data} />
        ) : (
          <NotLoaded error={settings.error ?? limits.error} />
        )
      }
    </VehicleScreen>
  );
}
