import { createPair } from '../support/factories';
import { pressDialogButton } from './steps/account';
import {
  exhaustUploadRetries,
  getButton,
  getComposer,
  getMessages,
  holdRecordButton,
  openConversation,
  readStoredMessages,
  waitForRecordedAudio,
} from './steps/conversation';
import { expect, test as baseTest } from './support/fixtures';
import type { Phone } from './support/phone';

const AUDIBLE_AMPLITUDE = 0.05;

const test = baseTest.extend<{ chat: Awaited<ReturnType<typeof createPair>> & { phone: Phone } }>({
  async chat({ server, openPhone }, provide) {
    const pair = await createPair(server);
    const phone = await openPhone({ member: pair.member });
    await openConversation(phone, pair.partner);
    await provide({ ...pair, phone });
  },
});

async function recordVoiceNote(phone: Phone) {
  await holdRecordButton(phone);
  await phone.page.mouse.up();
}

test('a failing upload is retried 3 times, and "Tap to retry" delivers audible sound', async ({
  chat: { phone, member, partner },
  openPhone,
}) => {
  const uploads = await phone.failUploads();
  await recordVoiceNote(phone);
  await exhaustUploadRetries(phone);
  expect(uploads.attemptCount).toBe(4);

  await uploads.restoreUploads();
  await getButton(phone, 'Tap to retry').click();

  const partnerPhone = await openPhone({ member: partner });
  await openConversation(partnerPhone, member);
  await getButton(partnerPhone, 'Play voice note').click();
  expect(await partnerPhone.measurePlayedAudio()).toBeGreaterThan(AUDIBLE_AMPLITUDE);
});

test('a voice note recorded offline is sent after a restart, with its waveform', async ({
  chat: { phone, conversation },
  server,
}) => {
  await phone.setOffline(true);
  await recordVoiceNote(phone);
  await expect(getMessages(phone)).toContainText('sending');

  await phone.restartApp({ isOnline: true });

  await expect
    .poll(() => readStoredMessages(server, conversation.id))
    .toMatchObject([{ type: 'voice', waveform: expect.stringMatching(/[1-9a-f]/) }]);
});

test('sliding away cancels a recording', async ({ chat: { phone } }) => {
  await holdRecordButton(phone);

  await phone.page.mouse.move(100, 800, { steps: 8 });
  await phone.page.mouse.up();

  await expect(getComposer(phone)).toBeVisible();
  await expect(getMessages(phone)).toHaveCount(0);
});

test('a tap starts a recording and a second tap sends it', async ({ chat: { phone } }) => {
  await getButton(phone, 'Record a voice note').click();
  await waitForRecordedAudio(phone);

  await getButton(phone, 'Send voice note').click();

  await expect(getMessages(phone).getByRole('img', { name: 'Sent' })).toBeVisible();
});

test('an interrupted recording is kept across a restart, and can be sent', async ({
  chat: { phone, partner },
}) => {
  await getButton(phone, 'Record a voice note').click();
  await waitForRecordedAudio(phone);

  await phone.setBackground(true);
  await expect(phone.page.getByText('Your recording was kept')).toBeAttached();
  await phone.restartApp();
  await openConversation(phone, partner);
  await getButton(phone, 'Send').click();

  await expect(getMessages(phone).getByRole('img', { name: 'Sent' })).toBeVisible();
});

test('a denied microphone is explained, with a link to Settings', async ({ server, openPhone }) => {
  const { member, partner } = await createPair(server);
  const phone = await openPhone({ member, permissions: { microphone: 'denied' } });
  await openConversation(phone, partner);

  await getButton(phone, 'Record a voice note').click();
  await expect(phone.page.getByText('The microphone is off')).toBeVisible();
  await pressDialogButton(phone, 'Open Settings');

  await expect(phone.systemDialog).toBeVisible();
});

test.describe('a paused voice note', () => {
  // Six seconds or more, so that playback cannot end before Pause is pressed.
  const LONG_RECORDING_TIMER = /^0:(0[6-9]|[1-5]\d)/;
  const getAudioElement = (phone: Phone) => phone.page.locator('#audio-player');

  test.beforeEach(async ({ chat: { phone } }) => {
    await holdRecordButton(phone);
    await expect(phone.page.getByText(LONG_RECORDING_TIMER)).toBeVisible();
    await phone.page.mouse.up();
    await expect(getMessages(phone)).not.toContainText('sending');
    await getButton(phone, 'Play voice note').click();
    await getButton(phone, 'Pause voice note').click();
    await expect(getAudioElement(phone)).toHaveJSProperty('paused', true);
  });

  test('seeks to the position that is tapped', async ({ chat: { phone } }) => {
    await phone.page.getByRole('slider').click();

    await expect
      .poll(() => getAudioElement(phone).evaluate(audio => audio.currentTime))
      .toBeGreaterThan(2.5);
  });

  test('resumes at the selected speed', async ({ chat: { phone } }) => {
    await getButton(phone, 'Speed 1×').click();
    await getButton(phone, 'Play voice note').click();

    await expect(getAudioElement(phone)).toHaveJSProperty('playbackRate', 1.5);
  });
});
