import { randomInt } from 'node:crypto';
import type { SmsSender } from '../../functions/src/ports/smsSender';

interface SmsSubject {
  sender: SmsSender;
  /** An E.164 number whose messages `readTexts` returns. */
  phoneNumber: string;
  readTexts(): Promise<string[]>;
}

export function describeSmsContract(name: string, createSubject: () => SmsSubject) {
  describe(`SmsSender contract: ${name}`, () => {
    test.each([
      ['Latin', 'is your Porchlight code'],
      ['Devanagari', 'आपका Porchlight कोड है'],
    ])('delivers %s text once, unchanged', async (_script, suffix) => {
      const { sender, phoneNumber, readTexts } = createSubject();
      const text = `${randomInt(100_000, 1_000_000)} ${suffix}`;

      await sender.sendSms({ to: phoneNumber, text });

      expect((await readTexts()).filter(received => received === text)).toHaveLength(1);
    });

    test('rejects a recipient that the provider refuses', async () => {
      await expect(
        createSubject().sender.sendSms({ to: '+0', text: 'Hello' }),
      ).rejects.toBeDefined();
    });
  });
}
