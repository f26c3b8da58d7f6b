import { type EventCode, MINUTE_MS, zoneEventCodes } from "@vanwarden/contract";
import type { Equipment } from "./equipment";
import type { Period } from "./tracker-memory";
import type { Contact, Signals } from "./tracker-record";

/** The events that a contact raises when it comes on, when that is an alarm, and when it goes off. */
type Meaning = {
  on?: EventCode;
  alarm?: EventCode[];
  off?: EventCode;
  /** When it is no alarm although the vehicle is armed. */
  isExempt?(period: Period): boolean;
  /** For what a tracker may never take back: after this long, the same news is new again. */
  lapsesAfterMs?: number;
};

export type ContactRule = Meaning & {
  key: string;
  zoneId?: string;
  read(signals: Signals): boolean | undefined;
};

const MEANINGS: [Contact, Meaning][] = [
  ["ignition", { on: 401, alarm: [401, 107], off: 402 }],
  ["gas", { on: 601, off: 611 }],
  ["unplugged", { on: 307, alarm: [130], off: 308 }],
  ["gsmJammed", { on: 133, alarm: [133] }],
  ["gpsJammed", { on: 134, alarm: [134] }],
  ["crash", { on: 710, alarm: [710], lapsesAfterMs: MINUTE_MS }],
  ["alarmInput", { on: 704, alarm: [704], lapsesAfterMs: MINUTE_MS }],
  // A tracker knows towing by its tilt, and in Stay Home people move about inside.
  [
    "towing",
    { alarm: [121], isExempt: ({ mode }) => mode === "stay_home", lapsesAfterMs: 5 * MINUTE_MS },
  ],
];

const BUILT_IN_RULES = MEANINGS.map(
  ([key, meaning]): ContactRule => ({ ...meaning, key, read: (signals) => signals[key] }),
);

export function zoneKey(zoneId: string): string {
  return `zone ${zoneId}`;
}

export function contactRules({ zones }: Equipment): ContactRule[] {
  const zoneRules = zones.map(({ id, kind }): ContactRule => {
    const { alarm, opened, closed } = zoneEventCodes(kind);
    return {
      key: zoneKey(id),
      zoneId: id,
      on: opened,
      alarm: [alarm],
      off: closed,
      isExempt: ({ bypassed }) => bypassed.includes(id),
      read: ({ zonesOpen }) => zonesOpen?.[id],
    };
  });
  return [...zoneRules, ...BUILT_IN_RULES];
}
