import { LOCALES } from '../../domain/catalog';
import { createI18n, getLayoutDirection, resolveFormatTag, resolveLocale } from './config';

describe('resolveLocale', () => {
  test.each([
    ['hi', 'hi'],
    ['es-419', 'es'],
    ['fr_CA', 'fr'],
    ['BN-bd', 'bn'],
    ['ar-EG-u-nu-arab', 'ar'],
  ])('resolves %s to %s', (languageTag, expected) => {
    expect(resolveLocale([languageTag])).toBe(expected);
  });

  test('returns the first supported language in order of preference', () => {
    expect(resolveLocale(['de-DE', 'fr-FR', 'en-US'])).toBe('fr');
  });

  test('does not match a language code by its prefix', () => {
    expect(resolveLocale(['arn-CL', 'es-CL'])).toBe('es');
  });

  test.each([[[]], [['']], [['de-DE', 'ja']]])('falls back to English for %j', languageTags => {
    expect(resolveLocale(languageTags)).toBe('en');
  });
});

describe('resolveFormatTag', () => {
  test("uses the region of the device's tag for the locale", () => {
    expect(resolveFormatTag('es', ['en-US', 'es-MX'])).toBe('es-MX');
  });

  test('uses the locale when the device has no tag for it', () => {
    expect(resolveFormatTag('fr', ['en-US'])).toBe('fr');
  });

  test.each(['en-US', 'ar-EG', 'ar-SA-u-nu-arab'])(
    'selects the digits of the Arabic messages on a device set to %s',
    languageTag => {
      const formattedCount = (15).toLocaleString(resolveFormatTag('ar', [languageTag]));

      expect(createI18n().t('time.days', { lng: 'ar', count: 15 })).toBe(`${formattedCount} يومًا`);
    },
  );
});

test('only Arabic is laid out right to left', () => {
  expect(LOCALES.filter(locale => getLayoutDirection(locale) === 'rtl')).toEqual(['ar']);
});

describe('createI18n', () => {
  test('translates into the language that is selected', async () => {
    const i18n = createI18n();

    await i18n.changeLanguage('es');

    expect(i18n.t('common.save')).toBe('Guardar');
  });

  test.each(["O'Neil & <Co>", '$t(common.save)', '{{name}}'])('interpolates %s verbatim', name => {
    expect(createI18n().t('call.start', { name })).toBe(`Call ${name}`);
  });
});
