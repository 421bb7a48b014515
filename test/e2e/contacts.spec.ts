import querystring from 'node:querystring';
import type { Route } from '@playwright/test';
import { hashPhoneNumber } from '../../domain/phone';
import { createMemberWithPhone } from '../fixtures/friends';
import { createMember } from '../support/factories';
import { openTab, pressDialogButton } from './steps/account';
import { getButton, getMessage, sendText } from './steps/conversation';
import { buildContact, openContacts } from './steps/friends';
import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';

/** Returns the options of a phone whose address book has one member, Carla, and two others. */
async function createAddressBook(server: Backend, contactAge = 30) {
  const [member, contact] = await Promise.all([
    createMember(server),
    createMemberWithPhone(server, { age: contactAge }),
  ]);
  const contacts = [
    buildContact('Carla Quintero', `(303) 555-${contact.phoneNumber.slice(-4)}`),
    buildContact('Bartholomew', '202.555.0142'),
    buildContact('Noor Haddad', '+44 20 7946 0144'),
  ];
  return { member, contact, contacts };
}

test('check 10: after the permission, a member has Add and the others have Invite', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    ...(await createAddressBook(server)),
    permissions: { contacts: 'undetermined' },
  });

  await openContacts(phone);
  await expect(phone.page.getByText('Names and numbers stay on your phone')).toBeVisible();
  await expect(phone.systemDialog).toBeHidden();
  await getButton(phone, 'Check my contacts').click();
  await phone.systemDialog.getByRole('button', { name: 'Allow', exact: true }).click();

  await expect(getButton(phone, 'Add Carla Quintero')).toBeVisible();
  await expect(getButton(phone, 'Invite Bartholomew')).toBeVisible();
  await expect(getButton(phone, 'Invite Noor Haddad')).toBeVisible();
  expect(await phone.findAccessibilityViolations()).toEqual([]);
});

test("an adult whose address book holds a teen's number sees Invite, not Add", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createAddressBook(server, 15));

  await openContacts(phone);

  await expect(getButton(phone, 'Invite Carla Quintero')).toBeVisible();
  await expect(getButton(phone, 'Add Carla Quintero')).toBeHidden();
  await expect(phone.page.getByText("couldn't be checked")).toBeHidden();
});

test("no contact's name or number leaves the device", async ({ server, openPhone }) => {
  const { member, contact, contacts } = await createAddressBook(server);
  const phone = await openPhone({ member, contacts });
  const requests: string[] = [];
  phone.page.context().on('request', request => {
    const parts = [request.url(), JSON.stringify(request.headers()), request.postData()];
    requests.push(querystring.unescape(parts.join('\n')));
  });

  await openContacts(phone);
  await phone.page.getByLabel('Search contacts').fill('Quintero');
  await getButton(phone, 'Add Carla Quintero').click();
  await expect(phone.page.getByText('Friend request sent')).toBeVisible();

  const traffic = requests.join('\n');
  expect(traffic).toContain(hashPhoneNumber('+442079460144'));
  expect(traffic).not.toMatch(/Quintero|Bartholomew|Haddad/i);
  for (const nationalNumber of [contact.phoneNumber.slice(2), '2025550142', '2079460144']) {
    expect(traffic).not.toMatch(new RegExp([...nationalNumber].join('\\W*')));
  }
});

test('an added contact can be messaged after they accept', async ({ server, openPhone }) => {
  const { member, contact, contacts } = await createAddressBook(server);
  const [phone, contactPhone] = await Promise.all([
    openPhone({ member, contacts }),
    openPhone({ member: contact }),
  ]);

  await openContacts(phone);
  await getButton(phone, 'Add Carla Quintero').click();
  await openTab(contactPhone, 'Friends');
  await getButton(contactPhone, `Accept the request from ${member.display_name}`).click();
  await getButton(phone, 'Message Carla Quintero').click();
  await sendText(phone, 'Found you');
  await getButton(contactPhone, `Options for ${member.display_name}`).click();
  await pressDialogButton(contactPhone, 'Message');

  await expect(getMessage(contactPhone, 'Found you')).toBeVisible();
});

test('Add changes to Invite if the contact has removed their number', async ({
  server,
  openPhone,
}) => {
  const addressBook = await createAddressBook(server);
  const phone = await openPhone(addressBook);
  await openContacts(phone);
  await expect(getButton(phone, 'Add Carla Quintero')).toBeVisible();

  await server.call(addressBook.contact.id, 'removePhoneNumber');
  await getButton(phone, 'Add Carla Quintero').click();

  await expect(getButton(phone, 'Invite Carla Quintero')).toBeVisible();
});

test('Invite opens the share sheet with the invite text', async ({ server, openPhone }) => {
  const phone = await openPhone(await createAddressBook(server));

  await openContacts(phone);
  await getButton(phone, 'Invite Bartholomew').click();

  await expect(phone.systemDialog).toContainText(
    /Come and talk with me on Porchlight: https?:\/\//,
  );
});

test('a search narrows the list', async ({ server, openPhone }) => {
  const phone = await openPhone(await createAddressBook(server));
  await openContacts(phone);
  await expect(getButton(phone, 'Invite Bartholomew')).toBeVisible();

  await phone.page.getByLabel('Search contacts').fill('NOOR');

  await expect(getButton(phone, 'Invite Bartholomew')).toBeHidden();
  await expect(getButton(phone, 'Invite Noor Haddad')).toBeVisible();
});

test('a denied permission leaves only Invite and a link to Settings', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    ...(await createAddressBook(server)),
    permissions: { contacts: 'denied' },
  });

  await openContacts(phone);

  await expect(getButton(phone, 'Invite')).toBeVisible();
  await expect(getButton(phone, 'Open Settings')).toBeVisible();
  await expect(phone.page.getByText('Carla Quintero')).toBeHidden();
});

test('limited access is explained, and the list grows when Settings widens it', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    ...(await createAddressBook(server)),
    permissions: { contacts: 'limited' },
  });
  await openContacts(phone);
  await expect(phone.page.getByText('Only the contacts you chose are shown')).toBeVisible();
  await expect(getButton(phone, 'Invite Noor Haddad')).toBeHidden();

  await phone.setBackground(true);
  await phone.setPermissions({ contacts: 'granted' });
  await phone.setBackground(false);

  await expect(getButton(phone, 'Invite Noor Haddad')).toBeVisible();
});

test('contacts opened offline are checked when the connection returns', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createAddressBook(server));
  await openTab(phone, 'Friends');
  await phone.setOffline(true);
  await openTab(phone, 'From contacts');
  await expect(phone.page.getByText("Some contacts couldn't be checked")).toBeVisible();

  await phone.setOffline(false);

  await expect(getButton(phone, 'Add Carla Quintero')).toBeVisible();
});

test("the region of the member's own number takes precedence over the device's", async ({
  server,
  openPhone,
}) => {
  const { contacts } = await createAddressBook(server);
  const phone = await openPhone({
    member: await createMemberWithPhone(server),
    contacts,
    locale: 'en-GB',
  });

  await openContacts(phone);

  await expect(getButton(phone, 'Add Carla Quintero')).toBeVisible();
});

test('a search typed while the contacts load applies to the list', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createAddressBook(server));
  const matchRequest = new Promise<Route>(resolve => {
    void phone.page.route('**/api', route =>
      route.request().postData()?.includes('matchContacts') ? resolve(route) : route.fallback(),
    );
  });
  await openContacts(phone);
  await expect(phone.page.getByRole('progressbar')).toBeVisible();

  await phone.page.getByLabel('Search contacts').fill('Noor');
  await (await matchRequest).continue();

  await expect(phone.page.getByText('Noor Haddad')).toBeVisible();
  await expect(phone.page.getByText('Bartholomew')).toBeHidden();
});
