type Slotted = { id: string; urgent: boolean };

const keyOf = ({ id, urgent }: Slotted) => `${id}/${urgent}`;

/** Leaves each marker in the slot that it had. New ones take the lowest free, or if urgent the highest. */
export function fillSlots<Marker extends Slotted>(before: (Slotted | null)[], markers: Marker[]) {
  const waiting = new Map(markers.map((marker) => [keyOf(marker), marker]));
  const slots = before.map((last) => {
    const marker = last && waiting.get(keyOf(last));
    return marker && waiting.delete(keyOf(marker)) ? marker : null;
  });
  for (const marker of waiting.values())
    slots[marker.urgent ? slots.lastIndexOf(null) : slots.indexOf(null)] = marker;
  return slots;
}
