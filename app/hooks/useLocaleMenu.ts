import { useTranslation } from 'react-i18next';
import { LOCALES, type Locale } from '../../domain/catalog';
import { useDialogs } from '../context/DialogContext';
import { useStoreDispatch, useStoreSelector } from '../redux/hooks';
import { updateDevice } from '../redux/slices/deviceSlice';

// Never translated, so that a member can find their language from any other.
const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  hi: 'हिन्दी',
  es: 'Español',
  fr: 'Français',
  ar: 'العربية',
  bn: 'বাংলা',
};

export function useLocaleMenu(): { selectedName: string; showLocaleMenu(): void } {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showMenu } = useDialogs();
  const selectedLocale = useStoreSelector(state => state.device.locale);
  const getName = (locale: Locale | null): string =>
    locale ? LOCALE_NAMES[locale] : t('settings.systemLanguage');
  return {
    selectedName: getName(selectedLocale),
    showLocaleMenu: () =>
      showMenu({
        title: t('settings.language'),
        actions: [null, ...LOCALES].map(locale => ({
          label: getName(locale),
          isSelected: locale === selectedLocale,
          onPress: () => dispatch(updateDevice({ locale })),
        })),
      }),
  };
}
