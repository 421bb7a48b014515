import { createBatchedReader } from './batchedReads';

function createReader(maxBatchSize = 10) {
  const context = {};
  const readBatch = jest.fn(async (_context, keys) => keys.map(key => key.toUpperCase()));
  const readKey = createBatchedReader(readBatch, maxBatchSize);
  return {
    readBatch,
    readKey: key => readKey(context, key),
    listBatches: () => readBatch.mock.calls.map(([, keys]) => keys),
  };
}

test('each concurrent caller receives the value of its own key', async () => {
  const { readKey } = createReader();

  expect(await Promise.all(['a', 'b', 'a'].map(readKey))).toEqual(['A', 'B', 'A']);
});

test('concurrent calls share batches of at most maxBatchSize keys', async () => {
  const { readKey, listBatches } = createReader(2);

  await Promise.all(['a', 'b', 'c'].map(readKey));

  expect(listBatches()).toEqual([['a', 'b'], ['c']]);
});

test('a call does not reuse a read that started before it', async () => {
  const { readKey, readBatch } = createReader();
  let laterRead;
  readBatch.mockImplementationOnce(async () => {
    laterRead = readKey('a');
    return ['stale'];
  });

  await readKey('a');

  expect(await laterRead).toBe('A');
});
