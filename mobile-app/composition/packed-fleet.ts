import type { Fleet, KnownVehicle } from "@/domain/fleet";

/** Each vehicle has an index into `parts` in place of its capabilities and its zones. */
type PackedFleet = Fleet & { parts: string[] };

/** In place, since copying a large fleet would hold up the start. */
function swapParts(vehicle: KnownVehicle, swap: (part: object) => unknown): KnownVehicle {
  const { capabilities, additionalZones, state } = vehicle;
  if (state) Object.assign(state, { zones: swap(state.zones) });
  return Object.assign(vehicle, {
    capabilities: swap(capabilities),
    additionalZones: swap(additionalZones),
  });
}

// The cache keeps a part's identity until it changes, so most are serialised only once.
const texts = new WeakMap<object, string>();

/** These parts are most of a vehicle's size, and alike in a fleet, so each is saved once. */
export function packFleet({ vehicles, heardAt }: Fleet): PackedFleet {
  const indexes = new Map<string, number>();
  function indexOf(part: object) {
    const text = texts.get(part) ?? JSON.stringify(part);
    texts.set(part, text);
    if (!indexes.has(text)) indexes.set(text, indexes.size);
    return indexes.get(text);
  }
  const packed = Object.values(vehicles).map((vehicle) => [
    vehicle.id,
    swapParts({ ...vehicle, state: vehicle.state && { ...vehicle.state } }, indexOf),
  ]);
  return { vehicles: Object.fromEntries(packed), heardAt, parts: [...indexes.keys()] };
}

/** Version 1.0.0 saved it whole. */
export function unpackFleet(packed: PackedFleet | Fleet): Fleet {
  if (!("parts" in packed)) return packed;
  const { vehicles, heardAt } = packed;
  const parts = packed.parts.map((text): unknown => JSON.parse(text));
  for (const vehicle of Object.values(vehicles))
    swapParts(vehicle, (index) => parts[Number(index)]);
  return { vehicles, heardAt };
}
