import { getButton } from './steps/conversation';
import { expect, test } from './support/fixtures';

test('Privacy opens while signed out, with the operator and the retention periods', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await getButton(phone, 'Sign in with e-mail').click();

  await getButton(phone, 'Privacy').click();

  for (const text of ['support@porchlight.example', 'stay 14 days', 'stay 90 days']) {
    await expect(phone.page.getByText(text)).toBeVisible();
  }
});
