import { hashPhoneNumber } from '../../../domain/phone';
import { removeInvisibleCharacters } from '../../../domain/text';
import { systemClock } from '../../../domain/time';
import { buildPeople } from './buildPeople';
import { buildContactRows, searchContactRows, type ContactRow } from './contactRows';

type Entry = [name: string, ...phoneNumbers: string[]];

const MATCH = { phone_hash: hashPhoneNumber('+12025550101'), user_id: 'id', display_name: 'Owl' };

async function buildRows(entries: Entry[]) {
  const contacts = entries.map(([name, ...phoneNumbers], index) => ({
    id: String(index),
    name,
    phoneNumbers,
  }));
  const controls = { clock: systemClock, signal: new AbortController().signal };
  return buildContactRows(await buildPeople(contacts, 'US', controls), [MATCH], controls);
}

function getNames(rows: ContactRow[]) {
  return rows.map(row => removeInvisibleCharacters(row.person.name));
}

test.each<[string, Entry[]]>([
  ['several numbers', [['Rosa', '202 555 0101', '202 555 0102']]],
  ['two spellings of a number', [['Rosa', '(202) 555-0101', '+1 202 555 0101']]],
  [
    'two entries with one number',
    [
      ['Rosa', '202.555.0101'],
      ['Aunt Rosa', '1-202-555-0101'],
    ],
  ],
  [
    'two entries with overlapping numbers',
    [
      ['rosa', '2025550101'],
      ['Rósa', '2025550101', '2025550102'],
    ],
  ],
  [
    'a second entry without a name',
    [
      ['', '2025550101'],
      ['Rosa', '2025550101', '2025550102'],
    ],
  ],
  ['a second entry without a number', [['Rosa'], ['Rosa', '2025550101']]],
])('a person with %s gets one row', async (_description, entries) => {
  expect(await buildRows(entries)).toMatchObject([{ match: MATCH }]);
});

test.each<[string, Entry[]]>([
  [
    'a name',
    [
      ['Sam', '2025550111'],
      ['Sam', '2025550112'],
    ],
  ],
  [
    'a landline',
    [
      ['Mum', '2025550110', '2025550111'],
      ['Dad', '2025550110', '2025550112'],
    ],
  ],
])('two people who share only %s get a row each', async (_description, entries) => {
  expect(await buildRows(entries)).toHaveLength(2);
});

test('a shared number matches the person who has no other', async () => {
  const rows = await buildRows([
    ['Dad', '2025550112', '2025550101'],
    ['Mum', '2025550101'],
  ]);
  expect(getNames(rows.filter(row => row.match))).toEqual(['Mum']);
});

test('a named contact without a usable number can still be invited', async () => {
  expect(getNames(await buildRows([['Ben', '555-0142'], ['Cleo']]))).toEqual(['Ben', 'Cleo']);
});

test('service codes and empty entries get no row', async () => {
  expect(await buildRows([['Voicemail', '*86'], ['Emergency', '911'], ['']])).toEqual([]);
});

test('rows are sorted without regard to case or accents, with unnamed numbers last', async () => {
  const rows = await buildRows([['', '2025550145'], ['Zoe'], ['Émile'], ['ben']]);
  expect(getNames(rows)).toEqual(['ben', 'Émile', 'Zoe', '+1 202 555 0145']);
});

test.each([
  ['  EMILE ', ['Émile Zola']],
  ['zola em', ['Émile Zola']],
  ['ROSITA', ['Aunt Rosa']],
  ['owl', ['Aunt Rosa']],
  ['(202) 555-01', ['Aunt Rosa']],
  ['७९४६', ['Émile Zola']],
  ['room 202', []],
  ['.*', []],
])('a search for "%s" finds %j', async (searchText, expectedNames) => {
  const rows = await buildRows([
    ['Aunt Rosa', '2025550101'],
    ['Rosita', '2025550101'],
    ['Émile Zola', '+44 20 7946 0144'],
  ]);
  expect(getNames(searchContactRows(rows, searchText))).toEqual(expectedNames);
});
