import { useMemo, useSyncExternalStore } from "react";
import { startOfDay } from "@/domain/days";
import { useAdapters } from "./adapters";

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  if (listeners.size === 0) {
    ticker = setInterval(() => {
      for (const each of listeners) each();
    }, 1000);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker);
  };
}

/** A plain value that depends on the server's time. The component renders again only when it changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  at: (now: number) => Value,
): Value {
  const { backend } = useAdapters();
  return useSyncExternalStore(subscribe, () => at(backend.now()));
}

/** The same for a small object, which counts as changed when its content has. */
export function useClockView<View>(at: (now: number) => View): View {
  const text = useClockValue((now) => JSON.stringify(at(now)));
  return useMemo(() => JSON.parse(text), [text]);
}

/** The server's time, rounded up to `stepMs` so that nothing looks fresher than it is. */
export function useNow(stepMs = 5000): number {
  return useClockValue((now) => Math.ceil(now / stepMs) * stepMs);
}

/** The start of the phone's day, by the server's time. */
export function useToday(): number {
  return useClockValue((now) => startOfDay(now));
}
