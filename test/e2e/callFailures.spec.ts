import { CONNECTION_TIMEOUT_MS } from '../../app/services/calls/callMachine';
import { ICE_RESTART_INTERVAL_MS } from '../../app/services/calls/connectCall';
import { RING_TIMEOUT_MS } from '../../domain/documents/call';
import { hasCallLock, readStoredCalls } from '../support/calls/callFixtures';
import { openTab, pressDialogButton } from './steps/account';
import {
  connectCall,
  expectConnected,
  expectReleased,
  getCallButton,
  getCallScreen,
  getSystemButton,
  ringCallee,
  test,
} from './steps/call';
import { expectAudio, readCallStats } from './steps/callAudio';
import { getButton } from './steps/conversation';
import { expect } from './support/fixtures';

test('the caller hangs up after 3 s, and the ringing stops', async ({ friends, advanceClocks }) => {
  const { callerPhone, calleePhone } = friends;
  await calleePhone.setBackground(true);
  await ringCallee(friends);
  await advanceClocks(3000);

  await getButton(callerPhone, 'Hang up').click();

  await expectReleased(callerPhone, calleePhone);
  await calleePhone.banners.filter({ hasText: 'Missed call' }).click();
  await expect(calleePhone.page.getByText(/^Missed call ·/)).toBeVisible();
});

test('a call that rings for 30 s is missed', async ({ friends, advanceClocks }) => {
  const { callerPhone, calleePhone } = friends;
  await ringCallee(friends);
  await expect(getCallScreen(callerPhone)).toContainText('Ringing');

  await advanceClocks(RING_TIMEOUT_MS);

  await expect(getCallScreen(callerPhone)).toContainText('No answer');
  await expect(calleePhone.page.getByText(/^Missed call ·/)).toBeVisible();
  await expectReleased(callerPhone, calleePhone);
});

test('a declined call says so, and can be tried again', async ({ friends }) => {
  const { callerPhone, calleePhone } = friends;
  await ringCallee(friends);

  await getSystemButton(calleePhone, 'Decline').click();

  await expect(getCallScreen(callerPhone)).toContainText('Call declined');
  await expectReleased(callerPhone, calleePhone);
  await getButton(callerPhone, 'Call again').click();
  await expect(getSystemButton(calleePhone, 'Answer')).toBeVisible();
});

test('the answer comes before the app has loaded, and the call connects', async ({ friends }) => {
  await friends.calleePhone.closeApp();

  await connectCall(friends);

  await expectAudio(friends.callerPhone, friends.calleePhone);
});

test('a push that arrives after the call ended leaves nothing ringing', async ({
  friends: { callerPhone, calleePhone, callee },
}) => {
  await calleePhone.updateDevice({ isForeground: false, isOnline: false });
  await getCallButton(callerPhone, callee).click();
  await expect(getCallScreen(callerPhone)).toContainText('Ringing');
  await getButton(callerPhone, 'Hang up').click();
  await expect(callerPhone.page.getByText(/^Missed call ·/)).toBeVisible();

  await calleePhone.setOffline(false);

  await expect(calleePhone.banners).toContainText(['Missed call']);
  await expectReleased(callerPhone, calleePhone);
});

test('a dropped connection shows "Reconnecting", and recovers with an ICE restart', async ({
  friends,
  advanceClocks,
}) => {
  const { callerPhone, calleePhone } = friends;
  await connectCall(friends);
  const { usernameFragment } = await readCallStats(callerPhone);

  await calleePhone.setOffline(true);
  await expect(getCallScreen(calleePhone)).toContainText('Reconnecting');
  await advanceClocks(ICE_RESTART_INTERVAL_MS);
  await calleePhone.setOffline(false);

  await expectConnected(callerPhone, calleePhone);
  await expectAudio(callerPhone, calleePhone);
  expect((await readCallStats(callerPhone)).usernameFragment).not.toBe(usernameFragment);
});

test('a phone dies mid-call, and neither friend stays busy', async ({ server, friends }) => {
  const { callerPhone, calleePhone, caller, callee } = friends;
  await connectCall(friends);

  await calleePhone.page.close();
  await expect(getCallScreen(callerPhone)).toContainText('Reconnecting');
  await callerPhone.advanceClock(CONNECTION_TIMEOUT_MS);

  await expect(getCallScreen(callerPhone)).toContainText('Connection lost');
  await expectReleased(callerPhone);
  await expect.poll(() => hasCallLock(server, caller)).toBe(false);
  expect(await hasCallLock(server, callee)).toBe(false);
});

test('signing out hangs up', async ({ server, friends }) => {
  const { callerPhone, calleePhone, conversation } = friends;
  await connectCall(friends);
  await getButton(calleePhone, 'Hide the call screen').click();
  await getButton(calleePhone, 'Back').click();
  await openTab(calleePhone, 'Me');

  await getButton(calleePhone, 'Sign out').click();
  await pressDialogButton(calleePhone, 'Sign out');

  await expectReleased(callerPhone, calleePhone);
  expect(await readStoredCalls(server, conversation)).toMatchObject([{ end_reason: 'hung_up' }]);
});
