import { openOrders } from "../tracker/orders";
import { north, watchedVan } from "./watched-van";

export const WIRED = {
  staysConnected: true,
  measures: ["ignition", "batteryV", "interiorTempC", "gsmLevel", "gpsSats"],
  zones: [
    { id: "door", kind: "side_door", label: "" },
    { id: "rack", kind: "additional", label: "Bike rack" },
  ],
  hasGasContact: true,
  outputs: ["siren", "heater"],
};

export const PHONE = {
  staysConnected: false,
  measures: [],
  zones: [],
  hasGasContact: false,
  outputs: [],
};

export const PARKED = { ignition: false, batteryV: 12.6, zonesOpen: { door: false, rack: false } };

export const door = (isOpen) => ({ zonesOpen: { door: isOpen } });

/** A vehicle with a tracker that has just reported it parked. Each call takes ten seconds. */
export function trackedVan(equipment = WIRED) {
  const van = Object.assign(watchedVan(), {
    tracker: { ...equipment, heaterCutoffV: 11.8 },

    /** One frame. `agoMs` is how far a record's own time lies behind its arrival. */
    send(...given) {
      const arrivedMs = van.now + 10_000;
      const records = given.map(({ agoMs = 0, fix, ...signals }) => {
        return { arrivedMs, claimedMs: arrivedMs - agoMs, fix, signals };
      });
      return van.step({ kind: "records", records }, 10_000);
    },

    command: (type, params = {}) =>
      van.step({ kind: "command", command: { id: `${van.now}`, type, params } }, 10_000),

    /** Confirms the switches that are wanted, and gives them. */
    switches() {
      const orders = openOrders(van.state.memory.tracker.orders, van.now);
      for (const order of orders) van.step({ kind: "switched", order });
      return orders.map(({ change }) => change);
    },
  });
  van.step({ kind: "claimed", epoch: 0 });
  van.send({ ...(equipment === WIRED && PARKED), fix: north(0) });
  return van;
}

export function armedTracker(type = "arm", equipment = WIRED) {
  const van = trackedVan(equipment);
  van.command(type);
  van.news();
  return van;
}
