import { useNavigation } from "@react-navigation/native";
import { useForm, useStore } from "@tanstack/react-form";
import {
  DEFAULT_SETTINGS,
  type HeaterTimer,
  type HeaterTimerChange,
  type NewHeaterTimer,
} from "@vanwarden/contract";
import { useState } from "react";
import { Keyboard } from "react-native";
import { draftOf, readDraft } from "@/components/timers/timer-draft";
import { TimerFields } from "@/components/timers/timer-fields";
import { useNow } from "@/composition/use-clock";
import { useChangeTimers, useHeaterTimers } from "@/composition/use-heater-timers";
import { useSettings } from "@/composition/use-settings";
import {
  ActionButton,
  EmptyState,
  FormOutcome,
  FormScroll,
  Notice,
  useConfirm,
} from "@/design-system";
import { differences, pick } from "@/domain/edits";
import { newIdempotencyKey } from "@/domain/idempotency-key";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "./hooks/use-action";
import { useLeaveGuard } from "./hooks/use-leave-guard";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle, RouteProps } from "./routes";

function TimerForm({ vehicleId, timer }: OfVehicle & { timer?: HeaterTimer }) {
  const copy = useCopy();
  const { t } = copy;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const now = useNow();
  const { add, change, remove } = useChangeTimers(vehicleId);
  const minutes = (useSettings(vehicleId).data ?? DEFAULT_SETTINGS).heaterDefaultMin;
  const [defaultValues] = useState(() => draftOf(copy, timer ?? { minutes }, now));
  // Saving again after a lost answer must not add a second timer.
  const [idempotencyKey] = useState(newIdempotencyKey);
  const [failure, setFailure] = useState<string | null>(null);

  /** What another phone has changed meanwhile is kept. An ended timer needs the new end that is shown. */
  function editsOf(wanted: NewHeaterTimer): HeaterTimerChange {
    const shown = readDraft(copy, defaultValues, now).timer;
    if (!shown || !timer || Date.parse(timer.until) <= now) return wanted;
    return pick(wanted, differences(wanted, shown));
  }

  const form = useForm({
    defaultValues,
    async onSubmit({ value }): Promise<void> {
      const wanted = readDraft(copy, value, now).timer;
      setFailure(wanted ? null : t("timers.checkEntries"));
      if (!wanted) return;
      Keyboard.dismiss();
      const saving = timer
        ? change(timer.id, { ...editsOf(wanted), enabled: true })
        : add(wanted, idempotencyKey);
      await saving.then(leave, (error) => setFailure(describeFailure(copy, error)));
    },
  });
  const { values, isSubmitting, submissionAttempts } = useStore(form.store, (state) => state);
  const allowLeave = useLeaveGuard(JSON.stringify(values) !== JSON.stringify(defaultValues));

  function leave(): void {
    allowLeave();
    navigation.goBack();
  }

  const deletion = useAction(async () => {
    const question = { title: t("timers.deleteQuestion"), body: t("timers.deleteDetail") };
    if (timer && (await confirm({ ...question, confirmLabel: t("timers.delete") })))
      await remove(timer.id).then(leave);
  });

  return (
    <FormScroll>
      <TimerFields
        draft={values}
        problems={submissionAttempts > 0 ? readDraft(copy, values, now).problems : {}}
        savedZone={defaultValues.timeZone}
        now={now}
        onChange={(name, value) => {
          setFailure(null);
          form.setFieldValue(name, value);
        }}
      />
      {failure !== null && (
        <FormOutcome>
          <Notice tone="caution" icon="alert-circle-outline" title={failure} />
        </FormOutcome>
      )}
      <ActionButton
        label={t(timer?.enabled === false ? "timers.saveAndSwitchOn" : "common.save")}
        busy={isSubmitting}
        onPress={form.handleSubmit}
      />
      {timer && (
        <ActionButton
          tone="plain"
          icon="trash-can-outline"
          label={t("timers.delete")}
          {...deletion}
        />
      )}
    </FormScroll>
  );
}

export function HeaterTimerScreen({ route }: RouteProps<"HeaterTimer">) {
  const { t } = useCopy();
  const { vehicleId, timerId } = route.params;
  const { data: timers, error } = useHeaterTimers(vehicleId);
  const timer = timers?.find(({ id }) => id === timerId);

  return (
    <VehicleScreen vehicleId={vehicleId} title={t("timers.one")}>
      {() => {
        if (timer || !timerId) return <TimerForm vehicleId={vehicleId} timer={timer} />;
        if (!timers) return <NotLoaded error={error} />;
        return <EmptyState icon="timer-off-outline" title={t("timers.gone")} />;
      }}
    </VehicleScreen>
  );
}
