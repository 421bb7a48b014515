import { findUnusedKeys, loadCatalog } from '../../test/support/i18n/catalogs';
import {
  collectUsedKeys,
  createAppProgram,
  createSnippetProgram,
} from '../../test/support/i18n/usedKeys';

test('the app uses every English key', () => {
  const usedKeys = collectUsedKeys(createAppProgram());

  expect(findUnusedKeys(loadCatalog('en'), usedKeys)).toEqual([]);
});

describe('unused key detection', () => {
  const catalog = { 'themes.light': 'Light', 'themes.dark': 'Dark', 'themes.sepia': 'Sepia' };

  function collectSnippetKeys(sourceText: string) {
    return collectUsedKeys(createSnippetProgram(sourceText));
  }

  test.each([
    ['string literals', "t('themes.light'); i18n.t('themes.dark');"],
    ['a conditional', "declare const isDark: boolean; t(isDark ? 'themes.dark' : 'themes.light');"],
    ['a template literal', "declare const mode: 'light' | 'dark'; t(`themes.${mode}`);"],
    [
      'a narrowed union',
      "declare const mode: 'light' | 'dark' | 'sepia'; if (mode !== 'sepia') t(`themes.${mode}`);",
    ],
  ])('reports the key that is unreachable through %s', (_description, sourceText) => {
    expect(findUnusedKeys(catalog, collectSnippetKeys(sourceText))).toEqual(['themes.sepia']);
  });

  test('ignores a key in a comment or in a call of another function', () => {
    expect(collectSnippetKeys("log('themes.light'); // t('themes.dark')")).toEqual(new Set());
  });

  test('counts a key as a use of all its plural forms', () => {
    const pluralCatalog = { days_one: 'day', days_other: 'days' };

    expect(findUnusedKeys(pluralCatalog, collectSnippetKeys("t('days');"))).toEqual([]);
  });

  test('throws for a key whose values are unknown', () => {
    expect(() => collectSnippetKeys('declare const mode: string; t(`themes.${mode}`);')).toThrow(
      '"mode" is not a union of string literals',
    );
  });
});
