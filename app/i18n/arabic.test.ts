import { loadCatalog } from '../../test/support/i18n/catalogs';
import { POLICY_VALUES } from './policyValues';

const arabicMessages = Object.entries(loadCatalog('ar')).filter(([, message]) =>
  /\p{Script=Arabic}/u.test(message),
);

function findKeysMatching(pattern: RegExp) {
  return arabicMessages.filter(([, message]) => pattern.test(message)).map(([key]) => key);
}

// The first strong character sets a paragraph's direction, so such messages begin with U+200F.
test('no message starts with a Latin letter or a text placeholder', () => {
  expect(findKeysMatching(/^[\u2066\u2068]?([A-Za-z]|\{\{\w+\}\})/)).toEqual([]);
});

test.each(['name', 'text', 'operator'])('{{%s}} is inside a first-strong isolate', name => {
  const placeholder = `\\{\\{${name}\\}\\}`;
  const unisolated = new RegExp(`(?<!\u2068)${placeholder}|${placeholder}(?!\u2069)`);

  expect(findKeysMatching(unisolated)).toEqual([]);
});

test.each(['email', 'number', 'phoneNumber', 'version'])(
  '{{%s}} is inside a left-to-right isolate',
  name => {
    const placeholder = `\\{\\{${name}\\}\\}`;
    const unisolated = new RegExp(`(?<!\u2066)${placeholder}|${placeholder}(?!\u2069)`);

    expect(findKeysMatching(unisolated)).toEqual([]);
  },
);

// The app that receives an invite could treat an adjacent control character as part of the link.
test('{{url}} is alone on the last line', () => {
  expect(findKeysMatching(/(?<!\n)\{\{url\}\}|\{\{url\}\}(?!$)/)).toEqual([]);
});

// These values do not select a plural form. If one changes category, change its noun in ar.json.
test.each([
  ['accountDays', 'many'],
  ['reportDays', 'many'],
  ['logDays', 'many'],
  ['reporterCount', 'few'],
] as const)('%s is in the plural category "%s" that the policy texts assume', (name, category) => {
  expect(new Intl.PluralRules('ar').select(POLICY_VALUES[name])).toBe(category);
});
