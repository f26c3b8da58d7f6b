import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useConnection } from "@/composition/connection";
import { useServer } from "@/composition/use-server";
import { ActionButton, AppText, PageScroll, ProblemNotice } from "@/design-system";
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
  const isLive = useConnection() === "live";
  const { vehicleId } = route.params;
  const [{ pin, isLost }, setOutcome] = useState<{ pin?: string; isLost?: true }>({});
  const renewal = useAction(
    () =>
      call("renewPin", { id: vehicleId }).then(setOutcome, (error) => {
        if (isAnswerLost(error)) setOutcome({ isLost: true });
        throw error;
      }),
    { title: t("pin.question"), body: t("pin.questionDetail"), confirmLabel: t("pin.make") },
  );

  return (
    <VehicleScreen vehicleId={vehicleId} needs="renew_pin" title={t("pin.title")}>
      {(vehicle) => (
        <PageScroll>
          {pin ? (
            <NewPin vehicle={vehicle} pin={pin} onDone={navigation.goBack} />
          ) : (
            <>
              <AppText muted>{t("pin.intro")}</AppText>
              {isLost && <ProblemNotice title={t("pin.lost")} detail={t("pin.lostDetail")} />}
              <ActionButton label={t("pin.make")} disabled={!isLive} {...renewal} />
            </>
          )}
        </PageScroll>
      )}
    </VehicleScreen>
  );
}
