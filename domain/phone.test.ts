import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { formatPhoneNumber, hashPhoneNumber, toE164 } from './phone';

const PROPERTY_OPTIONS = { seed: 164, numRuns: 300 };
// ASCII, Arabic-Indic, Persian, Devanagari, Bengali, Tamil, Thai, Myanmar and full-width.
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50, 0x1040, 0xff10];
const SPACES = [...'\t\u00a0\u2002\u2007\u2009\u200a\u202f\u3000'];
const INVISIBLE_CHARACTERS = [...'\u00ad\u061c\u200b\u200e\u200f\u202a\u202c\u2066\u2069\ufeff'];

const EXAMPLES = getCountries().flatMap(region => {
  const example = getExampleNumber(region, examples)!;
  return [example.formatNational(), example.formatInternational()].map(typed => ({
    typed,
    region,
    e164: example.number,
  }));
});
const exampleArbitrary = fc.constantFrom(...EXAMPLES);

describe('toE164', () => {
  test("reads the national and international spelling of every region's example", () => {
    expect(EXAMPLES.filter(({ typed, region, e164 }) => toE164(typed, region) !== e164)).toEqual(
      [],
    );
  });

  test('reads the digits of any script', () => {
    fc.assert(
      fc.property(exampleArbitrary, fc.constantFrom(...ZERO_CODE_POINTS), (example, zero) => {
        const typed = example.typed.replace(/\d/g, digit =>
          String.fromCodePoint(zero + Number(digit)),
        );
        expect(toE164(typed, example.region)).toBe(example.e164);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('accepts any kind of space', () => {
    fc.assert(
      fc.property(exampleArbitrary, fc.constantFrom(...SPACES), (example, space) => {
        expect(toE164(example.typed.replaceAll(' ', space), example.region)).toBe(example.e164);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ignores an invisible character at any index', () => {
    const markArbitrary = fc.constantFrom(...INVISIBLE_CHARACTERS);
    fc.assert(
      fc.property(exampleArbitrary, markArbitrary, fc.nat(16), (example, mark, index) => {
        const typed = example.typed.slice(0, index) + mark + example.typed.slice(index);
        expect(toE164(typed, example.region)).toBe(example.e164);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['+52 1 55 5555 0142', 'US'],
    ['011 52 1 55 5555 0142', 'US'],
    ['521 55 5555 0142', 'MX'],
    ['044 55 5555 0142', 'MX'],
    ['045 55 5555 0142', 'MX'],
    ['01 55 5555 0142', 'MX'],
  ])('drops the retired Mexican prefix of %s', (typed, region) => {
    expect(toE164(typed, region)).toBe('+525555550142');
  });

  test.each([
    '202-555-0142 ext. 9',
    '202-555-0142,,77#',
    '202-555-0142,1,2,3',
    '202-555-0142;*9',
    'Work: 202 555 0142',
  ])('drops the text and dialling suffix of %s', typed => {
    expect(toE164(typed, 'US')).toBe('+12025550142');
  });

  test('accepts a region in lower case', () => {
    expect(toE164('202 555 0142', 'us')).toBe('+12025550142');
  });

  test.each([
    ['+1 202 555 0142', '+12025550142'],
    ['202 555 0142', null],
  ])('in an unknown region, reads %s as %s', (typed, expected) => {
    expect(toE164(typed, '419')).toBe(expected);
  });

  test.each(['', 'Mum', '*86', '999', '555-0142', '+1 202 555 01420'])('refuses "%s"', typed => {
    expect(toE164(typed, 'US')).toBeNull();
  });

  test('refuses oversized input', () => {
    expect(toE164('202 555 0142'.padEnd(1_000_000), 'US')).toBeNull();
  });

  test('reads the output of formatPhoneNumber', () => {
    expect(toE164(formatPhoneNumber('+442079460142'), 'US')).toBe('+442079460142');
  });
});

test('hashPhoneNumber is the SHA-256 of the E.164 text', () => {
  const expected = createHash('sha256').update('+12025550142').digest('hex');
  expect(hashPhoneNumber('+12025550142')).toBe(expected);
});
