import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { hashPhoneNumber } from '../../../domain/phone';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { computeKeyedHash } from '../../../functions/src/core/keyedHash';
import { createMember, type TestMember } from '../../support/factories';
import { deleteAndPurge } from '../../support/safety';
import { setUpTestServer } from '../../support/testServer';
import { exerciseEveryFeature, MEMBER_PHONE_NUMBER } from './exerciseEveryFeature';

const AUDIT_TIMEOUT_MS = 3 * MINUTE_MS;

const server = setUpTestServer();

interface StoredRecord {
  /** A collection id, "auth", or "media:" and the first segment of the key. */
  location: string;
  content: string;
}

/** listDocuments also returns deleted documents that still have subcollections. */
async function listFirestoreRecords(
  parent: Firestore | DocumentReference,
): Promise<StoredRecord[]> {
  const collections = await parent.listCollections();
  const refs = (await Promise.all(collections.map(item => item.listDocuments()))).flat();
  const records = await Promise.all(
    refs.map(async ref => [
      { location: ref.parent.id, content: JSON.stringify([ref.path, (await ref.get()).data()]) },
      ...(await listFirestoreRecords(ref)),
    ]),
  );
  return records.flat();
}

async function listAllRecords(): Promise<StoredRecord[]> {
  const { users } = await server.auth.listUsers();
  const mediaKeys = await server.mediaStorage.listKeys('');
  return [
    ...(await listFirestoreRecords(server.db)),
    ...users.map(user => ({ location: 'auth', content: JSON.stringify(user) })),
    ...mediaKeys.map(key => ({ location: `media:${key.split('/')[0]}`, content: key })),
  ];
}

/** Returns the sorted locations of each of the member's identifiers that is stored anywhere. */
async function locateIdentifiers(member: TestMember) {
  const identifiers = {
    id: member.id,
    realName: member.real_name,
    birthdate: member.birthdate,
    displayName: member.display_name,
    bio: member.bio,
    email: member.email,
    emailHash: computeKeyedHash(server, 'email', member.email),
    phoneNumber: MEMBER_PHONE_NUMBER,
    phoneHash: hashPhoneNumber(MEMBER_PHONE_NUMBER),
  };
  const records = await listAllRecords();
  const locationsByName: Record<string, string[]> = {};
  for (const [name, value] of Object.entries(identifiers)) {
    const matches = records.filter(record => record.content.includes(value));
    if (matches.length > 0) {
      locationsByName[name] = [...new Set(matches.map(record => record.location))].sort();
    }
  }
  return locationsByName;
}

test(
  'a deletion leaves only what the Privacy page lists, for as long as it says',
  async () => {
    const member = await createMember(server, {
      real_name: 'Audited Realname',
      birthdate: '1984-03-17',
      bio: 'Audited bio',
    });
    await exerciseEveryFeature(server, member);
    expect(await locateIdentifiers(member)).toEqual({
      id: expect.arrayContaining([
        'activity',
        'auth',
        'blocks',
        'calls',
        'contact_matches',
        'conversations',
        'devices',
        'display_names',
        'friendships',
        'guide_usage',
        'identities',
        'match_requests',
        'media:members',
        'messages',
        'read_positions',
        'reports',
        'signals',
        'users',
      ]),
      realName: expect.arrayContaining(['messages', 'users']),
      birthdate: ['users'],
      displayName: expect.arrayContaining(['blocks', 'conversations', 'friendships', 'users']),
      bio: ['reports', 'users'],
      emailHash: ['identities', 'moderation_cases'],
      phoneHash: ['contact_matches'],
    });

    await deleteAndPurge(server, member.id);
    expect(await locateIdentifiers(member)).toEqual({
      id: ['deleted_accounts', 'former_members', 'media:members', 'reports'],
      displayName: ['reports'],
      bio: ['reports'],
      emailHash: ['deleted_accounts', 'moderation_cases'],
    });

    await server.clock.advance(14 * DAY_MS);
    await server.runSweep('purgeDeletedAccounts');
    expect(await locateIdentifiers(member)).toEqual({
      id: ['reports'],
      displayName: ['reports'],
      bio: ['reports'],
      emailHash: ['moderation_cases'],
    });

    await server.clock.advance((90 - 14) * DAY_MS);
    await server.runSweep('expireReports');
    expect(await locateIdentifiers(member)).toEqual({});
    expect(await server.mediaStorage.listKeys('')).toEqual([]);
  },
  AUDIT_TIMEOUT_MS,
);
