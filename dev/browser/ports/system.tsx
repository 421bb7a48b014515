import type { DeviceInfo, SystemActions } from '../../../app/ports/system';
import type { SystemUi } from '../system/PhoneShell';

export const deviceInfo: DeviceInfo = {
  platform: 'android',
  getLanguageTags: () => [...navigator.languages],
  getRegion: () =>
    new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale).maximize().region ?? 'US',
};

export function createSystemActions({ dialogs, interfaceLocale }: SystemUi): SystemActions {
  return {
    copyText(text) {
      void navigator.clipboard.writeText(text);
    },
    async shareText(text) {
      const action = await dialogs.showDialog({
        title: 'Share',
        content: <p>{text}</p>,
        actions: ['Close', 'Copy'],
      });
      if (action === 'Copy') {
        await navigator.clipboard.writeText(text);
      }
    },
    async openUrl(url) {
      const link = (
        <a href={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      );
      void dialogs.showDialog({ title: 'Open in another app', content: link, actions: ['Close'] });
    },
    setInterfaceLocale(locale, direction) {
      document.documentElement.lang = locale;
      document.documentElement.dir = direction;
      interfaceLocale.updateState({ lang: locale, dir: direction });
    },
  };
}
