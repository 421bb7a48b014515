import fc from 'fast-check';
import {
  applyMessageDay,
  getStreakDayCount,
  getStreakDeadline,
  getStreakStatus,
  INITIAL_STREAK,
  STREAK_LOG_DAY_COUNT,
  type Streak,
  type StreakSide,
} from './streak';
import { DAY_MS, toUtcDate } from './time';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };
// The generated days include 29 February.
const START_MS = Date.parse('2028-02-15');
const MAX_DELAY_MS = STREAK_LOG_DAY_COUNT * DAY_MS;

interface SentMessage {
  side: StreakSide;
  sentMs: number;
  /** One entry for each delivery of the message's trigger. */
  delaysMs: number[];
}

const messageArbitrary = fc.record({
  side: fc.constantFrom<StreakSide>('a', 'b'),
  timeOfDayMs: fc.oneof(fc.constantFrom(0, DAY_MS - 1), fc.nat(DAY_MS - 1)),
  delaysMs: fc.array(fc.oneof(fc.nat(5000), fc.nat(MAX_DELAY_MS)), { minLength: 1, maxLength: 3 }),
});

const historyArbitrary = fc
  .array(fc.array(messageArbitrary, { maxLength: 10 }), { maxLength: 30, size: 'max' })
  .map(days => ({
    dayCount: days.length,
    messages: days.flatMap((messages, dayIndex) =>
      messages.map(({ timeOfDayMs, ...message }) => ({
        ...message,
        sentMs: START_MS + dayIndex * DAY_MS + timeOfDayMs,
      })),
    ),
  }));

/** Walks through the days in order, and returns the count to show on day `lastDayIndex`. */
function computeModelCount(messages: SentMessage[], lastDayIndex: number) {
  let count = 0;
  for (let dayIndex = 0; dayIndex <= lastDayIndex; dayIndex += 1) {
    const senders = messages
      .filter(({ sentMs }) => Math.floor((sentMs - START_MS) / DAY_MS) === dayIndex)
      .map(({ side }) => side);
    if (new Set(senders).size === 2) {
      count += 1;
    } else if (dayIndex < lastDayIndex) {
      count = 0;
    }
  }
  return count;
}

function applyDays(streak: Streak, messageDays: (readonly [StreakSide, string])[]) {
  return messageDays.reduce(
    (current, [side, day]) => applyMessageDay(current, side, day) ?? current,
    streak,
  );
}

function deliverTriggers(messages: SentMessage[]) {
  const messageDays = messages
    .flatMap(message => message.delaysMs.map(delayMs => ({ ...message, delayMs })))
    .sort((first, second) => first.sentMs + first.delayMs - (second.sentMs + second.delayMs))
    .map(({ side, sentMs }) => [side, toUtcDate(sentMs)] as const);
  return applyDays(INITIAL_STREAK, messageDays);
}

const STREAK_OF_THREE: Streak = {
  streak_count: 3,
  streak_last_day: '2027-01-07',
  day_flags: { a: '2027-01-07', b: '2027-01-07' },
};

describe('with late, repeated and reordered triggers', () => {
  test('the count equals that of a day-by-day model', () => {
    fc.assert(
      fc.property(historyArbitrary, fc.nat(2), ({ dayCount, messages }, idleDayCount) => {
        const lastDayIndex = dayCount - 1 + idleDayCount;
        const count = getStreakDayCount(
          deliverTriggers(messages),
          START_MS + lastDayIndex * DAY_MS,
        );
        expect(count).toBe(computeModelCount(messages, lastDayIndex));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('every stored field equals that of a single delivery in order', () => {
    fc.assert(
      fc.property(historyArbitrary, ({ messages }) => {
        const undelayed = messages.map(message => ({ ...message, delaysMs: [0] }));
        expect(deliverTriggers(messages)).toEqual(deliverTriggers(undelayed));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a trigger from before midnight repairs a streak that the next day has reset', () => {
    const resetStreak = applyDays(STREAK_OF_THREE, [
      ['a', '2027-01-08'],
      ['a', '2027-01-09'],
      ['b', '2027-01-09'],
    ]);

    expect(resetStreak.streak_count).toBe(1);
    expect(applyMessageDay(resetStreak, 'b', '2027-01-08')?.streak_count).toBe(5);
  });
});

test("a sender's second message of a day changes nothing", () => {
  expect(applyMessageDay(STREAK_OF_THREE, 'a', '2027-01-07')).toBeNull();
});

test('a year-long streak keeps its count and a bounded log', () => {
  const days = Array.from({ length: 365 }, (_, index) => toUtcDate(START_MS + index * DAY_MS));

  const streak = applyDays(
    INITIAL_STREAK,
    days.flatMap(day => [['a', day] as const, ['b', day] as const]),
  );

  expect(streak.streak_count).toBe(365);
  expect(streak.streak_log?.a).toHaveLength(STREAK_LOG_DAY_COUNT + 1);
});

test.each([
  ['2027-01-08T23:59:59.999Z', 3],
  ['2027-01-09T00:00:00.000Z', 0],
])('a streak last completed on 7 January shows, at %s, %i', (time, expectedCount) => {
  expect(getStreakDayCount(STREAK_OF_THREE, Date.parse(time))).toBe(expectedCount);
});

test.each([
  [[], 'both'],
  [['a'], 'partner'],
  [['b'], 'self'],
  [['a', 'b'], 'nobody'],
] as const)('after messages from %j, side a is waiting for %s', (senders, expected) => {
  const streak = applyDays(
    STREAK_OF_THREE,
    senders.map(side => [side, '2027-01-08'] as const),
  );

  expect(getStreakStatus(streak, 'a', Date.parse('2027-01-08T10:00Z')).waitingFor).toBe(expected);
});

test('the deadline is the end of the UTC day', () => {
  const nowMs = Date.parse('2027-01-08T20:00-05:00');
  expect(getStreakDeadline(nowMs)).toBe(Date.parse('2027-01-09T23:59:59.999Z'));
});
