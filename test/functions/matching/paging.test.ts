import type { Intent, LanguagePair } from '../../../domain/catalog';
import { SEARCH_TTL_MS } from '../../../domain/limits';
import { getQueuedRequests } from '../../../functions/src/matching/requestStore';
import { PAGE_SIZE } from '../../../functions/src/matching/scanPool';
import { countDocuments } from '../../bench/support/countDocuments';
import { createMember, type TestMember } from '../../support/factories';
import {
  createBlock,
  createMembers,
  readPartnerId,
  readRequest,
  resumeSearch,
  setUpMatchingServer,
  startSearches,
} from './matchingFixture';

const MAJORITY_LANGUAGES: LanguagePair = { native: 'hi', learning: 'en' };
const MINORITY_LANGUAGES: LanguagePair = { native: 'en', learning: 'hi' };

const server = setUpMatchingServer();

/** Starts the member's search and adds PAGE_SIZE copies of the request under other user ids. */
async function fillFirstPage(member: TestMember, intent: Intent) {
  await startSearches(server, [member], intent);
  const request = await readRequest(server, member);
  const batch = server.db.batch();
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    const copyRef = getQueuedRequests(server).doc();
    batch.create(copyRef, { ...request, user_id: copyRef.id });
  }
  await batch.commit();
}

test('a pair behind a full page of expired requests is matched', async () => {
  const [overdue, first, second] = await createMembers(server, 3);
  await fillFirstPage(overdue, 'company');
  await server.clock.advance(SEARCH_TTL_MS);

  await startSearches(server, [first, second]);

  expect(await readPartnerId(server, first)).toBe(second.id);
});

test('a searcher whom the whole first page excludes is matched from the second page', async () => {
  const [blocker, partner] = await createMembers(server, 2, { languages: MAJORITY_LANGUAGES });
  const searcher = await createMember(server, { languages: MINORITY_LANGUAGES });
  await createBlock(server, blocker, searcher);
  await fillFirstPage(blocker, 'language_practice');

  await startSearches(server, [partner, searcher], 'language_practice');

  expect(await readPartnerId(server, searcher)).toBe(partner.id);
});

test('resumeSearch does not page through a language queue whose opposite queue is empty', async () => {
  const member = await createMember(server, { languages: MAJORITY_LANGUAGES });
  await fillFirstPage(member, 'language_practice');

  const { readCount } = await countDocuments(server.db, () => resumeSearch(server, member));

  // The user, the rate limit, the request, two requests of its queue and one empty query.
  expect(readCount).toBe(6);
});
