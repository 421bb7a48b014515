import type { Auth } from 'firebase/auth';
import { Platform, Settings } from 'react-native';
import { publishSignedInUserId } from './publishSignedInUserId';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' }, Settings: { set: jest.fn() } }));

function publishUser(platform: 'android' | 'ios', user: { uid: string } | null) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onAuthStateChanged = (listener: (user: unknown) => void) => listener(user);
  publishSignedInUserId({ onAuthStateChanged } as Auth);
}

afterEach(() => jest.clearAllMocks());

test('stores the uid of the signed-in member', () => {
  publishUser('ios', { uid: 'maya' });
  expect(Settings.set).toHaveBeenCalledWith({ signedInUserId: 'maya' });
});

test('removes the uid when nobody is signed in', () => {
  publishUser('ios', null);
  expect(Settings.set).toHaveBeenCalledWith({ signedInUserId: null });
});

test('does not use the iOS-only Settings module on Android', () => {
  publishUser('android', { uid: 'maya' });
  expect(Settings.set).not.toHaveBeenCalled();
});
