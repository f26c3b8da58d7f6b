import type { Priority } from "./priority";

// Counted in the pushes of one priority that wait for one account.
const NO_REPEATS_BEYOND = 2000;
const FEW_DEVICES_BEYOND = 5000;
const FEW_DEVICES = 10;

/** `deviceIds` starts with the phone on which the app was last opened. */
export type AccountLoad = { deviceIds: number[]; waiting: Partial<Record<Priority, number>> };

type News = { vehicleId: string; code: number; priority: Priority };

export type FanOut = {
  deviceIds: number[];
  /** It says the same as one before it in this list. */
  isRepeat: boolean;
  /** It must leave out the devices for which the same news is still waiting. */
  skipsWaiting: boolean;
};

/** Bounds the pushes that one account can cause. Only a repeat is ever left out altogether. */
export function fanOut<Item extends News>(items: Item[], load: AccountLoad): (Item & FanOut)[] {
  const waiting = { ...load.waiting };
  const seen = new Set<string>();

  return items.flatMap((item) => {
    const { vehicleId, code, priority } = item;
    const news = `${vehicleId} ${code} ${priority}`;
    const isRepeat = seen.has(news);
    seen.add(news);

    const count = waiting[priority] ?? 0;
    const skipsWaiting = count + load.deviceIds.length > NO_REPEATS_BEYOND;
    if (isRepeat && skipsWaiting) return [];

    const deviceIds = load.deviceIds.slice(0, Math.max(FEW_DEVICES, FEW_DEVICES_BEYOND - count));
    waiting[priority] = count + deviceIds.length;
    return { ...item, deviceIds, isRepeat, skipsWaiting };
  });
}
