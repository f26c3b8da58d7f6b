import type { UnitMessage } from "../access/topics";
import { ConnectedTracker } from "./connected-tracker";
import { ConnectedUnit } from "./connected-unit";
import type { Connection } from "./connection";
import { readUnitsWithOutgoing } from "./outgoing";
import type { TrackerPort, UnitPort } from "./unit-port";
import type { UnitServices } from "./unit-services";

/** The units that are connected to this process, by whichever protocol. */
export function createConnectedUnits(services: UnitServices) {
  // For a moment a unit can have two: a dead connection, and the one that replaces it.
  const bySerial = new Map<string, Connection[]>();
  const connectionsOf = (serial: string) => bySerial.get(serial) ?? [];

  function add<Kind extends Connection>(serial: string, create: (onEnd: () => void) => Kind): Kind {
    const unit = create(() => {
      const others = connectionsOf(serial).filter((other) => other !== unit);
      if (others.length > 0) bySerial.set(serial, others);
      else bySerial.delete(serial);
    });
    bySerial.set(serial, [...connectionsOf(serial), unit]);
    return unit;
  }

  const port: UnitPort & TrackerPort = {
    connect: (serial, channel) =>
      add(serial, (onEnd) => new ConnectedUnit(services, serial, channel, onEnd)),
    connectTracker: (serial, channel) =>
      add(serial, (onEnd) => new ConnectedTracker(services, serial, channel, onEnd)),
    storeRecords: services.storeRecords,
  };

  function onMessage(message: UnitMessage) {
    for (const unit of connectionsOf(message[1])) unit.onMessage(message);
  }

  return {
    ...port,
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
