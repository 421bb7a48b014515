import pLimit from 'p-limit';

const CONCURRENCY = 10;

/** Runs `processItem` on every item, also after one fails, and then throws all the failures. */
export async function processEach<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const limit = pLimit(CONCURRENCY);
  const results = await Promise.allSettled(items.map(item => limit(processItem, item)));
  const errors = results.flatMap(result => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${items.length} items failed. First error: ${errors[0]}`,
    );
  }
}
