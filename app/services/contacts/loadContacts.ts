import type { SessionContext } from '../serviceContext';
import { buildPeople } from './buildPeople';
import { buildContactRows, type ContactRow } from './contactRows';
import { forEachInSlices } from './forEachInSlices';
import { syncMatches, type SyncOptions, type SyncResult } from './syncMatches';

/** The progress at which reading the address book ends and asking the server begins. */
export const MATCHING_START_PERCENT = 50;

export interface ContactList extends Pick<SyncResult, 'matchError'> {
  rows: ContactRow[];
}

interface LoadOptions extends SyncOptions {
  /** The ISO 3166-1 region of numbers that have no country code. */
  region: string;
  signal: AbortSignal;
  /** `percent` is an integer. */
  onProgress?(percent: number): void;
}

/** Reads the address book and finds the members in it. Only hashes of numbers leave the device. */
export async function loadContacts(
  session: SessionContext,
  { region, signal, onProgress, ...syncOptions }: LoadOptions,
): Promise<ContactList> {
  const { addressBook, clock } = session.ports;
  const controls = { clock, signal };
  const reportBetween = (startPercent: number, endPercent: number) => (fraction: number) =>
    onProgress?.(Math.round(startPercent + fraction * (endPercent - startPercent)));

  const contacts = await addressBook.readContacts();
  const people = await buildPeople(
    contacts,
    region,
    controls,
    reportBetween(0, MATCHING_START_PERCENT),
  );
  const phoneHashes = new Set<string>();
  await forEachInSlices(people, controls, person =>
    person.phoneHashes.forEach(hash => phoneHashes.add(hash)),
  );
  const { matches, matchError } = await syncMatches(
    session,
    phoneHashes,
    syncOptions,
    controls,
    reportBetween(MATCHING_START_PERCENT, 100),
  );
  return { rows: await buildContactRows(people, matches, controls), matchError };
}
