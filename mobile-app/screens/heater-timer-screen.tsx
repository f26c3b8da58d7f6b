import { useNavigation } from "@react-navigation/native";
import { DEFAULT_SETTINGS, type HeaterTimer } from "@vanwarden/contract";
import { useState } from "react";
import { SubmitButton } from "@/components/forms/submit-button";
import { changeOf, draftOf, readDraft } from "@/components/timers/timer-draft";
import { TimerFields } from "@/components/timers/timer-fields";
import { useNow } from "@/composition/use-clock";
import { useChangeTimers, useHeaterTimers } from "@/composition/use-heater-timers";
import { useSettings } from "@/composition/use-settings";
import { ActionButton, EmptyState, FormScroll } from "@/design-system";
import { newIdempotencyKey } from "@/domain/idempotency-key";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "./hooks/use-action";
import { useSubmit } from "./hooks/use-submit";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle, RouteProps } from "./routes";

function TimerForm({ vehicleId, timer }: OfVehicle & { timer?: HeaterTimer }) {
  const copy = useCopy();
  const { t } = copy;
  const navigation = useNavigation();
  const now = useNow();
  const { add, change, remove } = useChangeTimers(vehicleId);
  const minutes = (useSettings(vehicleId).data ?? DEFAULT_SETTINGS).heaterDefaultMin;
  const [opened] = useState(() => draftOf(copy, timer ?? { minutes }, now));
  const [draft, setDraft] = useState(opened);
  const { timer: request, problems } = readDraft(copy, draft, now);
  // Saving again after a lost answer must not add a second timer.
  const [idempotencyKey] = useState(newIdempotencyKey);

  const { wasTried, allowLeave, button } = useSubmit({
    request,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(opened),
    send: (wanted) =>
      timer
        ? change(timer.id, changeOf(timer, readDraft(copy, opened, now).timer, wanted, now))
        : add(wanted, idempotencyKey),
    onDone: navigation.goBack,
  });

  const deletion = useAction(
    async () => {
      if (timer) await remove(timer.id);
      allowLeave();
      navigation.goBack();
    },
    {
      title: t("timers.deleteQuestion"),
      body: t("timers.deleteDetail"),
      confirmLabel: t("timers.delete"),
    },
  );

  return (
    <FormScroll>
      <TimerFields
        draft={draft}
        problems={wasTried ? problems : {}}
        savedZone={opened.timeZone}
        now={now}
        onChange={(name, value) => setDraft((before) => ({ ...before, [name]: value }))}
      />
      <SubmitButton
        label={t(timer?.enabled === false ? "timers.saveAndSwitchOn" : "common.save")}
        {...button}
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
