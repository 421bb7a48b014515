import Contacts from 'react-native-contacts';
import { addressBook } from './addressBook';

jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: jest.fn() }));

async function readContact(fields: object) {
  (Contacts.getAllWithoutPhotos as jest.Mock).mockResolvedValue([
    { recordID: '7', phoneNumbers: [], ...fields },
  ]);
  const [contact] = await addressBook.readContacts();
  return contact;
}

test('returns only the id, the name and the numbers as stored', async () => {
  const contact = await readContact({
    displayName: 'Ana Ruiz',
    emailAddresses: [{ label: 'home', email: 'ana@example.com' }],
    phoneNumbers: [{ label: 'mobile', number: '(202) 555-0143' }],
  });
  expect(contact).toEqual({ id: '7', name: 'Ana Ruiz', phoneNumbers: ['(202) 555-0143'] });
});

test.each([
  [{ displayName: 'Ruiz, Ana', givenName: 'Ana', familyName: 'Ruiz' }, 'Ruiz, Ana'],
  [{ givenName: 'Ana', middleName: '', familyName: 'Ruiz' }, 'Ana Ruiz'],
  [{ givenName: '', familyName: '', company: 'Corner Bakery' }, 'Corner Bakery'],
  [{ displayName: null, givenName: null, company: null }, ''],
])('names %j "%s"', async (fields, expected) => {
  expect((await readContact(fields)).name).toBe(expected);
});
