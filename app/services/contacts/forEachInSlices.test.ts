import { ManualClock } from '../../../test/support/manualClock';
import { forEachInSlices } from './forEachInSlices';

/** Starts a task over six items, each of which takes 4 ms of the manual clock. */
function startTask() {
  const clock = new ManualClock();
  const controller = new AbortController();
  const onProgress = jest.fn();
  const visitedItems: number[] = [];
  const controls = { clock, signal: controller.signal };
  const task = forEachInSlices(
    [1, 2, 3, 4, 5, 6],
    controls,
    item => {
      visitedItems.push(item);
      clock.resetTime(clock.now() + 4);
    },
    onProgress,
  );
  return { clock, controller, onProgress, visitedItems, task };
}

test('it yields once a slice has used its time', async () => {
  const { clock, visitedItems } = startTask();
  await clock.advance(0);
  expect(visitedItems).toEqual([1, 2]);
});

test('it reports progress before each slice', async () => {
  const { clock, onProgress, task } = startTask();
  await clock.advanceUntilSettled(task);
  expect(onProgress.mock.calls.flat()).toEqual([0, 1 / 3, 2 / 3]);
});

test('it visits no more items after an abort', async () => {
  const { clock, controller, visitedItems, task } = startTask();
  await clock.advance(0);

  controller.abort();

  await expect(clock.advanceUntilSettled(task)).rejects.toThrow('aborted');
  expect(visitedItems).toEqual([1, 2]);
});
