import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useConnection } from "@/composition/connection";
import { useServer } from "@/composition/use-server";
import { ActionButton, AppText, Notice, PageScroll, useConfirm } from "@/design-system";
import { isAnswerLost } from "@/domain/request-error";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "./hooks/use-action";
import { NewPin } from "./parts/new-pin";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

export function NewPinScreen({ route }: RouteProps<"NewPin">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const call = useServer();
  const confirm = useConfirm();
  const isLive = useConnection() === "live";
  const { vehicleId } = route.params;
  const [{ pin, isLost }, setOutcome] = useState<{ pin?: string; isLost?: true }>({});
  const renewal = useAction(() =>
    call("renewPin", { id: vehicleId }).then(setOutcome, (error) => {
      if (isAnswerLost(error)) setOutcome({ isLost: true });
      throw error;
    }),
  );

  async function askToRenew() {
    const question = { title: t("pin.question"), body: t("pin.questionDetail") };
    if (await confirm({ ...question, confirmLabel: t("pin.make") })) renewal.onPress();
  }

  return (
    <VehicleScreen vehicleId={vehicleId} needs="renew_pin" title={t("pin.title")}>
      {(vehicle) => (
        <PageScroll>
          {pin ? (
            <NewPin vehicle={vehicle} pin={pin} onDone={navigation.goBack} />
          ) : (
            <>
              <AppText muted>{t("pin.intro")}</AppText>
              {isLost && (
                <Notice
                  tone="caution"
                  icon="alert-circle-outline"
                  title={t("pin.lost")}
                  detail={t("pin.lostDetail")}
                />
              )}
              <ActionButton
                label={t("pin.make")}
                disabled={!isLive}
                busy={renewal.busy}
                onPress={askToRenew}
              />
            </>
          )}
        </PageScroll>
      )}
    </VehicleScreen>
  );
}
