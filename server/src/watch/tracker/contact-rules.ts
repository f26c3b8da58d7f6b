import { type EventCode, MINUTE_MS, TRACKER_CODES, zoneEventCodes } from "@vanwarden/contract";
import type { Equipment } from "./equipment";
import type { Period } from "./tracker-memory";
import type { Contact, Signals } from "./tracker-record";

type Meaning = {
  on?: EventCode;
  alarm?: readonly EventCode[];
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

const { contacts: CODES } = TRACKER_CODES;

const MEANINGS: Record<Contact, Meaning> = {
  ...CODES,
  crash: { ...CODES.crash, lapsesAfterMs: MINUTE_MS },
  alarmInput: { ...CODES.alarmInput, lapsesAfterMs: MINUTE_MS },
  // A tracker knows towing by its tilt, and in Stay Home people move about inside.
  towing: {
    ...CODES.towing,
    isExempt: ({ mode }) => mode === "stay_home",
    lapsesAfterMs: 5 * MINUTE_MS,
  },
};

const BUILT_IN_RULES = (Object.keys(MEANINGS) as Contact[]).map(
  (key): ContactRule => ({ ...MEANINGS[key], key, read: (signals) => signals[key] }),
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
