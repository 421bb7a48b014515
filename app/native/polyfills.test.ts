import { LOCALES } from '../../domain/catalog';

const COUNTS = [0, 1, 1.5, 2, 3, 11, 100, 1_000_000];
const BuiltInPluralRules = Intl.PluralRules;

// Hermes implements none of these.
for (const name of ['PluralRules', 'Locale', 'ListFormat', 'DisplayNames', 'supportedValuesOf']) {
  Reflect.deleteProperty(Intl, name);
}
require('./polyfills');

function selectCategories(rules: Intl.PluralRules) {
  return COUNTS.map(count => rules.select(count));
}

test.each(LOCALES)('the polyfill selects the same plural categories as Node for "%s"', locale => {
  expect(selectCategories(new Intl.PluralRules(locale))).toEqual(
    selectCategories(new BuiltInPluralRules(locale)),
  );
});
