import fc from 'fast-check';
import { countUnreadMessages, insertRecentMessage, RECENT_MESSAGE_COUNT } from './unread';

const buildMessage = (index, sender_id = 'partner') => ({
  id: String(index).padStart(2, '0'),
  sender_id,
  created_ms: Math.floor(index / 2),
});

test('any order of deliveries, with repeats, leaves the newest messages in order', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(30), { maxLength: 80, size: 'max' }), indexes => {
      const recent = indexes.reduce(
        (list, index) => insertRecentMessage(list, buildMessage(index)) ?? list,
        [],
      );
      const expectedIndexes = [...new Set(indexes)]
        .sort((first, second) => first - second)
        .slice(-RECENT_MESSAGE_COUNT);
      expect(recent).toEqual(expectedIndexes.map(index => buildMessage(index)));
    }),
    { seed: 3 },
  );
});

test("only the partner's messages after the read position are unread", () => {
  const recent = [buildMessage(2), buildMessage(4), buildMessage(8, null)];

  expect(countUnreadMessages(recent, 'me', 1)).toBe(1);
});

test('a message that the member has replied to is not unread', () => {
  const recent = [buildMessage(2), buildMessage(4, 'me'), buildMessage(6)];

  expect(countUnreadMessages(recent, 'me', 0)).toBe(1);
});
