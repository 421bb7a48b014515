import {
  formatPhoneNumber,
  hashPhoneNumber,
  isolatePhoneNumber,
  toE164,
} from '../../../domain/phone';
import { collapseWhitespace, foldText, toAsciiDigits } from '../../../domain/text';
import type { DeviceContact } from '../../ports/addressBook';
import { forEachInSlices, type ProgressListener, type TaskControls } from './forEachInSlices';

// Voicemail, emergency and SMS short codes have at most this many digits.
const SHORT_CODE_MAX_LENGTH = 6;

/** One person of the address book, however many entries, numbers or spellings they have. */
export interface Person {
  id: string;
  name: string;
  /** The first number as it was saved. Empty if there is none, or if `name` already shows it. */
  displayNumber: string;
  phoneHashes: string[];
  /** The folded name of each merged entry. It is empty for an entry without a name. */
  foldedNames: [string, ...string[]];
  /** The digits of every number, as saved and in E.164 form. */
  searchDigits: string[];
}

export function extractDigits(text: string): string {
  return toAsciiDigits(text).replace(/\D/g, '');
}

/** Returns null for an entry that is nobody to invite, such as a voicemail code. */
function parseContact(contact: DeviceContact, region: string): Person | null {
  const [savedNumber] = contact.phoneNumbers;
  const savedDigits = contact.phoneNumbers.map(extractDigits).filter(digits => digits !== '');
  const numbers = [...new Set(contact.phoneNumbers.flatMap(typed => toE164(typed, region) ?? []))];
  const foldedName = foldText(contact.name);
  const hasName = foldedName !== '';
  const hasOnlyShortCodes =
    savedDigits.length > 0 && savedDigits.every(digits => digits.length <= SHORT_CODE_MAX_LENGTH);
  if (numbers.length === 0 && (!hasName || hasOnlyShortCodes)) {
    return null;
  }
  return {
    id: contact.id,
    name: hasName ? collapseWhitespace(contact.name) : formatPhoneNumber(numbers[0] ?? ''),
    displayNumber: hasName && savedNumber ? isolatePhoneNumber(savedNumber) : '',
    phoneHashes: numbers.map(hashPhoneNumber),
    foldedNames: [foldedName],
    searchDigits: [...savedDigits, ...numbers],
  };
}

/** Two people can share a landline, so one common number is not enough under different names. */
function isSamePerson(person: Person, entry: Person): boolean {
  const [entryName] = entry.foldedNames;
  const hasSameName = entryName === '' || person.foldedNames.includes(entryName);
  const hasSameNumbers =
    person.phoneHashes.length === entry.phoneHashes.length &&
    entry.phoneHashes.every(hash => person.phoneHashes.includes(hash));
  return hasSameName || hasSameNumbers;
}

/** Named entries come first, in alphabetical order. Of one name, the most complete comes first. */
function compareEntries(first: Person, second: Person): number {
  const firstName = first.foldedNames[0];
  const secondName = second.foldedNames[0];
  if (firstName === secondName) {
    return second.phoneHashes.length - first.phoneHashes.length;
  }
  if (firstName === '' || secondName === '') {
    return firstName === '' ? 1 : -1;
  }
  // On Hermes, Intl.Collator makes a native call for each comparison.
  return firstName < secondName ? -1 : 1;
}

/** Normalises, hashes, sorts and merges the address book without blocking the JavaScript thread. */
export async function buildPeople(
  contacts: DeviceContact[],
  region: string,
  controls: TaskControls,
  onProgress?: ProgressListener,
): Promise<Person[]> {
  const entries: Person[] = [];
  await forEachInSlices(
    contacts,
    controls,
    contact => {
      const entry = parseContact(contact, region);
      if (entry) {
        entries.push(entry);
      }
    },
    onProgress,
  );

  const people: Person[] = [];
  const peopleByHash = new Map<string, Set<Person>>();

  function findSamePerson(entry: Person): Person | undefined {
    if (entry.phoneHashes.length === 0) {
      const previous = people.at(-1);
      return previous?.foldedNames[0] === entry.foldedNames[0] ? previous : undefined;
    }
    return entry.phoneHashes
      .flatMap(hash => [...(peopleByHash.get(hash) ?? [])])
      .find(person => isSamePerson(person, entry));
  }

  await forEachInSlices(entries.sort(compareEntries), controls, entry => {
    const person = findSamePerson(entry);
    if (person) {
      person.phoneHashes = [...new Set([...person.phoneHashes, ...entry.phoneHashes])];
      person.foldedNames.push(...entry.foldedNames);
      person.searchDigits.push(...entry.searchDigits);
    } else {
      people.push(entry);
    }
    for (const hash of entry.phoneHashes) {
      peopleByHash.set(hash, (peopleByHash.get(hash) ?? new Set<Person>()).add(person ?? entry));
    }
  });
  return people;
}
