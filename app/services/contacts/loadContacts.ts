import type { SessionContext } from '../serviceContext';
import { buildPeople } from './buildPeople';
import { buildContactRows, type ContactRow } from './contactRows';
import type { TaskControls } from './forEachInSlices';
import { syncMatches, type MatchScope, type SyncResult } from './syncMatches';

export interface ContactsProgress {
  stage: 'reading' | 'matching';
  /** The completed part of the whole load, from 0 to 1. */
  fraction: number;
}

export interface ContactList extends Pick<SyncResult, 'matchError'> {
  rows: ContactRow[];
}

interface LoadOptions {
  /** The ISO 3166-1 region of numbers that have no country code. */
  region: string;
  scope: MatchScope;
  isManualRefresh: boolean;
  signal: AbortSignal;
  onProgress(progress: ContactsProgress): void;
}

/** Reads the address book and finds the members in it. Only hashes of numbers leave the device. */
export async function loadContacts(
  session: SessionContext,
  options: LoadOptions,
): Promise<ContactList> {
  const { addressBook, clock } = session.ports;
  const createControls = (stage: ContactsProgress['stage'], offset: number): TaskControls => ({
    clock,
    signal: options.signal,
    onProgress: fraction => options.onProgress({ stage, fraction: offset + fraction / 2 }),
  });

  const contacts = await addressBook.readContacts();
  const people = await buildPeople(contacts, options.region, createControls('reading', 0));
  const phoneHashes = new Set(people.flatMap(person => person.phoneHashes));
  const { matches, matchError } = await syncMatches(
    session,
    phoneHashes,
    options,
    createControls('matching', 0.5),
  );
  return { rows: buildContactRows(people, matches), matchError };
}
