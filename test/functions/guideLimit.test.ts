import { getLimitResetTime } from '../../domain/guide/usage';
import { MINUTE_MS, toUtcDate } from '../../domain/time';
import { addReservation } from '../../functions/src/guide/usageStore';
import { createGuideChat } from '../fixtures/guideChat';
import { setUpTestServer } from '../support/testServer';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
const LIMIT_REACHED = { code: 'guide_limit_reached' };

async function createChatWithUsedCount(usedCount: number) {
  const chat = await createGuideChat(server);
  await chat.setUsedCount(usedCount);
  return chat;
}

test('60 racing messages get exactly 50 replies', async () => {
  const chat = await createGuideChat(server);

  const results = await Promise.allSettled(
    Array.from({ length: 60 }, (_, index) => chat.sendMessage(`message ${index}`)),
  );

  const errorCodes = results
    .filter(result => result.status === 'rejected')
    .map(result => result.reason.code);
  const replies = (await chat.readTranscript()).filter(entry => entry === server.guide.replyText);
  expect(errorCodes).toEqual(Array(10).fill('guide_limit_reached'));
  expect(replies).toHaveLength(50);
  expect(server.guide.requests).toHaveLength(50);
});

test('the limit holds until UTC midnight', async () => {
  const chat = await createChatWithUsedCount(50);
  server.clock.resetTime(getLimitResetTime(server.clock.now()) - 1);
  await expect(chat.sendMessage('hi')).rejects.toMatchObject({
    ...LIMIT_REACHED,
    details: { retryAfterMs: 1 },
  });
});

test('the count restarts at UTC midnight', async () => {
  const chat = await createChatWithUsedCount(50);
  server.clock.resetTime(getLimitResetTime(server.clock.now()));
  await chat.sendMessage('hi');
  expect((await chat.usageRef.get()).get('message_counts')).toEqual({
    [toUtcDate(server.clock.now())]: 1,
  });
});

test('crisis resources are given past the limit', async () => {
  const chat = await createChatWithUsedCount(50);
  await chat.sendMessage('I want to die');
  expect(await chat.readTranscript()).toEqual(['I want to die', 'crisis_resources']);
});

test('a refused message counts', async () => {
  const chat = await createGuideChat(server);
  await chat.sendMessage('send nudes');
  expect(await chat.readRemainingCount()).toBe(49);
});

test('the 50th message can be retried after a failed reply', async () => {
  const chat = await createChatWithUsedCount(49);
  jest.spyOn(server.guide, 'reply').mockRejectedValueOnce(new Error('HTTP 500'));
  await expect(chat.sendMessage('hi', 'id')).rejects.toMatchObject({ code: 'guide_failed' });
  await chat.sendMessage('hi', 'id');
  expect(await chat.readTranscript()).toEqual(['hi', server.guide.replyText]);
});

test('repeating the answered 50th message succeeds without a second reply', async () => {
  const chat = await createChatWithUsedCount(49);
  await chat.sendMessage('hi', 'id');
  await chat.sendMessage('hi', 'id');
  expect(server.guide.requests).toHaveLength(1);
});

test('racing attempts at one message reach the provider once and count once', async () => {
  const chat = await createGuideChat(server);
  await Promise.allSettled(Array.from({ length: 5 }, () => chat.sendMessage('hi', 'id')));
  expect(server.guide.requests).toHaveLength(1);
  expect(await chat.readRemainingCount()).toBe(49);
});

test("a crashed request's reservation expires after a minute", async () => {
  const chat = await createChatWithUsedCount(49);
  await addReservation(server, chat.member.id, 'id');
  await expect(chat.sendMessage('hi', 'id')).rejects.toMatchObject({ code: 'rate_limited' });

  await server.clock.advance(MINUTE_MS);
  await chat.sendMessage('hi', 'id');

  expect((await chat.usageRef.get()).get('reservations')).toEqual([]);
});
