import { randomUUID } from 'node:crypto';
import { LOCALES } from '../../domain/catalog';
import { VERIFICATION_CODE_TTL_MS } from '../../domain/limits';
import { createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function requestCode(email = `${randomUUID()}@example.com`, locale = 'en') {
  await server.call(null, 'sendSignInCode', { email, locale });
  const code = server.mailer.sent.at(-1).text.match(/\d{6}/)[0];
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function verifyCode(email, code) {
  const { custom_token } = await server.call(null, 'verifySignInCode', { email, code });
  return JSON.parse(Buffer.from(custom_token.split('.')[1], 'base64url').toString()).uid;
}

function listOutcomes(attempts) {
  return Promise.all(
    attempts.map(attempt =>
      attempt.then(
        () => 'accepted',
        error => error.code,
      ),
    ),
  );
}

test('case and spaces in the address and the code do not matter', async () => {
  const member = await createMember(server);
  const { code } = await requestCode(`  ${member.email.toUpperCase()} `);

  expect(await verifyCode(member.email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).toBe(member.id);
});

test('a code works once, also when its uses race', async () => {
  const { email, code } = await requestCode();

  const outcomes = await listOutcomes(Array.from({ length: 4 }, () => verifyCode(email, code)));

  expect(outcomes.sort()).toEqual(['accepted', 'code_expired', 'code_expired', 'code_expired']);
});

test('a code expires after 10 minutes', async () => {
  const { email, code } = await requestCode();

  await server.clock.advance(VERIFICATION_CODE_TTL_MS);

  await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('racing guesses get five answers and then invalidate the code', async () => {
  const { email, code, wrongCode } = await requestCode();

  const outcomes = await listOutcomes(
    Array.from({ length: 12 }, () => verifyCode(email, wrongCode)),
  );

  expect(outcomes.filter(outcome => outcome === 'code_incorrect')).toHaveLength(5);
  await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('only a hash of the code is stored', async () => {
  await requestCode();

  const { docs } = await server.db.collection('verification_codes').get();

  expect(docs[0].data()).toEqual({
    code_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
    attempt_count: expect.any(Number),
    expires_at: expect.anything(),
  });
});

test('sending is limited for each address, and the refusal says when to retry', async () => {
  const { email } = await requestCode();
  for (let sentCount = 1; sentCount < 5; sentCount += 1) {
    await requestCode(email);
  }

  const refusal = await requestCode(email).catch(error => error);
  await server.clock.advance(refusal.details.retryAfterMs);

  expect(refusal.code).toBe('rate_limited');
  await expect(requestCode(email)).resolves.toBeDefined();
});

test('sending is limited for each caller', async () => {
  const sendCode = () =>
    server.call(
      null,
      'sendSignInCode',
      { email: `${randomUUID()}@example.com`, locale: 'en' },
      { ipAddress: '127.0.0.9' },
    );
  await Promise.all(Array.from({ length: 60 }, sendCode));

  await expect(sendCode()).rejects.toMatchObject({ code: 'rate_limited' });
});

test('the response is the same whether or not the address has an account', async () => {
  const { email } = await createMember(server);

  expect(await server.call(null, 'sendSignInCode', { email, locale: 'en' })).toEqual(
    await server.call(null, 'sendSignInCode', { email: 'nobody@example.com', locale: 'en' }),
  );
});

test('an Auth user created with a password cannot claim an address', async () => {
  const { email, code } = await requestCode();
  const passwordUser = await server.auth.createUser({ email, password: 'a-test-password' });

  expect(await verifyCode(email, code)).not.toBe(passwordUser.uid);
});

test('a failure of the mail server is reported on the e-mail field', async () => {
  jest.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));

  await expect(requestCode()).rejects.toMatchObject({
    code: 'mail_failed',
    details: { field: 'email' },
  });
});

test('each locale has its own sign-in mail', async () => {
  for (const locale of LOCALES) {
    await requestCode(undefined, locale);
  }

  expect(new Set(server.mailer.sent.map(({ subject }) => subject.replace(/\d/g, ''))).size).toBe(
    LOCALES.length,
  );
});
