import { LOCALES } from '../../domain/catalog';
import { ERROR_CODES } from '../../domain/errors';
import { isReservedName } from '../../domain/reservedNames';
import {
  compareKeys,
  findPlaceholderMismatches,
  loadCatalog,
} from '../../test/support/i18n/catalogs';

const english = loadCatalog('en');

describe.each(LOCALES)('locale %s', locale => {
  const catalog = loadCatalog(locale);

  test('has exactly the English keys, in each of its plural forms', () => {
    expect(compareKeys(english, catalog, locale)).toEqual({ missing: [], extra: [] });
  });

  test('has the English placeholders and formats', () => {
    expect(findPlaceholderMismatches(english, catalog, locale)).toEqual([]);
  });

  test('has a message for every ErrorCode', () => {
    expect([...ERROR_CODES].filter(code => !catalog[`errors.${code}`])).toEqual([]);
  });

  test.each(['Porchlight', 'DELETE'])('keeps "%s" in Latin letters', term => {
    const keysWithoutTerm = Object.keys(catalog).filter(
      key => english[key]?.includes(term) && !catalog[key]?.includes(term),
    );

    expect(keysWithoutTerm).toEqual([]);
  });

  test.each(['guide.name', 'common.deletedUser', 'common.appName'])(
    'reserves the text of %s as a display name',
    key => {
      expect(isReservedName(catalog[key] ?? '')).toBe(true);
    },
  );
});

describe('compareKeys', () => {
  const plurals = { days_one: 'day', days_other: 'days' };

  test('reports a missing key', () => {
    expect(compareKeys({ save: 'Save' }, {}, 'es').missing).toEqual(['save']);
  });

  test('reports a blank message as missing', () => {
    expect(compareKeys({ save: 'Save' }, { save: ' ' }, 'es').missing).toEqual(['save']);
  });

  test('reports an extra key', () => {
    expect(compareKeys({}, { save: 'Guardar' }, 'es').extra).toEqual(['save']);
  });

  test('reports a missing plural form that English does not have', () => {
    expect(compareKeys(plurals, plurals, 'fr').missing).toEqual(['days_many']);
  });

  test('reports a plural form that the locale does not have', () => {
    expect(compareKeys(plurals, { ...plurals, days_few: 'दिन' }, 'hi').extra).toEqual(['days_few']);
  });
});

describe('findPlaceholderMismatches', () => {
  const plurals = { days_one: '{{count, number}} day', days_other: '{{count, number}} days' };

  test.each([
    ['a missing placeholder', 'un jour'],
    ['a renamed placeholder', '{{nombre, number}} jour'],
    ['a missing format', '{{count}} jour'],
    ['an extra placeholder', '{{count, number}} jour {{name}}'],
  ])('reports %s', (_description, message) => {
    expect(findPlaceholderMismatches(plurals, { days_one: message }, 'fr')).toEqual(['days_one']);
  });

  test('lets Arabic omit the count only where the plural form implies it', () => {
    const arabic = { days_two: 'يومين', days_few: 'أيام' };

    expect(findPlaceholderMismatches(plurals, arabic, 'ar')).toEqual(['days_few']);
  });
});
