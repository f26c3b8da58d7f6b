import type { Fleet } from "@/domain/fleet";

/** Each vehicle has an index into `parts` in place of its capabilities and its zones. */
type PackedFleet = Fleet & { parts: string[] };

function swapParts({ vehicles, heardAt }: Fleet, swap: (part: object) => unknown): Fleet {
  const swapped = Object.values(vehicles).map((vehicle) => {
    const { id, capabilities, additionalZones, state } = vehicle;
    return [
      id,
      {
        ...vehicle,
        capabilities: swap(capabilities),
        additionalZones: swap(additionalZones),
        state: state && { ...state, zones: swap(state.zones) },
      },
    ];
  });
  return { vehicles: Object.fromEntries(swapped), heardAt };
}

// The cache keeps a part's identity until it changes, so most are serialised only once.
const texts = new WeakMap<object, string>();

/** These parts are most of a vehicle's size, and alike in a fleet, so each is saved once. */
export function packFleet(fleet: Fleet): PackedFleet {
  const indexes = new Map<string, number>();
  const packed = swapParts(fleet, (part) => {
    const text = texts.get(part) ?? JSON.stringify(part);
    texts.set(part, text);
    if (!indexes.has(text)) indexes.set(text, indexes.size);
    return indexes.get(text);
  });
  return { ...packed, parts: [...indexes.keys()] };
}

/** Version 1.0.0 saved it whole. */
export function unpackFleet(packed: PackedFleet | Fleet): Fleet {
  if (!("parts" in packed)) return packed;
  const parts = packed.parts.map((text): unknown => JSON.parse(text));
  return swapParts(packed, (index) => parts[Number(index)]);
}
