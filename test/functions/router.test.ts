import { DocumentReference } from 'firebase-admin/firestore';
import { operations } from '../../domain/operations';
import { handleApiRequest } from '../../functions/src/api/handleApiRequest';
import { createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function listOperationNames(...accessLevels) {
  return Object.keys(operations).filter(name => accessLevels.includes(operations[name].access));
}

function buildRequest(data, auth?) {
  return { data, auth, rawRequest: { get: () => undefined, ip: '127.0.0.1' } };
}

test.each(listOperationNames('authenticated', 'onboarding', 'member', 'moderator'))(
  '%s refuses a signed-out caller',
  async name => {
    await expect(server.call(null, name)).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

test.each(listOperationNames('onboarding', 'member', 'moderator'))(
  '%s refuses a suspended member',
  async name => {
    const { id } = await createMember(server, { status: 'suspended', role: 'moderator' });

    await expect(server.call(id, name)).rejects.toMatchObject({ code: 'suspended' });
  },
);

test.each(listOperationNames('moderator'))(
  '%s refuses a member who is not a moderator',
  async name => {
    await expect(server.call((await createMember(server)).id, name)).rejects.toMatchObject({
      code: 'forbidden',
    });
  },
);

test('a member operation refuses a user who has not completed onboarding', async () => {
  const { id } = await createMember(server, { onboarding_step: 'topics' });

  await expect(server.call(id, 'startSearch', { intent: 'company' })).rejects.toMatchObject({
    code: 'onboarding_incomplete',
  });
});

test('a refusal is returned only after the rate check has read its counter', async () => {
  const { id } = await createMember(server, { status: 'suspended' });
  const getDocument = jest.spyOn(DocumentReference.prototype, 'get');

  await expect(server.call(id, 'cancelSearch')).rejects.toMatchObject({ code: 'suspended' });

  expect(getDocument.mock.contexts.map(ref => ref.parent.id)).toEqual(['users', 'rate_limits']);
  getDocument.mockRestore();
});

test('an input with an unknown field is refused', async () => {
  const { id } = await createMember(server);

  await expect(
    server.call(id, 'savePublicDetails', { display_name: 'Some Name', bio: '', role: 'moderator' }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test.each(['password', 'anonymous'])(
  'a token from a %s sign-in carries no identity',
  async provider => {
    const { id } = await createMember(server);
    const request = buildRequest(
      { name: 'cancelSearch', input: {} },
      { uid: id, token: { firebase: { sign_in_provider: provider } } },
    );

    await expect(handleApiRequest(server, request)).rejects.toMatchObject({
      details: { code: 'unauthenticated' },
    });
  },
);

test.each([null, {}, { name: 'constructor', input: {} }])(
  'the request %j is refused as invalid',
  async data => {
    await expect(handleApiRequest(server, buildRequest(data))).rejects.toMatchObject({
      details: { code: 'invalid_input' },
    });
  },
);
