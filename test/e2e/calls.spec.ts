import { CALL_SCREEN_DISABLED_KEY } from '../../dev/browser/calls/simulatedCallScreen';
import {
  createActiveCall,
  createCaller,
  readStoredCalls,
  startCall,
} from '../support/calls/callFixtures';
import { createPair } from '../support/factories';
import { pressDialogButton } from './steps/account';
import {
  connectCall,
  expectConnected,
  expectReleased,
  getCallButton,
  getCallScreen,
  getCallSwitch,
  getSystemButton,
  getSystemScreen,
  ringCallee,
  test,
} from './steps/call';
import { expectAudio, expectSilence } from './steps/callAudio';
import {
  getButton,
  getComposer,
  getMessages,
  openConversation,
  waitForRecordedAudio,
} from './steps/conversation';
import { expect } from './support/fixtures';

test('check 5: non-friends have no call button, and a direct request is refused', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);

  await expect(getButton(phone, 'Add friend')).toBeVisible();
  await expect(getCallButton(phone, partner)).toBeHidden();
  await expect(startCall(server, member, conversation)).rejects.toMatchObject({
    code: 'friends_only',
  });
});

test('check 5: a request that reaches the server without a friendship shows "Friends only"', async ({
  server,
  friends: { callerPhone, callee, friendship },
}) => {
  await callerPhone.page.route('**/api', async route => {
    await server.db.doc(`friendships/${friendship.id}`).delete();
    await route.continue();
  });

  await getCallButton(callerPhone, callee).click();

  await expect(getCallScreen(callerPhone)).toContainText('Friends only');
  await expectReleased(callerPhone);
});

test('check 6: the push rings a backgrounded phone, both hear audio, and mute stops it', async ({
  friends,
}) => {
  const { callerPhone, calleePhone } = friends;
  await calleePhone.setBackground(true);

  await connectCall(friends);
  await expectAudio(callerPhone, calleePhone);

  await getCallSwitch(callerPhone, 'Mute').click();
  await expectSilence(calleePhone);
  await getCallSwitch(callerPhone, 'Mute').click();
  await expectAudio(calleePhone);
});

test('a finished call releases the microphones and appears in the conversation', async ({
  friends,
  advanceClocks,
}) => {
  const { callerPhone, calleePhone } = friends;
  await connectCall(friends);
  await advanceClocks(10_000);
  await expect(getCallScreen(callerPhone).getByRole('timer')).not.toHaveText(/^0:0\d$/);
  expect(await callerPhone.findAccessibilityViolations()).toEqual([]);

  await getButton(callerPhone, 'Hang up').click();

  await expectReleased(callerPhone, calleePhone);
  for (const phone of [callerPhone, calleePhone]) {
    await expect(phone.page.getByText(/^Call \(\d:\d\d\)/)).toBeVisible();
  }
});

test("mute, speaker and hang-up agree with the system's screen both ways", async ({ friends }) => {
  const { callerPhone, calleePhone } = friends;
  await connectCall(friends);

  await getCallSwitch(calleePhone, 'Mute').click();
  await calleePhone.setBackground(true);
  await expect(getSystemButton(calleePhone, 'Mute')).toHaveAttribute('aria-pressed', 'true');

  await getSystemButton(calleePhone, 'Mute').click();
  await getSystemButton(calleePhone, 'Speaker').click();
  await expectAudio(callerPhone);
  await calleePhone.setBackground(false);
  await expect(getCallSwitch(calleePhone, 'Mute')).not.toBeChecked();
  await expect(getCallSwitch(calleePhone, 'Speaker')).toBeChecked();

  await calleePhone.setBackground(true);
  await callerPhone.setBackground(true);
  await getSystemButton(calleePhone, 'End call').click();
  await expectReleased(callerPhone, calleePhone);
});

test('a bar leads back to the call from another screen', async ({ friends }) => {
  const { callerPhone } = friends;
  const bar = callerPhone.page.getByRole('button', { name: 'return to the call' });
  await connectCall(friends);

  await getButton(callerPhone, 'Hide the call screen').click();
  await expect(getComposer(callerPhone)).toBeVisible();
  expect(await callerPhone.findAccessibilityViolations()).toEqual([]);
  await bar.click();

  await expectConnected(callerPhone);
  await expect(bar).toBeHidden();
});

test('two friends who call at once get one call', async ({ server, friends }) => {
  const { callerPhone, calleePhone, caller, callee, conversation } = friends;
  // Holds each startCall request until both phones have sent theirs.
  const heldRequests: (() => Promise<void>)[] = [];
  for (const { page } of [callerPhone, calleePhone]) {
    await page.route('**/api', route => heldRequests.push(() => route.continue()), { times: 1 });
  }
  await getCallButton(callerPhone, callee).click();
  await getCallButton(calleePhone, caller).click();
  await expect.poll(() => heldRequests.length).toBe(2);

  await Promise.all(heldRequests.map(continueRequest => continueRequest()));

  await expectConnected(callerPhone, calleePhone);
  await expectAudio(callerPhone, calleePhone);
  expect(await readStoredCalls(server, conversation)).toHaveLength(1);
});

test('a third friend gets "busy"', async ({ server, friends: { callerPhone, callee } }) => {
  const { caller: otherFriend, ...otherPair } = await createCaller(server, callee);
  await createActiveCall(server, { ...otherPair, caller: callee, callee: otherFriend });

  await getCallButton(callerPhone, callee).click();

  await expect(getCallScreen(callerPhone)).toContainText("They're busy on another call");
  await expectReleased(callerPhone);
});

test('a call interrupts a recording, and the recording is kept', async ({ friends }) => {
  const { calleePhone } = friends;
  await getButton(calleePhone, 'Record a voice note').click();
  await waitForRecordedAudio(calleePhone);

  await connectCall(friends);
  await getButton(calleePhone, 'Hang up').click();

  await expect(calleePhone.page.getByText('Your recording was kept')).toBeVisible();
  await getButton(calleePhone, 'Send').click();
  await expect(getMessages(friends.callerPhone).getByLabel('Play voice note')).toBeVisible();
  await expectReleased(calleePhone);
});

test('offline, the call button says so and starts nothing', async ({
  friends: { callerPhone, callee },
}) => {
  await callerPhone.setOffline(true);

  await getCallButton(callerPhone, callee).click();

  // The screen's banner, and the button's toast.
  const messages = callerPhone.page.getByText("You're offline").filter({ visible: true });
  await expect(messages).toHaveCount(2);
  await expect(getCallScreen(callerPhone)).toBeHidden();
});

test("a caller's denied microphone is explained, with a link to Settings", async ({
  server,
  friends: { callerPhone, callee, conversation },
}) => {
  await callerPhone.setPermissions({ microphone: 'denied' });

  await getCallButton(callerPhone, callee).click();
  await pressDialogButton(callerPhone, 'Open Settings');

  await expect(callerPhone.systemDialog).toContainText('System settings');
  expect(await readStoredCalls(server, conversation)).toEqual([]);
});

test("a callee's denied microphone is explained, with a link to Settings", async ({ friends }) => {
  const { callerPhone, calleePhone } = friends;
  await calleePhone.setPermissions({ microphone: 'denied' });
  await ringCallee(friends);

  await getSystemButton(calleePhone, 'Answer').click();

  await expect(getCallScreen(calleePhone)).toContainText('needs the microphone');
  await expect(getButton(calleePhone, 'Open Settings')).toBeVisible();
  await expectReleased(callerPhone, calleePhone);
});

test("without the system's screen, a notification leads to an answer in the app", async ({
  friends: { callerPhone, calleePhone, callee },
}) => {
  await calleePhone.page.evaluate(key => localStorage.setItem(key, ''), CALL_SCREEN_DISABLED_KEY);
  await calleePhone.setBackground(true);

  await getCallButton(callerPhone, callee).click();
  await calleePhone.banners.filter({ hasText: 'Incoming call' }).click();
  await getButton(calleePhone, 'Answer').click();

  await expectConnected(callerPhone, calleePhone);
});

test("without the system's screen, the call button offers to set it up", async ({ friends }) => {
  const { callerPhone, callee } = friends;
  await callerPhone.page.evaluate(key => localStorage.setItem(key, ''), CALL_SCREEN_DISABLED_KEY);
  await callerPhone.restartApp();
  await openConversation(callerPhone, callee);

  await getCallButton(callerPhone, callee).click();
  await callerPhone.page.getByText('Set up calls').click();
  await pressDialogButton(callerPhone, 'Continue');
  await ringCallee(friends);

  await callerPhone.setBackground(true);
  await expect(getSystemScreen(callerPhone)).toContainText(callee.display_name);
});
