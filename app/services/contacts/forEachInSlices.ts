import { waitForDelay, type Clock } from '../../../domain/time';

// Half of a frame at 60 Hz.
const SLICE_DURATION_MS = 8;

export interface TaskControls {
  clock: Clock;
  signal: AbortSignal;
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets the event loop run, then throws if the task was aborted. */
export async function yieldToEventLoop({ clock, signal }: TaskControls): Promise<void> {
  await waitForDelay(clock, 0);
  if (signal.aborted) {
    throw new Error('The task was aborted through its signal');
  }
}

/** Visits every item. It yields before the first, after the last, and every SLICE_DURATION_MS. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  controls: TaskControls,
  visitItem: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let sliceEndMs = -Infinity;
  for (const [index, item] of items.entries()) {
    if (controls.clock.now() >= sliceEndMs) {
      onProgress?.(index / items.length);
      await yieldToEventLoop(controls);
      sliceEndMs = controls.clock.now() + SLICE_DURATION_MS;
    }
    visitItem(item);
  }
  await yieldToEventLoop(controls);
}
