import Clipboard from '@react-native-clipboard/clipboard';
import { I18nManager, Linking, Platform, Share } from 'react-native';
import { getCountry, getLocales } from 'react-native-localize';
import type { DeviceInfo, SystemActions } from '../ports/system';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto|tel):/i;

export const deviceInfo: DeviceInfo = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getRegion: () => getCountry(),
};

export const systemActions: SystemActions = {
  copyText: text => Clipboard.setString(text),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async openUrl(url) {
    if (!ALLOWED_SCHEME_PATTERN.test(url)) {
      throw new Error('url must use the http, https, mailto or tel scheme');
    }
    // Android matches intent schemes case-sensitively, and keyboards capitalise "Https".
    await Linking.openURL(url.replace(ALLOWED_SCHEME_PATTERN, scheme => scheme.toLowerCase()));
  },

  // The `direction` style mirrors the screens immediately. These persisted flags make
  // I18nManager.isRTL, which libraries read, match it from the next launch.
  setInterfaceLocale(_locale, direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
