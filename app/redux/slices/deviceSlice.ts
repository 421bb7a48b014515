import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../../../domain/catalog';

export const THEME_MODES = ['system', 'light', 'dark'] as const;

/** Persisted settings that belong to the device and outlast a sign-out. */
export interface DeviceState {
  installationId: string;
  themeMode: (typeof THEME_MODES)[number];
  /** Null follows the system language. */
  locale: Locale | null;
  /** Lets the app open the member's stored data before Firebase Auth has loaded. */
  lastUserId: string | null;
  /** Epoch time before which this device refuses a sign-up, after an under-13 refusal. */
  signUpLockedUntil: number;
}

const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    installationId: nanoid(),
    themeMode: 'system',
    locale: null,
    lastUserId: null,
    signUpLockedUntil: 0,
  }),
  reducers: {
    updateDevice: (state, action: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateDevice } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
