import type { UnitMessage } from "../access/topics";
import { ConnectedUnit } from "./connected-unit";
import { readUnitsWithOutgoing } from "./outgoing";
import type { UnitPort } from "./unit-port";
import type { UnitServices } from "./unit-services";

/** The units that are connected to this process, by whichever protocol. */
export function createConnectedUnits(services: UnitServices) {
  // For a moment a unit can have two: a dead connection, and the one that replaces it.
  const bySerial = new Map<string, ConnectedUnit[]>();
  const connectionsOf = (serial: string) => bySerial.get(serial) ?? [];

  const connect: UnitPort["connect"] = (serial, channel) => {
    const unit: ConnectedUnit = new ConnectedUnit(services, serial, channel, () => {
      const others = connectionsOf(serial).filter((other) => other !== unit);
      if (others.length > 0) bySerial.set(serial, others);
      else bySerial.delete(serial);
    });
    bySerial.set(serial, [...connectionsOf(serial), unit]);
    return unit;
  };

  function onMessage(message: UnitMessage) {
    for (const unit of connectionsOf(message[1])) unit.onMessage(message);
  }

  return {
    connect,
    onMessage,
    count: () => bySerial.size,
    /** The age of the oldest report that is being stored, in milliseconds. */
    oldestReportAgeMs() {
      const now = services.context.clock.now();
      return [...bySerial.values()]
        .flat()
        .reduce((oldest, { waitingSinceMs = now }) => Math.max(oldest, now - waitingSinceMs), 0);
    },
    isFailingToStore() {
      return services.failures.isFailing() && this.oldestReportAgeMs() > 0;
    },
    /** For when messages may have been missed. */
    async catchUp() {
      if (bySerial.size === 0) return;
      for (const { serial, isNew } of await readUnitsWithOutgoing(services.context))
        onMessage([isNew ? "claimed" : "outgoing", serial]);
    },
  };
}
