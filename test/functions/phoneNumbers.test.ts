import { LOCALES } from '../../domain/catalog';
import { VERIFICATION_CODE_TTL_MS } from '../../domain/limits';
import { hashPhoneNumber } from '../../domain/phone';
import { getUsers } from '../../functions/src/core/collections';
import { getContactMatches } from '../../functions/src/friends/contactMatchStore';
import { SMS_PER_MEMBER_LIMIT, SMS_PER_NUMBER_LIMITS } from '../../functions/src/friends/limits';
import { createMemberWithPhone, generatePhoneNumber, serializeDatabase } from '../fixtures/friends';
import { createMember, type TestMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();

/** Returns the code in the SMS. */
async function sendCode(member: TestMember, phoneNumber: string, locale = 'en') {
  await server.call(member.id, 'sendPhoneCode', { phone_number: phoneNumber, locale });
  return server.smsSender.sent.at(-1)!.text.match(/\d{6}/)![0];
}

function verifyCode(member: TestMember, phoneNumber: string, code: string) {
  return server.call(member.id, 'verifyPhoneCode', { phone_number: phoneNumber, code });
}

async function proveNumber(member: TestMember, phoneNumber: string) {
  await verifyCode(member, phoneNumber, await sendCode(member, phoneNumber));
}

async function readRegistration(member: TestMember) {
  const { docs } = await getContactMatches(server).where('user_id', '==', member.id).get();
  const user = await getUsers(server).doc(member.id).get();
  return { region: user.get('phone_region'), hashes: docs.map(match => match.get('phone_hash')) };
}

const NO_REGISTRATION = { region: null, hashes: [] };

test('a number does not count before its code is entered', async () => {
  const member = await createMember(server);
  await sendCode(member, generatePhoneNumber());
  expect(await readRegistration(member)).toEqual(NO_REGISTRATION);
});

test('a proved number sets the hash and the region', async () => {
  const member = await createMember(server);

  await proveNumber(member, '+1 (416) 555-0142');

  expect(await readRegistration(member)).toEqual({
    region: 'CA',
    hashes: [hashPhoneNumber('+14165550142')],
  });
});

test('the number itself is stored nowhere', async () => {
  const phoneNumber = generatePhoneNumber();
  await proveNumber(await createMember(server), phoneNumber);
  expect(await serializeDatabase(server)).not.toContain(phoneNumber.slice(2));
});

test("a second number replaces the member's first", async () => {
  const member = await createMemberWithPhone(server);
  const phoneNumber = generatePhoneNumber();

  await proveNumber(member, phoneNumber);

  expect((await readRegistration(member)).hashes).toEqual([hashPhoneNumber(phoneNumber)]);
});

test('a number belongs to the account that proved it last', async () => {
  const [previousOwner, member] = await Promise.all([
    createMemberWithPhone(server),
    createMember(server),
  ]);

  await proveNumber(member, previousOwner.phoneNumber);

  expect(await readRegistration(previousOwner)).toEqual(NO_REGISTRATION);
  expect((await readRegistration(member)).hashes).toEqual([previousOwner.phoneHash]);
});

test('removing the number deletes its hash and region', async () => {
  const member = await createMemberWithPhone(server);
  await server.call(member.id, 'removePhoneNumber');
  expect(await readRegistration(member)).toEqual(NO_REGISTRATION);
});

describe('a code is refused', () => {
  const CODE_EXPIRED = { code: 'code_expired' };

  async function requestCode() {
    const member = await createMember(server);
    const phoneNumber = generatePhoneNumber();
    return { member, phoneNumber, code: await sendCode(member, phoneNumber) };
  }

  test('for another number', async () => {
    const { member, code } = await requestCode();
    await expect(verifyCode(member, generatePhoneNumber(), code)).rejects.toMatchObject(
      CODE_EXPIRED,
    );
  });

  test('for another member', async () => {
    const { phoneNumber, code } = await requestCode();
    const other = await createMember(server);
    await expect(verifyCode(other, phoneNumber, code)).rejects.toMatchObject(CODE_EXPIRED);
  });

  test('after it expires', async () => {
    const { member, phoneNumber, code } = await requestCode();
    await server.clock.advance(VERIFICATION_CODE_TTL_MS);
    await expect(verifyCode(member, phoneNumber, code)).rejects.toMatchObject(CODE_EXPIRED);
  });
});

describe('sending a code', () => {
  const RATE_LIMITED = { code: 'rate_limited' };

  test('uses a single SMS segment in each locale', async () => {
    for (const locale of LOCALES) {
      await sendCode(await createMember(server), generatePhoneNumber(), locale);
    }
    const lengths = server.smsSender.sent.map(({ text }) => text.length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(70);
  });

  test.each([
    ['a number without a country code', '202 555 0142', 'phone_invalid'],
    ['a landline', '+44 20 7946 0142', 'phone_not_mobile'],
    ['a premium-rate number', '+44 909 879 0142', 'phone_not_mobile'],
    ['a satellite number', '+881 6 1234 5678', 'phone_not_mobile'],
  ])('is refused for %s', async (_description, phoneNumber, expectedCode) => {
    await expect(sendCode(await createMember(server), phoneNumber)).rejects.toMatchObject({
      code: expectedCode,
      details: { field: 'phone_number' },
    });
  });

  test('is limited for each number', async () => {
    const phoneNumber = generatePhoneNumber();
    for (let index = 0; index < SMS_PER_NUMBER_LIMITS[0].maxCount; index += 1) {
      await sendCode(await createMember(server), phoneNumber);
    }
    await expect(sendCode(await createMember(server), phoneNumber)).rejects.toMatchObject(
      RATE_LIMITED,
    );
  });

  test('is limited for each member', async () => {
    const member = await createMember(server);
    for (let index = 0; index < SMS_PER_MEMBER_LIMIT.maxCount; index += 1) {
      await sendCode(member, generatePhoneNumber());
    }
    await expect(sendCode(member, generatePhoneNumber())).rejects.toMatchObject(RATE_LIMITED);
  });

  test("reports the provider's failure", async () => {
    jest.spyOn(server.smsSender, 'sendSms').mockRejectedValue(new Error('Undeliverable'));
    const sending = sendCode(await createMember(server), generatePhoneNumber());
    await expect(sending).rejects.toMatchObject({ code: 'sms_failed' });
  });

  test('reports an empty provider slot', async () => {
    const member = await createMember(server);
    const input = { phone_number: generatePhoneNumber(), locale: 'en' };
    const sending = server.call(member.id, 'sendPhoneCode', input, { ports: { smsSender: null } });
    await expect(sending).rejects.toMatchObject({ code: 'provider_unavailable' });
  });
});
