import { AGE_GROUPS } from '../../domain/age';
import type { GuideProvider, GuideTurn } from '../../functions/src/ports/guide';

const INSTRUCTIONS = 'You are a friendly conversation guide. Answer in one or two sentences.';

function buildHistory(...turns: GuideTurn[]): GuideTurn[] {
  return [{ role: 'system', text: INSTRUCTIONS }, { role: 'user', text: 'Hi!' }, ...turns];
}

export function describeGuideContract(name: string, createGuide: () => GuideProvider) {
  describe(`GuideProvider contract: ${name}`, () => {
    test.each(AGE_GROUPS)('replies with text for the age group %s', async ageGroup => {
      expect(await createGuide().reply(buildHistory(), ageGroup)).toMatch(/\S/);
    });

    test('accepts earlier replies, consecutive user turns and any script', async () => {
      const history = buildHistory(
        { role: 'assistant', text: 'Hello. How is your day going?' },
        { role: 'user', text: 'بخير، شكرًا 🌙' },
        { role: 'user', text: 'আপনি কেমন আছেন?' },
      );

      expect(await createGuide().reply(history, 'adult')).toMatch(/\S/);
    });

    test('returns the reply without the instructions', async () => {
      expect(await createGuide().reply(buildHistory(), 'adult')).not.toContain(INSTRUCTIONS);
    });

    test('does not modify the history', async () => {
      const history = buildHistory();

      await createGuide().reply(history, 'teen');

      expect(history).toEqual(buildHistory());
    });
  });
}
