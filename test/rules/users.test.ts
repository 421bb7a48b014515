import { randomUUID } from 'node:crypto';
import { deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';
import { DEFAULT_PREFERENCES } from '../../domain/documents/user';
import { createMember, type MemberOverrides } from '../support/factories';
import { setUpTestServer } from '../support/testServer';
import { getOutcome } from './support';

const server = setUpTestServer();

async function updateOwnUser(changes: Record<string, unknown>, overrides?: MemberOverrides) {
  const { id } = await createMember(server, overrides);
  return getOutcome(updateDoc(doc(server.connectClient(id), 'users', id), changes));
}

test.each(Object.keys(DEFAULT_PREFERENCES))('a member can turn off %s', async preference => {
  expect(await updateOwnUser({ [`preferences.${preference}`]: false })).toBe('allowed');
});

test.each([
  ['become a moderator', { role: 'moderator' }],
  [
    'become a moderator along with a valid change',
    { role: 'moderator', 'preferences.notify_messages': false },
  ],
  ['change their birthdate', { birthdate: '2012-01-01' }],
  ['change their age group', { age_group: 'teen' }],
  ['bypass the display name checks', { display_name: 'Moderator' }],
  ['add an unknown field', { is_premium: true }],
  ['add an unknown preference', { 'preferences.is_premium': true }],
  ['store a preference that is not a boolean', { 'preferences.notify_messages': 'no' }],
  ['remove a preference', { 'preferences.notify_messages': deleteField() }],
  ['remove a server-written field', { warning: deleteField() }],
])('a member cannot %s', async (_description, changes) => {
  expect(await updateOwnUser(changes)).toBe('denied');
});

test('a suspended member cannot lift the suspension', async () => {
  expect(await updateOwnUser({ status: 'active' }, { status: 'suspended' })).toBe('denied');
});

test('a new account cannot create its own user document', async () => {
  const userId = randomUUID();
  const user = { role: 'moderator', status: 'active', preferences: DEFAULT_PREFERENCES };

  expect(await getOutcome(setDoc(doc(server.connectClient(userId), 'users', userId), user))).toBe(
    'denied',
  );
});
