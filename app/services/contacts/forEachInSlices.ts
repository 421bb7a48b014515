import { waitForDelay, type Clock } from '../../../domain/time';

// Half of a frame at 60 Hz.
const SLICE_DURATION_MS = 8;

export interface TaskControls {
  clock: Clock;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The task was aborted through its signal');
  }
}

/** Visits every item, and yields to the event loop every SLICE_DURATION_MS and at the end. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  { clock, signal, onProgress }: TaskControls,
  visitItem: (item: Item) => void,
): Promise<void> {
  let sliceStartMs = clock.now();
  for (const [index, item] of items.entries()) {
    visitItem(item);
    if (clock.now() - sliceStartMs >= SLICE_DURATION_MS || index === items.length - 1) {
      onProgress((index + 1) / items.length);
      await waitForDelay(clock, 0);
      assertNotAborted(signal);
      sliceStartMs = clock.now();
    }
  }
}
