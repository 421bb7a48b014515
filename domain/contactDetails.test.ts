import { containsContactDetails } from './contactDetails';

test.each([
  'call 07400 123456',
  '+1 (201) 555-0123',
  '٠١٠ ٠١٢٣ ٤٥٦٧',
  'sam@example.com',
  'sam at gmail dot com',
  "I'm @sam_99",
  'SNAP: samsam',
  'add me on insta',
  'discord.gg/abc',
])('detects %s', text => {
  expect(containsContactDetails(text)).toBe(true);
});

test.each([
  'I scored 98 out of 100',
  'see you @ 5',
  'the war of 1939-1945',
  'my exam is on 12/06/2027',
  'oh snap, my instant noodles',
  '1,000,000 stars',
])('ignores %s', text => {
  expect(containsContactDetails(text)).toBe(false);
});
