import type { MatchedContact } from '../../../domain/operations/friends';
import { foldText } from '../../../domain/text';
import { extractDigits, type Person } from './buildPeople';
import { forEachInSlices, type TaskControls } from './forEachInSlices';

export interface ContactRow {
  person: Person;
  /** Null if the person is not a member whom the user can add. */
  match: MatchedContact | null;
}

/**
 * Gives each match to one row. A number that several people share goes to the one with the fewest
 * numbers, who is its likeliest owner. A person with two members' numbers gets a row for each.
 */
export async function buildContactRows(
  people: Person[],
  matches: MatchedContact[],
  controls: TaskControls,
): Promise<ContactRow[]> {
  const matchesByHash = new Map(matches.map(match => [match.phone_hash, match]));
  const ownersByHash = new Map<string, Person>();
  await forEachInSlices(people, controls, person => {
    for (const hash of person.phoneHashes.filter(candidate => matchesByHash.has(candidate))) {
      if (person.phoneHashes.length < (ownersByHash.get(hash)?.phoneHashes.length ?? Infinity)) {
        ownersByHash.set(hash, person);
      }
    }
  });

  const rows: ContactRow[] = [];
  await forEachInSlices(people, controls, person => {
    const ownedHashes = person.phoneHashes.filter(hash => ownersByHash.get(hash) === person);
    rows.push(...ownedHashes.map(hash => ({ person, match: matchesByHash.get(hash) ?? null })));
    if (ownedHashes.length === 0) {
      rows.push({ person, match: null });
    }
  });
  return rows;
}

/** Finds rows by the words of any of their names, in any order, or by the digits of a number. */
export function searchContactRows(rows: ContactRow[], searchText: string): ContactRow[] {
  const foldedText = foldText(searchText);
  if (foldedText === '') {
    return rows;
  }
  const words = foldedText.split(' ');
  const digits = /\p{L}/u.test(foldedText) ? '' : extractDigits(foldedText);
  const hasAllWords = (name: string): boolean => words.every(word => name.includes(word));
  return rows.filter(
    ({ person, match }) =>
      person.foldedNames.some(hasAllWords) ||
      (match !== null && hasAllWords(foldText(match.display_name))) ||
      (digits !== '' && person.searchDigits.some(number => number.includes(digits))),
  );
}
