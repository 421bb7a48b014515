import { Platform } from 'react-native';
import { check, request, requestNotifications } from 'react-native-permissions';
import { createPermissions } from './createPermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function setUpPermissions(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const items = new Map<string, string>();
  return createPermissions({
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    getAllKeys: async () => [...items.keys()],
    removeMany: async keys => keys.forEach(key => items.delete(key)),
  });
}

async function setUpDeniedContacts(platform: 'android' | 'ios') {
  const permissions = setUpPermissions(platform);
  jest.mocked(request).mockResolvedValue('blocked');
  jest.mocked(check).mockResolvedValue('denied');
  await permissions.requestPermission('contacts');
  return permissions;
}

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
  ['limited', 'limited'],
  ['granted', 'granted'],
] as const)('checkPermission maps "%s" to "%s"', async (nativeStatus, expected) => {
  jest.mocked(check).mockResolvedValue(nativeStatus);
  expect(await setUpPermissions('ios').checkPermission('contacts')).toBe(expected);
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['limited', 'limited'],
  ['granted', 'granted'],
] as const)('requestPermission maps "%s" to "%s"', async (nativeStatus, expected) => {
  jest.mocked(request).mockResolvedValue(nativeStatus);
  expect(await setUpPermissions('ios').requestPermission('contacts')).toBe(expected);
});

test.each([
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 'contacts', 'android.permission.READ_CONTACTS'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'contacts', 'ios.permission.CONTACTS'],
] as const)('on %s, "%s" requests %s', async (platform, name, expected) => {
  await setUpPermissions(platform).requestPermission(name);
  expect(request).toHaveBeenLastCalledWith(expected);
});

test('"notifications" requests alerts and sounds', async () => {
  await setUpPermissions('ios').requestPermission('notifications');
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

test('on Android, a check after a refusal returns "denied"', async () => {
  const permissions = await setUpDeniedContacts('android');
  expect(await permissions.checkPermission('contacts')).toBe('denied');
});

test('on Android, a refusal does not affect another permission', async () => {
  const permissions = await setUpDeniedContacts('android');
  expect(await permissions.checkPermission('microphone')).toBe('undetermined');
});

test('on Android, a grant in the system settings clears the refusal', async () => {
  const permissions = await setUpDeniedContacts('android');
  jest.mocked(check).mockResolvedValueOnce('granted');
  await permissions.checkPermission('contacts');
  expect(await permissions.checkPermission('contacts')).toBe('undetermined');
});

test('on iOS, a permission that the system reset is "undetermined"', async () => {
  const permissions = await setUpDeniedContacts('ios');
  expect(await permissions.checkPermission('contacts')).toBe('undetermined');
});
