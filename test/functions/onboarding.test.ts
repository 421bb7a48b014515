import { randomUUID } from 'node:crypto';
import { getBirthdayTime } from '../../domain/age';
import { getOrCreateUserId } from '../../functions/src/accounts/identities';
import { createConversation, createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const createApplicant = () => getOrCreateUserId(server, `${randomUUID()}@example.com`);
const saveBirthdate = (userId, birthdate) =>
  server.call(userId, 'savePrivateDetails', { real_name: 'A Name', birthdate });
const saveName = (userId, display_name) =>
  server.call(userId, 'savePublicDetails', { display_name, bio: '' });

describe('savePrivateDetails', () => {
  test('accepts an applicant from their 13th birthday in UTC-12, and no earlier', async () => {
    server.clock.resetTime(Date.parse('2027-06-10T11:59:59Z'));
    await expect(saveBirthdate(await createApplicant(), '2014-06-10')).rejects.toMatchObject({
      code: 'underage',
    });

    await server.clock.advance(1000);
    await expect(saveBirthdate(await createApplicant(), '2014-06-10')).resolves.toEqual({});
  });

  test('refuses a second attempt with the token of a refused applicant', async () => {
    server.clock.resetTime(Date.parse('2027-01-01'));
    const userId = await createApplicant();
    await expect(saveBirthdate(userId, '2020-01-01')).rejects.toMatchObject({ code: 'underage' });

    await expect(saveBirthdate(userId, '1990-01-01')).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('sets the birthdate once', async () => {
    const userId = await createApplicant();
    await saveBirthdate(userId, '1990-01-01');

    await expect(saveBirthdate(userId, '2011-01-01')).rejects.toMatchObject({
      code: 'birthdate_already_set',
    });
  });

  test.each(['2001-02-29', '2999-01-01', '1800-01-01', '01/02/2003'])(
    'refuses the birthdate %s without deleting the account',
    async birthdate => {
      const userId = await createApplicant();

      await expect(saveBirthdate(userId, birthdate)).rejects.toMatchObject({
        code: 'birthdate_invalid',
        details: { field: 'birthdate' },
      });
      await expect(saveBirthdate(userId, '1990-01-01')).resolves.toEqual({});
    },
  );
});

describe('savePublicDetails', () => {
  test('gives a name to exactly one of several members who race for its variants', async () => {
    const variants = ['José Luis', 'JOSE  LUIS', 'Ｊｏｓｅ Ｌｕｉｓ', 'Jo\u200bse Luis'];
    const members = await Promise.all(variants.map(() => createMember(server)));

    const results = await Promise.allSettled(
      members.map(({ id }, index) => saveName(id, variants[index])),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('releases the previous name', async () => {
    const [member, other] = await Promise.all([
      createMember(server, { display_name: 'First Name' }),
      createMember(server),
    ]);

    await saveName(member.id, 'Second Name');

    expect(await server.call(other.id, 'checkDisplayName', { display_name: 'First Name' })).toEqual(
      { available: true },
    );
  });

  test('keeps the reservation when only the case changes', async () => {
    const [member, other] = await Promise.all([
      createMember(server, { display_name: 'quiet fox' }),
      createMember(server),
    ]);

    await saveName(member.id, 'Quiet Fox');

    await expect(saveName(other.id, 'quiet fox')).rejects.toMatchObject({
      code: 'display_name_taken',
    });
  });
});

test('saveTopics cannot skip the display name step', async () => {
  const userId = await createApplicant();
  await saveBirthdate(userId, '1990-01-01');

  await expect(
    server.call(userId, 'saveTopics', {
      intents: ['company'],
      interests: ['art'],
      languages: null,
    }),
  ).rejects.toMatchObject({ code: 'onboarding_incomplete' });
});

describe('getProfile', () => {
  test('hides a member who shares no conversation with the caller', async () => {
    const [adult, teen] = await Promise.all([
      createMember(server),
      createMember(server, { age: 14 }),
    ]);

    await expect(server.call(adult.id, 'getProfile', { user_id: teen.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('derives the age group from the birthdate, not from the stored label', async () => {
    const [viewer, teen] = await Promise.all([
      createMember(server, { age: 17 }),
      createMember(server, { age: 17 }),
    ]);
    await createConversation(server, viewer, teen);

    server.clock.resetTime(getBirthdayTime(teen.birthdate, 18));

    expect(await server.call(viewer.id, 'getProfile', { user_id: teen.id })).toMatchObject({
      age_group: 'adult',
    });
  });
});

test('the daily sweep relabels only the teens who have turned 18', async () => {
  const [older, younger] = await Promise.all([
    createMember(server, { age: 17 }),
    createMember(server, { age: 15 }),
  ]);
  server.clock.resetTime(getBirthdayTime(older.birthdate, 18));

  await server.runSweep('refreshAgeGroups');

  const users = await server.db.getAll(
    server.db.doc(`users/${older.id}`),
    server.db.doc(`users/${younger.id}`),
  );
  expect(users.map(user => user.get('age_group'))).toEqual(['adult', 'teen']);
});
