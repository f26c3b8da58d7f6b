import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Archivo_400Regular } from "@expo-google-fonts/archivo/400Regular";
import { Archivo_700Bold } from "@expo-google-fonts/archivo/700Bold";
import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import { useFonts } from "expo-font";

/** Also true when they failed to load: the system's font is better than no app. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    Archivo_400Regular,
    Archivo_700Bold,
    Archivo_800ExtraBold,
    SpaceMono_400Regular,
    SpaceMono_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return loaded || error !== null;
}
