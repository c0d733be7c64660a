interface Batch<Item, Result> {
  items: [Item, ...Item[]];
  hasStarted: boolean;
  result: Promise<Result>;
}

/**
 * Turns a rush of alike calls into a few statements. A call on its own runs at once. Calls that
 * arrive during a run with the same key wait for it to end, and then share the next run.
 */
export function inBatches<Item, Result>(
  run: (items: [Item, ...Item[]]) => Promise<Result>,
  keyOf: (item: Item) => string = () => '',
): (item: Item) => Promise<Result> {
  const latest = new Map<string, Batch<Item, Result>>();

  function openBatch(key: string, item: Item) {
    const previous = latest.get(key)?.result;
    const batch: Batch<Item, Result> = { items: [item], hasStarted: false, result: runInTurn() };

    async function runInTurn() {
      await Promise.allSettled([previous]);
      batch.hasStarted = true;
      try {
        return await run(batch.items);
      } finally {
        if (latest.get(key) === batch) latest.delete(key);
      }
    }

    latest.set(key, batch);
    return batch;
  }

  return (item) => {
    const key = keyOf(item);
    const batch = latest.get(key);
    if (!batch || batch.hasStarted) return openBatch(key, item).result;
    batch.items.push(item);
    return batch.result;
  };
}
