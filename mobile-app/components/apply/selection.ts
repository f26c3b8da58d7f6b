export type Selection<Key> = { chosen: ReadonlySet<Key>; onChange(chosen: ReadonlySet<Key>): void };

/** A checkbox for one or several keys. It chooses them all, unless they all are. */
export function checkboxFor<Key>(keys: readonly Key[], { chosen, onChange }: Selection<Key>) {
  const count = keys.filter((key) => chosen.has(key)).length;
  const isFull = count === keys.length;
  return {
    checked: isFull || (count > 0 && ("mixed" as const)),
    onPress() {
      const next = new Set(chosen);
      for (const key of keys) next[isFull ? "delete" : "add"](key);
      onChange(next);
    },
  };
}
