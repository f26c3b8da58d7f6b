import { useNavigation } from "@react-navigation/native";
import { alarmClosingSchema } from "@vanwarden/contract";
import { LOST_ANSWER_ADVICE } from "@/components/forms/advice";
import type { FieldSpec } from "@/components/forms/fields";
import { useAlarmChanges } from "@/composition/use-alarm";
import { AppText, FormScroll, Notice } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { TextForm } from "./parts/text-form";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

const NOTE: FieldSpec = {
  label: "alarms.note",
  problem: "alarms.noteProblem",
  hint: "alarms.noteHint",
  input: { autoCapitalize: "sentences", autoComplete: "off", autoCorrect: true, multiline: true },
};

export function CloseAlarmScreen({ route }: RouteProps<"CloseAlarm">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const { vehicleId, alarmId } = route.params;
  const { close } = useAlarmChanges(alarmId);
  return (
    <VehicleScreen vehicleId={vehicleId} title={t("alarms.close")}>
      {({ state }) => (
        <FormScroll>
          <AppText muted>{t("alarms.closeIntro")}</AppText>
          {state?.alarm && (
            <Notice
              tone="alarm"
              icon="alarm-light"
              title={t(state.gasAlarm ? "alarms.stillGas" : "alarms.stillOn")}
              detail={t("alarms.stillOnDetail")}
            />
          )}
          <TextForm
            schema={alarmClosingSchema}
            fields={{ note: NOTE }}
            submit={{ label: t("alarms.close") }}
            advice={LOST_ANSWER_ADVICE}
            onSubmit={close}
            onDone={() => navigation.goBack()}
          />
        </FormScroll>
      )}
    </VehicleScreen>
  );
}
