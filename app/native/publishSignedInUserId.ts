import type { Auth } from 'firebase/auth';
import { Platform, Settings } from 'react-native';

/**
 * Mirrors the signed-in uid to UserDefaults. VoipPushHandler.swift compares it with the
 * `recipient_id` of a push, which it must report to CallKit before JavaScript runs.
 */
export function publishSignedInUserId(auth: Auth): void {
  if (Platform.OS === 'ios') {
    auth.onAuthStateChanged(user => Settings.set({ signedInUserId: user?.uid ?? null }));
  }
}
