import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { type Adapters, AdaptersContext } from "@/composition/adapters";
import { OpenedInvitationProvider } from "@/composition/opened-invitation";
import { PreferencesProvider } from "@/composition/preferences";
import { SessionProvider } from "@/composition/session";
import { Root } from "@/navigation/root";

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <SessionProvider>
              <PreferencesProvider>
                <OpenedInvitationProvider>
                  <Root />
                </OpenedInvitationProvider>
              </PreferencesProvider>
            </SessionProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
