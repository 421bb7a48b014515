import type { ReactNode } from 'react';
import { createStore, type Store } from '../device/store';

interface DialogOptions {
  title: string;
  content?: ReactNode;
  actions: [string, ...string[]];
}

interface QueuedDialog extends DialogOptions {
  id: string;
  closeDialog(action: string): void;
}

export interface DialogQueue extends Store<{ queue: QueuedDialog[] }> {
  /** Resolves to the action that the user pressed. */
  showDialog(options: DialogOptions): Promise<string>;
}

export function createDialogQueue(): DialogQueue {
  const store = createStore<{ queue: QueuedDialog[] }>({ queue: [] });
  return {
    ...store,
    showDialog: options =>
      new Promise(resolve => {
        const id = crypto.randomUUID();
        function closeDialog(action: string): void {
          store.updateState({ queue: store.getState().queue.filter(dialog => dialog.id !== id) });
          resolve(action);
        }
        store.updateState({ queue: [...store.getState().queue, { ...options, id, closeDialog }] });
      }),
  };
}
