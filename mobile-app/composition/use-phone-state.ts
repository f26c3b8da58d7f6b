import { useDeferredValue, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useAdapters } from "./adapters";

export function useHasNetwork(): boolean {
  const { connectivity } = useAdapters();
  const [online, setOnline] = useState(true);
  useEffect(() => connectivity(setOnline), [connectivity]);
  return online;
}

export function useIsInForeground(onLeave: () => void): boolean {
  const [inForeground, setInForeground] = useState(AppState.currentState !== "background");
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") onLeave();
      setInForeground(state !== "background");
    });
    return () => subscription.remove();
  }, [onLeave]);
  return inForeground;
}

/** False until the first frame is out, for work that the saved data need not wait for. */
export function useIsDrawn(): boolean {
  return useDeferredValue(true, false);
}
