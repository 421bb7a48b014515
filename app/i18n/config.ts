import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';
import { LOCALES, type Locale } from '../../domain/catalog';
import ar from './locales/ar.json';
import bn from './locales/bn.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const DEFAULT_LOCALE: Locale = 'en';

const RESOURCES: Record<Locale, ResourceLanguage> = {
  en: { translation: en },
  hi: { translation: hi },
  es: { translation: es },
  fr: { translation: fr },
  ar: { translation: ar },
  bn: { translation: bn },
};

/**
 * The default digits of Arabic vary by region and OS version. ar.json is written with 0-9, so
 * formatted numbers use them too, and no sentence mixes two numbering systems.
 */
function applyNumberingSystem(languageTag: string): string {
  const isArabic = resolveLocale([languageTag]) === 'ar';
  return isArabic ? `${languageTag.replace(/-u-.*/, '')}-u-nu-latn` : languageTag;
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    resources: RESOURCES,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.addCached('number', language => {
    const numberFormat = new Intl.NumberFormat(applyNumberingSystem(language ?? DEFAULT_LOCALE));
    return (value: number) => numberFormat.format(value);
  });
  return i18n;
}

/** Returns the first supported locale among BCP 47 `languageTags`. */
export function resolveLocale(languageTags: string[]): Locale {
  const supportedLocales = languageTags.flatMap(tag =>
    LOCALES.filter(locale => locale === tag.toLowerCase().split(/[-_]/)[0]),
  );
  return supportedLocales[0] ?? DEFAULT_LOCALE;
}

/** Returns the tag for dates and numbers in `locale`, with the region from `languageTags`. */
export function resolveFormatTag(locale: Locale, languageTags: string[]): string {
  return applyNumberingSystem(languageTags.find(tag => tag.startsWith(`${locale}-`)) ?? locale);
}

export function getLayoutDirection(locale: Locale): 'ltr' | 'rtl' {
  return locale === 'ar' ? 'rtl' : 'ltr';
}
