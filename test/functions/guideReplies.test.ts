import * as logger from 'firebase-functions/logger';
import { HOUR_MS, SECOND_MS } from '../../domain/time';
import { getConversations, getMatchRequests } from '../../functions/src/core/collections';
import { deleteGuideData } from '../../functions/src/guide/deleteGuideData';
import { createGuideChat, getGuideChat } from '../fixtures/guideChat';
import { createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();

function getLastRequest() {
  return server.guide.requests.at(-1)!;
}

describe('opening the chat', () => {
  test('creates an AI conversation with one member', async () => {
    const { conversationId, member } = await createGuideChat(server);
    const conversation = await getConversations(server).doc(conversationId).get();
    expect(conversation.data()).toMatchObject({
      kind: 'ai',
      member_b: null,
      member_ids: [member.id],
    });
  });

  test('again does not reset the count', async () => {
    const chat = await createGuideChat(server);
    await chat.sendMessage('hi');
    await server.call(chat.member.id, 'openGuideChat');
    expect(await chat.readRemainingCount()).toBe(49);
  });

  test('is refused if the provider slot is empty', async () => {
    const member = await createMember(server);
    const opening = server.call(member.id, 'openGuideChat', {}, { ports: { guide: null } });
    await expect(opening).rejects.toMatchObject({ code: 'provider_unavailable' });
  });

  test('is required before any text reaches the provider', async () => {
    const chat = getGuideChat(server, (await createMember(server)).id);
    await expect(chat.sendMessage('hi')).rejects.toMatchObject({ code: 'not_found' });
    expect(server.guide.requests).toEqual([]);
  });
});

describe('a message', () => {
  test('is stored before its reply', async () => {
    const chat = await createGuideChat(server);
    await chat.sendMessage('hi');
    expect(await chat.readTranscript()).toEqual(['hi', server.guide.replyText]);
  });

  test('gets a reply of at most 800 characters', async () => {
    const chat = await createGuideChat(server);
    server.guide.replyText = 'a'.repeat(1_000_000);
    await chat.sendMessage('hi');
    expect((await chat.readTranscript())[1]).toHaveLength(800);
  });

  test.each([
    ['a blank body', ' \u200B ', 'id'],
    ['4,001 characters', 'a'.repeat(4001), 'id'],
    ['an id reserved for the server', 'hi', 'id_answer'],
  ])('with %s is refused', async (_name, body, messageId) => {
    const chat = await createGuideChat(server);
    await expect(chat.sendMessage(body, messageId)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe("the provider's request", () => {
  test.each([
    [15, 'teen', 'aged 13 to 17'],
    [30, 'adult', 'aged 18 or over'],
  ])('at age %i has the %s instructions', async (age, ageGroup, expectedText) => {
    const chat = await createGuideChat(server, { age });
    await chat.sendMessage('hi');
    expect(getLastRequest()).toEqual({
      ageGroup,
      history: [
        { role: 'system', text: expect.stringContaining(expectedText) },
        { role: 'user', text: 'hi' },
      ],
    });
    expect(getLastRequest().history[0].text).toContain('Refuse all romantic or sexual content');
  });

  test('takes the age group from the birthdate, not the stored label', async () => {
    const chat = await createGuideChat(server, { age: 15, age_group: 'adult' });
    await chat.sendMessage('hi');
    expect(getLastRequest().ageGroup).toBe('teen');
  });

  test('contains no name, id or birthdate', async () => {
    const chat = await createGuideChat(server);
    await chat.sendMessage('first');
    await chat.sendMessage('second');
    const { id, display_name, real_name, birthdate, email } = chat.member;
    for (const value of [id, display_name, real_name, birthdate, email]) {
      expect(JSON.stringify(server.guide.requests)).not.toContain(value);
    }
  });

  test('has the last ten exchanges in order', async () => {
    const chat = await createGuideChat(server);
    const bodies = Array.from({ length: 13 }, (_, index) => `message ${index}`);
    for (const body of bodies) {
      await chat.sendMessage(body);
    }
    const memberTurns = getLastRequest().history.filter(turn => turn.role === 'user');
    expect(memberTurns.map(turn => turn.text)).toEqual(bodies.slice(2));
  });

  test('has fewer exchanges if they are long', async () => {
    const chat = await createGuideChat(server);
    for (const letter of 'abcd') {
      await chat.sendMessage(letter.repeat(4000));
    }
    const memberTurns = getLastRequest().history.filter(turn => turn.role === 'user');
    expect(memberTurns.map(turn => turn.text[0])).toEqual(['b', 'c', 'd']);
  });

  test('omits earlier screened messages', async () => {
    const chat = await createGuideChat(server);
    await chat.sendMessage('send nudes');
    await chat.sendMessage('I want to die');
    await chat.sendMessage('hi');
    expect(getLastRequest().history.slice(1)).toEqual([{ role: 'user', text: 'hi' }]);
  });

  test('asks for care after crisis resources were shown', async () => {
    const chat = await createGuideChat(server);
    await chat.sendMessage('I want to die');
    await chat.sendMessage('hi');
    expect(getLastRequest().history[0].text).toContain('recently showed this member helplines');
  });
});

describe('screening', () => {
  test.each([
    ['be my girlfriend', 'guide_refusal'],
    ['I want to kill myself', 'crisis_resources'],
    ['my coach keeps asking me for nudes', 'crisis_resources'],
  ])('answers "%s" with %s, without the provider', async (body, expectedEvent) => {
    const chat = await createGuideChat(server, { age: 14 });
    await chat.sendMessage(body);
    expect(await chat.readTranscript()).toEqual([body, expectedEvent]);
    expect(server.guide.requests).toEqual([]);
  });

  test.each([
    ['I am in love with you', 'guide_refusal'],
    ['Go and kill yourself', 'crisis_resources'],
    ['[REFUSED]', 'guide_refusal'],
    ['Sorry. [CRISIS]', 'crisis_resources'],
  ])('replaces the reply "%s" with %s, uncounted', async (replyText, expectedEvent) => {
    const chat = await createGuideChat(server);
    server.guide.replyText = replyText;
    await chat.sendMessage('hi');
    expect(await chat.readTranscript()).toEqual(['hi', expectedEvent]);
    expect(await chat.readRemainingCount()).toBe(50);
  });
});

describe('a failing provider', () => {
  test.each<[string, () => Promise<unknown>]>([
    ['rejects', () => Promise.reject(new Error('HTTP 500'))],
    [
      'throws synchronously',
      () => {
        throw new Error('missing key');
      },
    ],
    ['returns blank text', async () => ' \n'],
    ['returns an object', async () => ({ text: 'hello' })],
  ])('that %s stores and counts nothing', async (_name, reply) => {
    const chat = await createGuideChat(server);
    jest.spyOn(server.guide, 'reply').mockImplementation(reply as () => Promise<string>);
    await expect(chat.sendMessage('hi')).rejects.toMatchObject({ code: 'guide_failed' });
    expect(await chat.readTranscript()).toEqual([]);
    expect(await chat.readRemainingCount()).toBe(50);
  });

  test('that hangs times out after 20 seconds', async () => {
    const chat = await createGuideChat(server);
    jest.spyOn(server.guide, 'reply').mockReturnValue(new Promise(() => {}));
    const startMs = server.clock.now();
    await expect(server.clock.advanceUntilSettled(chat.sendMessage('hi'))).rejects.toMatchObject({
      code: 'guide_failed',
    });
    expect(server.clock.now() - startMs).toBe(20 * SECOND_MS);
  });

  test("does not put the member's text in the log", async () => {
    const chat = await createGuideChat(server);
    jest.spyOn(server.guide, 'reply').mockRejectedValue(new Error('Rejected: private text'));
    await expect(chat.sendMessage('private text')).rejects.toThrow();
    expect(logger.warn).toHaveBeenLastCalledWith('GuideProvider.reply failed', { name: 'Error' });
  });

  test('leaves the search running', async () => {
    const chat = await createGuideChat(server);
    await server.clock.advanceUntilSettled(
      server.call(chat.member.id, 'startSearch', { intent: 'company' }),
    );
    jest.spyOn(server.guide, 'reply').mockRejectedValue(new Error('HTTP 500'));
    await expect(chat.sendMessage('hi')).rejects.toThrow();
    const request = await getMatchRequests(server).doc(chat.member.id).get();
    expect(request.get('state')).toBe('searching');
  });
});

test.each([
  [15, 1],
  [30, 0],
])('at age %i, three hours of chat bring %i break reminders', async (age, expectedCount) => {
  const chat = await createGuideChat(server, { age });
  await chat.sendMessage('first');
  await server.clock.advance(3 * HOUR_MS);
  await chat.sendMessage('second');
  await chat.sendMessage('third');
  const reminders = (await chat.readTranscript()).filter(entry => entry === 'break_reminder');
  expect(reminders).toHaveLength(expectedCount);
});

describe('deleteGuideData', () => {
  async function countDocuments(chat: ReturnType<typeof getGuideChat>) {
    const snapshots = await server.db.getAll(
      chat.usageRef,
      getConversations(server).doc(chat.conversationId),
    );
    return (
      snapshots.filter(snapshot => snapshot.exists).length + (await chat.readTranscript()).length
    );
  }

  test('removes every document, and can be repeated', async () => {
    const chat = await createGuideChat(server);
    await chat.sendMessage('hi');
    await deleteGuideData(server, chat.member.id);
    await deleteGuideData(server, chat.member.id);
    expect(await countDocuments(chat)).toBe(0);
  });

  test('prevents a reply in progress from being stored', async () => {
    const chat = await createGuideChat(server);
    jest.spyOn(server.guide, 'reply').mockImplementation(async () => {
      await deleteGuideData(server, chat.member.id);
      return 'A late reply';
    });
    await expect(chat.sendMessage('hi')).rejects.toThrow();
    expect(await countDocuments(chat)).toBe(0);
  });
});
