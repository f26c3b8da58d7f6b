import NetInfo from "@react-native-community/netinfo";
import { ROUTES } from "@vanwarden/contract";
import type { Connectivity } from "@/domain/ports/phone";

export function createConnectivity(serverUrl: string): Connectivity {
  // Left alone, it would poll Google from every iPhone.
  NetInfo.configure({
    reachabilityUrl: serverUrl + ROUTES.health.path,
    useNativeReachability: false,
  });
  return (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
