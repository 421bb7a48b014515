import { createI18n } from '../../../app/i18n/config';
import type { Locale } from '../../../domain/catalog';

/** Messages by dotted key, including the plural suffix: "time.days_one". */
export type Catalog = Record<string, string>;

interface MessageTree {
  [key: string]: string | MessageTree;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenMessages(tree: MessageTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns the messages that `createI18n` registers for `locale`, without the English fallback. */
export function loadCatalog(locale: Locale): Catalog {
  const tree = createI18n().getResourceBundle(locale, 'translation') as MessageTree;
  return Object.fromEntries(flattenMessages(tree));
}

function removePluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX, '');
}

/** Compares the keys of `translation` with those of `english` in the plural forms of `locale`. */
export function compareKeys(
  english: Catalog,
  translation: Catalog,
  locale: Locale,
): { missing: string[]; extra: string[] } {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const expectedKeys = new Set(
    Object.keys(english).flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category => `${removePluralSuffix(key)}_${category}`)
        : [key],
    ),
  );
  return {
    missing: [...expectedKeys].filter(key => !translation[key]?.trim()),
    extra: Object.keys(translation).filter(key => !expectedKeys.has(key)),
  };
}

function listPlaceholders(message: string): string[] {
  return [...new Set(message.match(/\{\{.*?\}\}/g))].sort();
}

/** Returns the keys of `translation` whose placeholders or formats differ from `english`. */
export function findPlaceholderMismatches(
  english: Catalog,
  translation: Catalog,
  locale: Locale,
): string[] {
  return Object.entries(translation)
    .filter(([key, message]) => {
      // Arabic expresses 0, 1 and 2 by the form of the noun, without a numeral.
      const isCountImplied = locale === 'ar' && /_(zero|one|two)$/.test(key);
      const actual = listPlaceholders(isCountImplied ? message + COUNT_PLACEHOLDER : message);
      const expected = listPlaceholders(english[key.replace(PLURAL_SUFFIX, '_other')] ?? '');
      return actual.join() !== expected.join();
    })
    .map(([key]) => key);
}

export function findUnusedKeys(catalog: Catalog, usedKeys: ReadonlySet<string>): string[] {
  return Object.keys(catalog).filter(key => !usedKeys.has(removePluralSuffix(key)));
}
