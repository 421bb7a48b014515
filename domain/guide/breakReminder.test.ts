import { HOUR_MS } from '../time';
import { advanceBreakTimer, type BreakTimer } from './breakReminder';

function listReminderHours(messageHours: number[]) {
  const reminderHours = [];
  let timer: BreakTimer | null = null;
  for (const hour of messageHours) {
    const result = advanceBreakTimer(timer, hour * HOUR_MS);
    timer = result.timer;
    if (result.isReminderDue) {
      reminderHours.push(hour);
    }
  }
  return reminderHours;
}

test('a reminder is due every three hours', () => {
  expect(listReminderHours([0, 1, 2.99, 3, 4, 5.99, 6])).toEqual([3, 6]);
});

test('six idle hours restart the timer without a reminder', () => {
  expect(listReminderHours([0, 6, 8, 9])).toEqual([9]);
});
