import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import type { PushPayload } from "@vanwarden/contract";
import { useEffect, useMemo, useState } from "react";
import { useAdapters } from "@/composition/adapters";
import { useOpenedInvitation } from "@/composition/opened-invitation";
import { closeDialogs, SCHEMES, useScheme } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import type { RootRoutes } from "@/screens/routes";
import { DEEP_LINKS } from "./deep-links";
import { MapProvider } from "./map-provider";
import { SignedInStack, SignedOutStack } from "./stacks";

const AT_HOME = { routes: [{ name: "Home" }] };

type Props = {
  isSignedIn: boolean;
  /** False after a sign-in or a crash, when the link that the app was opened with is stale. */
  followsLaunchLink: boolean;
  tappedPush: PushPayload | null;
  onPushOpened(): void;
  onBackChange(hasBack: boolean): void;
};

export function Navigator(props: Props) {
  const { isSignedIn, followsLaunchLink, tappedPush, onPushOpened, onBackChange } = props;
  const { t } = useCopy();
  const { hideSplash } = useAdapters();
  const scheme = useScheme();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setReady] = useState(false);

  const theme = useMemo(() => {
    const { page, text, divider } = SCHEMES[scheme];
    const colors = {
      ...DefaultTheme.colors,
      primary: text,
      text,
      background: page,
      card: page,
      border: divider,
    };
    return { ...DefaultTheme, dark: scheme === "dark", colors };
  }, [scheme]);

  useEffect(() => {
    if (!isSignedIn || !isReady || !tappedPush) return;
    closeDialogs();
    if (tappedPush.category !== "test") {
      const { vehicleId, eventId } = tappedPush;
      navigation.navigate("EventDetail", { vehicleId, eventId });
    }
    onPushOpened();
  }, [isSignedIn, isReady, tappedPush, navigation, onPushOpened]);

  const { code, clear: clearCode } = useOpenedInvitation();
  useEffect(() => {
    if (!isSignedIn || !isReady || !code) return;
    navigation.navigate("Join", { code });
    clearCode();
  }, [isSignedIn, isReady, code, navigation, clearCode]);

  function onScreenShown() {
    closeDialogs();
    onBackChange(Number(navigation.getRootState()?.index) > 0);
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={isSignedIn ? DEEP_LINKS : undefined}
      initialState={isSignedIn && !followsLaunchLink ? AT_HOME : undefined}
      documentTitle={{ formatter: () => t("signIn.brand") }}
      onReady={() => {
        setReady(true);
        hideSplash?.();
        onScreenShown();
      }}
      onStateChange={onScreenShown}
    >
      <MapProvider>{isSignedIn ? <SignedInStack /> : <SignedOutStack />}</MapProvider>
    </NavigationContainer>
  );
}
