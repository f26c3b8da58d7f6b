import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";
import type { SystemLinks } from "@/domain/ports/phone";

export const systemLinks: SystemLinks = {
  openSettings,
  async openDialer(number) {
    await openURL(`tel:${number}`);
  },
  async openDirections({ lat, lon }) {
    const spot = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    await openURL(
      Platform.OS === "ios" ? `https://maps.apple.com/?daddr=${spot}` : `geo:0,0?q=${spot}`,
    );
  },
};
