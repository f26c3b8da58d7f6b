import { DatabaseUnavailable } from "./errors";

const QUEUE_PER_LANE = 50;

type BatcherOptions<Item, Result> = {
  /** Commits the items together and gives one result for each. */
  commit(items: Item[]): Promise<Result[]>;
  /** The result for an item that fails even alone. Without one, its group fails. */
  resultOfFailure?(error: unknown): Result | undefined;
  weigh?(item: Item): number;
  /** A group with such an item goes ahead of those without, and has a further lane to itself. */
  isUrgent?(item: Item): boolean;
  maxWeight: number;
  /** How many batches may be on their way at once. */
  lanes: number;
};

type Group<Item, Result> = {
  items: Item[];
  weight: number;
  urgent: boolean;
  resolve(results: Result[]): void;
  reject(error: unknown): void;
};

type Batcher<Item, Result> = (items: Item[]) => Promise<Result[]>;

/** Commits whatever has gathered while the last commit ran. One call's items stay together, in order. */
export function createBatcher<Item, Result>({
  commit,
  resultOfFailure,
  weigh = () => 1,
  isUrgent = () => false,
  maxWeight,
  lanes,
}: BatcherOptions<Item, Result>): Batcher<Item, Result> {
  const waiting: Group<Item, Result>[] = [];
  let busyLanes = 0;
  let isUrgentLaneBusy = false;

  function takeBatch(urgentOnly: boolean) {
    let weight = 0;
    const overflow = waiting.findIndex((group, index) => {
      weight += group.weight;
      return (urgentOnly && !group.urgent) || (index > 0 && weight > maxWeight);
    });
    return waiting.splice(0, overflow < 0 ? waiting.length : overflow);
  }

  async function commitOneByOne(items: Item[]) {
    const results: Result[] = [];
    for (const item of items) {
      try {
        results.push(...(await commit([item])));
      } catch (error) {
        const result = resultOfFailure?.(error);
        if (result === undefined) throw error;
        results.push(result);
      }
    }
    return results;
  }

  async function runLane(urgentOnly: boolean) {
    for (let batch = takeBatch(urgentOnly); batch.length > 0; batch = takeBatch(urgentOnly)) {
      try {
        const results = await commit(batch.flatMap((group) => group.items));
        for (const group of batch) group.resolve(results.splice(0, group.items.length));
      } catch (error) {
        for (const group of batch) {
          if (error instanceof DatabaseUnavailable) group.reject(error);
          else await commitOneByOne(group.items).then(group.resolve, group.reject);
        }
      }
    }
    if (urgentOnly) isUrgentLaneBusy = false;
    else busyLanes -= 1;
  }

  function openLane(urgent: boolean) {
    if (urgent && !isUrgentLaneBusy) {
      isUrgentLaneBusy = true;
      return void runLane(true);
    }
    // A second lane gets past a slow batch. Further ones pay only when there is a queue.
    if (busyLanes >= Math.min(lanes, 2 + Math.floor(waiting.length / QUEUE_PER_LANE))) return;
    busyLanes += 1;
    setImmediate(runLane, false);
  }

  return (items) =>
    new Promise((resolve, reject) => {
      const weight = items.reduce((sum, item) => sum + weigh(item), 0);
      const group = { items, weight, urgent: items.some(isUrgent), resolve, reject };
      const place = group.urgent ? waiting.findIndex(({ urgent }) => !urgent) : -1;
      if (place < 0) waiting.push(group);
      else waiting.splice(place, 0, group);
      openLane(group.urgent);
    });
}

/** A batcher with one lane, for callers that each bring one item. */
export function batchEach<Item, Result>(commit: (items: Item[]) => Promise<Result[]>) {
  const submit = createBatcher({ commit, maxWeight: 200, lanes: 1 });
  return async (item: Item) => (await submit([item]))[0];
}
