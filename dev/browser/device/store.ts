import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../../app/ports/subscription';

export interface Store<State> {
  getState(): State;
  updateState(changes: Partial<State>): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createStore<State>(initialState: State): Store<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls `listener` with the current value of `field`, and again after each change to it. */
export function observeField<State, Field extends keyof State>(
  store: Store<State>,
  field: Field,
  listener: (value: State[Field]) => void,
): Unsubscribe {
  let value = store.getState()[field];
  listener(value);
  return store.subscribe(() => {
    if (store.getState()[field] !== value) {
      value = store.getState()[field];
      listener(value);
    }
  });
}

export function useStoreState<State>(store: Store<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
