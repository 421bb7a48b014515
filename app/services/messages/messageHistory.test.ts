import fc from 'fast-check';
import { mergeNewestPage, MESSAGE_PAGE_SIZE, prependOlderPage } from './messageHistory';

test('after any mix of arrivals and paging, the history is the end of the conversation with no gap', () => {
  const steps = fc.array(fc.oneof(fc.constant('loadOlder'), fc.nat(2 * MESSAGE_PAGE_SIZE)));
  fc.assert(
    fc.property(steps, actions => {
      const allMessages = [];
      let history = mergeNewestPage(undefined, []);
      for (const action of actions) {
        if (action !== 'loadOlder') {
          allMessages.push(
            ...Array.from({ length: action }, (_, index) => ({
              id: String(allMessages.length + index),
            })),
          );
          history = mergeNewestPage(history, allMessages.slice(-MESSAGE_PAGE_SIZE));
        } else if (history.hasOlder) {
          const cursorId = history.messages[0].id;
          history = prependOlderPage(
            history,
            allMessages.slice(0, Number(cursorId)).slice(-MESSAGE_PAGE_SIZE),
            cursorId,
          );
        }
      }
      expect(history.messages).toEqual(
        history.hasOlder ? allMessages.slice(-history.messages.length) : allMessages,
      );
    }),
    { seed: 11 },
  );
});

test('a page that was loaded for a discarded history is ignored', () => {
  const history = { messages: [{ id: 'new' }], hasOlder: true };

  expect(prependOlderPage(history, [{ id: 'old' }], 'discarded-cursor')).toBe(history);
});

test('a page that overlaps the history only at a pending message replaces the history', () => {
  const history = { messages: [{ id: 'old' }, { id: '0', isPending: true }], hasOlder: false };
  const page = Array.from({ length: MESSAGE_PAGE_SIZE }, (_, index) => ({ id: String(index) }));

  expect(mergeNewestPage(history, page)).toEqual({ messages: page, hasOlder: true });
});
