import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { permits } from "@vanwarden/contract";
import { PeopleList } from "@/components/people/people-list";
import { useNow } from "@/composition/use-clock";
import { usePeople } from "@/composition/use-grants";
import { useProfile } from "@/composition/use-profile";
import { useRefresh } from "@/composition/use-refresh";
import { ActionButton, PageScroll } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useGrantEnding } from "./hooks/use-grant-ending";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

export function PeopleScreen({ route }: RouteProps<"People">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const { vehicleId } = route.params;
  const people = usePeople(vehicleId, useIsFocused());
  const profile = useProfile();
  const now = useNow();
  const pull = useRefresh();
  const ending = useGrantEnding(() => navigation.dispatch(StackActions.popTo("Home")));
  const [grants, user] = [people.data, profile.data];

  return (
    <VehicleScreen vehicleId={vehicleId} title={t("people.title")} source={people}>
      {({ role }) =>
        grants && user ? (
          <PageScroll pull={pull}>
            {permits(role, "invite_guests") && (
              <ActionButton
                icon="account-plus"
                label={t("invite.title")}
                onPress={() => navigation.navigate("Invite", { vehicleId })}
              />
            )}
            <PeopleList
              owner={grants[0]?.owner ?? user}
              grants={grants}
              viewer={{ id: user.id, role }}
              now={now}
              {...ending}
            />
          </PageScroll>
        ) : (
          <NotLoaded error={people.error ?? profile.error} />
        )
      }
    </VehicleScreen>
  );
}
