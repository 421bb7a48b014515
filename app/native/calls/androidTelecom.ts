import { AppRegistry, NativeModules, Platform } from 'react-native';
import RNCallKeep from 'react-native-callkeep';
import { openSettings, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import { SECOND_MS, systemClock, waitForDelay } from '../../../domain/time';
import type { OngoingCallLabels } from '../../ports/calls';
import { endCallIfUnknown, type SystemCalls } from './createEventHandlers';

/**
 * Telecom turns the handle into a tel: URI. A display name could spell an emergency number, and
 * would be dialled as one.
 */
export const ANDROID_HANDLE = 'Porchlight';

const READ_PHONE_NUMBERS_API_LEVEL = 30;
const CALL_POLL_INTERVAL_MS = SECOND_MS;
/** Time for the requests that follow a hang-up. */
const TEARDOWN_DURATION_MS = 10 * SECOND_MS;

/**
 * Telecom starts this headless task when it has created a call's connection. JavaScript timers run
 * in the background only until it resolves.
 */
async function runCallTask(systemCalls: SystemCalls, callUUID: string): Promise<void> {
  endCallIfUnknown(systemCalls, callUUID);
  while (systemCalls.has(callUUID.toLowerCase())) {
    await waitForDelay(systemClock, CALL_POLL_INTERVAL_MS);
  }
  await waitForDelay(systemClock, TEARDOWN_DURATION_MS);
}

/** RNCallKeep.setup() prompts, and rejects in a headless start, so this performs its other steps. */
export function registerWithTelecom(systemCalls: SystemCalls, labels: OngoingCallLabels): void {
  AppRegistry.registerHeadlessTask(
    'RNCallKeepBackgroundMessage',
    () => (data: { callUUID: string }) => runCallTask(systemCalls, data.callUUID),
  );
  RNCallKeep.registerPhoneAccount({
    // The type requires `ios` and the alert's text, which only setup() reads.
    ios: { appName: '' },
    android: {
      alertTitle: '',
      alertDescription: '',
      cancelButton: '',
      okButton: '',
      additionalPermissions: [],
      selfManaged: false,
      foregroundService: {
        channelId: 'ongoing_calls',
        channelName: labels.channelName,
        notificationTitle: labels.title,
        notificationIcon: 'ic_notification',
      },
    },
  });
  RNCallKeep.registerAndroidEvents();
  RNCallKeep.canMakeMultipleCalls(false);
  RNCallKeep.setAvailable(true);
}

/** Requests the permissions that Telecom checks, then opens the page that enables the account. */
export async function openTelecomSetup(): Promise<void> {
  const { CALL_PHONE, READ_PHONE_NUMBERS, READ_PHONE_STATE } = PERMISSIONS.ANDROID;
  const statuses = Object.values(
    await requestMultiple([
      CALL_PHONE,
      Number(Platform.Version) < READ_PHONE_NUMBERS_API_LEVEL
        ? READ_PHONE_STATE
        : READ_PHONE_NUMBERS,
    ]),
  );
  const isGranted = statuses.every(status => status === RESULTS.GRANTED);
  if (statuses.includes(RESULTS.BLOCKED)) {
    await openSettings();
  } else if (isGranted && !(await RNCallKeep.hasPhoneAccount())) {
    // The JavaScript wrapper reaches this method only through setup() and its own alert.
    NativeModules.RNCallKeep.openPhoneAccounts();
  }
}
