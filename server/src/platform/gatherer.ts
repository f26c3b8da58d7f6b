/** While items keep coming, passes them on together every so often. The first after a pause goes at once. */
export function createGatherer<Item>(
  everyMs: number,
  passOn: (item: Item) => void,
  onRelease?: () => void,
) {
  const gathered = new Set<Item>();
  let timer: NodeJS.Timeout | null = null;

  function release() {
    onRelease?.();
    if (gathered.size > 0) timer?.refresh();
    else timer = null;
    gathered.forEach(passOn);
    gathered.clear();
  }

  return {
    add(item: Item, canWait = true) {
      if (timer && canWait) gathered.add(item);
      else passOn(item);
      timer ??= setTimeout(release, everyMs).unref();
    },
    delete: (item: Item) => gathered.delete(item),
  };
}
