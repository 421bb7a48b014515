/** Runs a task that no caller awaits, and logs its failure under `taskName`. */
export function runDetached(taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => console.warn(`${taskName} failed`, error));
}

export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A failure does not stop later ones. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
