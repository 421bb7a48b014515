import { randomUUID } from 'node:crypto';
import type { PushGateway, PushTokens } from '../../app/ports/pushGateway';
import type { PushPayload } from '../../domain/push';
import type { PushSender, PushTarget } from '../../functions/src/ports/pushSender';

interface PushSubject {
  gateway: PushGateway;
  sender: PushSender;
  /** A token that the push service does not know. */
  unknownToken: string;
}

export function buildPayload() {
  return {
    type: 'message',
    recipient_id: randomUUID(),
    conversation_id: randomUUID(),
    display_name: 'نور "Noor" 🌙',
  } satisfies PushPayload;
}

function readTokens(gateway: PushGateway) {
  return new Promise<PushTokens>(resolve => gateway.onTokens(resolve));
}

export async function registerGateway(gateway: PushGateway): Promise<PushTarget> {
  const { pushToken, voipToken } = await readTokens(gateway);
  await gateway.register(pushToken);
  return { push_token: pushToken, voip_token: voipToken, platform: voipToken ? 'ios' : 'android' };
}

/** Resolves to every push that arrives, up to and including `lastPayload`. */
export function collectPushes(gateway: PushGateway, lastPayload: PushPayload) {
  return new Promise<unknown[]>(resolve => {
    const received: unknown[] = [];
    gateway.onMessage(async data => {
      received.push(data);
      if ((data as PushPayload).conversation_id === lastPayload.conversation_id) {
        resolve(received);
      }
    });
  });
}

/** Each call of `createSubject` returns the gateway of a new installation. */
export function describePushContract(
  name: string,
  createSubject: () => PushSubject | Promise<PushSubject>,
) {
  async function registerDevice() {
    const subject = await createSubject();
    return { ...subject, target: await registerGateway(subject.gateway) };
  }

  describe(`PushGateway and PushSender contract: ${name}`, () => {
    test.each<PushPayload>([
      buildPayload(),
      { ...buildPayload(), type: 'call_started', call_id: randomUUID() },
    ])('delivers a $type payload unchanged', async payload => {
      const { gateway, sender, target } = await registerDevice();
      const pushes = collectPushes(gateway, payload);

      expect(await sender.sendPush(target, payload)).toBe('sent');

      expect(await pushes).toEqual([payload]);
    });

    test('reports the same token to a later listener', async () => {
      const { gateway, target } = await registerDevice();

      expect((await readTokens(gateway)).pushToken).toBe(target.push_token);
    });

    test('delivers to every listener', async () => {
      const { gateway, sender, target } = await registerDevice();
      const payload = buildPayload();
      const pushes = [collectPushes(gateway, payload), collectPushes(gateway, payload)];

      await sender.sendPush(target, payload);

      expect(await Promise.all(pushes)).toEqual([[payload], [payload]]);
    });

    test('does not call a listener that has unsubscribed', async () => {
      const { gateway, sender, target } = await registerDevice();
      const listener = jest.fn(async () => {});
      const unsubscribe = gateway.onMessage(listener);
      const payload = buildPayload();

      unsubscribe();
      await Promise.all([collectPushes(gateway, payload), sender.sendPush(target, payload)]);

      expect(listener).not.toHaveBeenCalled();
    });

    test('delivers each push once after a repeated register', async () => {
      const { gateway, sender, target } = await registerDevice();
      await gateway.register(target.push_token);
      const [first, second] = [buildPayload(), buildPayload()];
      const pushes = collectPushes(gateway, second);

      await Promise.all([collectPushes(gateway, first), sender.sendPush(target, first)]);
      await sender.sendPush(target, second);

      expect(await pushes).toEqual([first, second]);
    });

    test('does not deliver a push that is addressed to another installation', async () => {
      const [device, otherDevice] = [await registerDevice(), await registerDevice()];
      const [payload, otherPayload] = [buildPayload(), buildPayload()];
      const pushes = collectPushes(device.gateway, payload);

      await Promise.all([
        collectPushes(otherDevice.gateway, otherPayload),
        otherDevice.sender.sendPush(otherDevice.target, otherPayload),
      ]);
      await device.sender.sendPush(device.target, payload);

      expect(await pushes).toEqual([payload]);
    });

    test('reports an unknown token as invalid', async () => {
      const { sender, target, unknownToken } = await registerDevice();

      const result = await sender.sendPush({ ...target, push_token: unknownToken }, buildPayload());

      expect(result).toBe('invalid_token');
    });
  });
}
