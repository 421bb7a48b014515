import { createCallPair } from '../../support/calls/callFixtures';
import type { MemberOverrides, TestMember } from '../../support/factories';
import { test as baseTest, expect, waitForPushRegistration } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { countOpenMedia, observeMedia } from './callAudio';
import { getButton, openConversation } from './conversation';

export interface Friends extends Awaited<ReturnType<typeof createCallPair>> {
  callerPhone: Phone;
  calleePhone: Phone;
}

interface CallFixtures {
  memberOverrides: MemberOverrides;
  /** Two friends whose phones can receive pushes and show their conversation. */
  friends: Friends;
}

export const test = baseTest.extend<CallFixtures>({
  memberOverrides: [{}, { option: true }],

  async friends({ server, openPhone, memberOverrides }, provide) {
    async function openCallPhone(member: TestMember, partner: TestMember) {
      const phone = await openPhone({ member });
      await observeMedia(phone);
      await waitForPushRegistration(server, member.id);
      await openConversation(phone, partner);
      return phone;
    }

    const pair = await createCallPair(server, memberOverrides);
    const [callerPhone, calleePhone] = await Promise.all([
      openCallPhone(pair.caller, pair.callee),
      openCallPhone(pair.callee, pair.caller),
    ]);
    await provide({ ...pair, callerPhone, calleePhone });
  },
});

export function getCallButton(phone: Phone, partner: { display_name: string }) {
  return getButton(phone, `Call ${partner.display_name}`);
}

export function getCallScreen({ page }: Phone) {
  return page.getByTestId('call-screen');
}

export function getCallSwitch(phone: Phone, name: 'Mute' | 'Speaker') {
  return getCallScreen(phone).getByRole('switch', { name });
}

export function getSystemScreen({ page }: Phone) {
  return page.getByRole('region', { name: 'System call screen' });
}

export function getSystemButton(phone: Phone, name: string) {
  return getSystemScreen(phone).getByRole('button', { name });
}

export async function ringCallee({ callerPhone, calleePhone, caller, callee }: Friends) {
  await getCallButton(callerPhone, callee).click();
  await expect(getSystemScreen(calleePhone)).toContainText(caller.display_name);
}

export async function expectConnected(...phones: Phone[]) {
  for (const phone of phones) {
    await expect(getCallScreen(phone).getByRole('timer')).toBeVisible();
  }
}

export async function connectCall(friends: Friends) {
  await ringCallee(friends);
  await getSystemButton(friends.calleePhone, 'Answer').click();
  await expectConnected(friends.callerPhone, friends.calleePhone);
}

/** Expects no open microphone, no connection and no call on the system's screen. */
export async function expectReleased(...phones: Phone[]) {
  for (const phone of phones) {
    await expect
      .poll(() => countOpenMedia(phone))
      .toEqual({ microphoneCount: 0, connectionCount: 0 });
    await expect(getSystemScreen(phone)).toBeHidden();
  }
}
