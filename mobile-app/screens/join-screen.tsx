import { type RouteProp, StackActions, useNavigation } from "@react-navigation/native";
import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { findInvitationCode, type Grant } from "@vanwarden/contract";
import { useState } from "react";
import { z } from "zod";
import { FIELDS } from "@/components/forms/fields";
import { InvitationOffer } from "@/components/people/invitation-offer";
import { KEYS } from "@/composition/query-keys";
import { useNow } from "@/composition/use-clock";
import { knownVehicles } from "@/composition/use-fleet";
import { useGrantChanges } from "@/composition/use-grants";
import { useServer } from "@/composition/use-server";
import { ActionButton, EmptyState, FormOutcome, ProblemNotice } from "@/design-system";
import { isNotFound } from "@/domain/request-error";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { FormScreen } from "./parts/form-screen";
import { TextForm } from "./parts/text-form";
import type { RootRoutes } from "./routes";

const typedCodeSchema = z.object({
  code: z.string().transform(findInvitationCode).pipe(z.string()),
});

type Offer = { code: string; grant: Grant };

function Refused({ error }: { error: Error }) {
  const copy = useCopy();
  const words = isNotFound(error)
    ? { title: copy.t("join.unknown"), detail: copy.t("join.askAgain") }
    : { title: describeFailure(copy, error) };
  return <ProblemNotice {...words} />;
}

function Decision({ code, grant }: Offer) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const client = useQueryClient();
  const now = useNow();
  const { accept } = useGrantChanges();
  const { vehicleId } = grant;

  function showVehicle() {
    navigation.dispatch(StackActions.popTo("Home", { screen: "Vehicles" }));
    if (vehicleId && knownVehicles(client)[vehicleId])
      navigation.navigate("Vehicle", { vehicleId, screen: "Dashboard" });
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: accept });
  return (
    <>
      <InvitationOffer grant={grant} now={now} />
      {error && (
        <FormOutcome>
          <Refused error={error} />
        </FormOutcome>
      )}
      <ActionButton
        label={t("join.accept")}
        busy={isPending}
        onPress={() => mutate({ code, id: grant.id }, { onSuccess: showVehicle })}
      />
    </>
  );
}

export function JoinScreen({ route }: { route: RouteProp<RootRoutes, "Join"> }) {
  const { t } = useCopy();
  const call = useServer();
  const linkedCode = route.params?.code;
  const lookUp = async (code: string): Promise<Offer> => ({
    code,
    grant: await call("previewGrant", { body: { code } }),
  });

  // Asked only once, since each try of a dead code counts against the limit.
  const linked = useQuery({
    queryKey: KEYS.invitation(linkedCode),
    queryFn: linkedCode ? () => lookUp(linkedCode) : skipToken,
    staleTime: "static",
    refetchInterval: false,
    gcTime: 0,
  });
  const [typed, setTyped] = useState<Offer>();
  const offer = typed ?? linked.data;

  if (offer || linked.isLoading) {
    return (
      <FormScreen title={t("join.title")}>
        {offer ? <Decision {...offer} /> : <EmptyState icon="busy" title={t("common.loading")} />}
      </FormScreen>
    );
  }

  return (
    <FormScreen title={t("join.title")} intro={t("join.intro")}>
      {linked.error && <Refused error={linked.error} />}
      <TextForm
        schema={typedCodeSchema}
        fields={{ code: FIELDS.invitationCode }}
        stored={{ code: linkedCode }}
        submit={{ label: t("join.next") }}
        refusals={{ not_found: "join.unknown" }}
        advice={{ not_found: "join.askAgain" }}
        onSubmit={({ code }) => lookUp(code)}
        onDone={setTyped}
      />
    </FormScreen>
  );
}
