import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../ports/subscription';
import { callReducer } from './slices/callSlice';
import { deviceReducer } from './slices/deviceSlice';
import { draftsReducer } from './slices/draftsSlice';
import { outboxReducer } from './slices/outboxSlice';
import { runtimeReducer } from './slices/runtimeSlice';
import { voiceReducer } from './slices/voiceSlice';

const rootReducer = combineReducers({
  call: callReducer,
  device: deviceReducer,
  drafts: draftsReducer,
  outbox: outboxReducer,
  runtime: runtimeReducer,
  voice: voiceReducer,
});

export type StoreState = ReturnType<typeof rootReducer>;
export type AppStore = Store<StoreState>;

export function createAppStore(): AppStore {
  return configureStore({ reducer: rootReducer });
}

/** Calls `onChange` each time the value that `select` returns changes identity. */
export function observeStore<Value>(
  store: AppStore,
  select: (state: StoreState) => Value,
  onChange: (value: Value) => void,
): Unsubscribe {
  let previousValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      onChange(value);
    }
  });
}
