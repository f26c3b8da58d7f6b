import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { TextStore } from "@/domain/ports/text-store";

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app, so a value only counts while its mark in the app's own storage does.
const markOf = (key: string) => `holds-${key}`;

async function removeItem(key: string) {
  await AsyncStorage.removeItem(markOf(key));
  await SecureStore.deleteItemAsync(key, OPTIONS);
}

export const secureStore: TextStore = {
  removeItem,
  async getItem(key) {
    if (!(await AsyncStorage.getItem(markOf(key)))) return removeItem(key).then(() => null);
    // Android throws when its key store has lost the key.
    return SecureStore.getItemAsync(key, OPTIONS).catch(() => null);
  },
  async setItem(key, text) {
    await SecureStore.setItemAsync(key, text, OPTIONS);
    await AsyncStorage.setItem(markOf(key), "yes");
  },
};
