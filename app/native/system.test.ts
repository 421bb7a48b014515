import { I18nManager, Linking, Share } from 'react-native';
import { deviceInfo, systemActions } from './system';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'bn', languageTag: 'bn-BD' },
    { languageCode: 'en', languageTag: 'en-GB' },
  ],
}));

test("getLanguageTags keeps the user's order", () => {
  expect(deviceInfo.getLanguageTags()).toEqual(['bn-BD', 'en-GB']);
});

test('shareText uses `message`, the only field that both platforms share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await systemActions.shareText('Join me');
  expect(share).toHaveBeenCalledWith({ message: 'Join me' });
});

test.each([
  ['Https://example.com/Path', 'https://example.com/Path'],
  ['mailto:help@example.com', 'mailto:help@example.com'],
  ['tel:988', 'tel:988'],
])('openUrl opens %s as %s', async (url, expected) => {
  await systemActions.openUrl(url);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});

test.each(['file:///notes.txt', 'otherapp://open?https:', 'example.com'])(
  'openUrl rejects %s',
  async url => {
    await expect(systemActions.openUrl(url)).rejects.toThrow('scheme');
  },
);

test.each([
  ['ar', 'rtl', true],
  ['en', 'ltr', false],
] as const)('locale "%s" overrides the device direction with %s', (locale, direction, isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
  systemActions.setInterfaceLocale(locale, direction);
  expect([allowRtl.mock.lastCall, forceRtl.mock.lastCall]).toEqual([[isRtl], [isRtl]]);
});
