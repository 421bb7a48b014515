import Contacts, { type Contact } from 'react-native-contacts';
import type { AddressBook } from '../ports/addressBook';

/** `displayName` exists only on Android. Either platform can omit any name field. */
function getContactName(contact: Contact): string {
  const fullName = [contact.givenName, contact.middleName, contact.familyName]
    .filter(Boolean)
    .join(' ');
  return (contact.displayName || fullName || contact.company || '').trim();
}

export const addressBook: AddressBook = {
  async readContacts() {
    const contacts = await Contacts.getAllWithoutPhotos();
    return contacts.map(contact => ({
      id: contact.recordID,
      name: getContactName(contact),
      phoneNumbers: contact.phoneNumbers.map(({ number }) => number),
    }));
  },
};
