import { createMember } from '../support/factories';
import { openTab } from './steps/account';
import { getButton } from './steps/conversation';
import { expect, test } from './support/fixtures';

test('a screen that throws offers a way back', async ({ server, openPhone, consoleErrors }) => {
  consoleErrors.allowError(/Cannot read properties of null/);
  const phone = await openPhone({ member: await createMember(server, { interests: null }) });

  await openTab(phone, 'Me');
  await getButton(phone, 'Back to Porchlight').click();

  await expect(getButton(phone, 'Find someone')).toBeVisible();
});

for (const [reducedMotion, expectsRotation] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`with the motion setting "${reducedMotion}", the search ring ${expectsRotation ? 'rotates' : 'is still'}`, async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone({ member: await createMember(server) });
    await phone.page.emulateMedia({ reducedMotion });
    await expect(getButton(phone, 'Find someone')).toBeVisible();
    await phone.restartApp();
    await getButton(phone, 'Find someone').click();
    const timer = phone.page.getByRole('timer');
    const transforms = new Set();

    for (let sampleCount = 0; sampleCount < 3; sampleCount += 1) {
      await expect(timer).not.toHaveText(await timer.innerText());
      transforms.add(
        await phone.page.getByTestId('search-ring').evaluate(ring => ring.style.transform),
      );
    }

    expect(transforms.size > 1).toBe(expectsRotation);
  });
}
