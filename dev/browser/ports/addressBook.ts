import type { AddressBook, DeviceContact } from '../../../app/ports/addressBook';
import { TEST_LOGINS } from '../../seed/testLogins';
import type { DeviceStore } from '../device/deviceStore';

const SAMPLE_CONTACTS: DeviceContact[] = [
  ...TEST_LOGINS.map(({ email, displayName, phoneNumber }) => ({
    id: email,
    name: `${displayName} Example`,
    phoneNumbers: [phoneNumber],
  })),
  { id: 'sample-1', name: 'Aunt Rosa', phoneNumbers: ['(202) 555-0141'] },
  { id: 'sample-2', name: 'Ben from climbing', phoneNumbers: ['202.555.0142', '1 202 555 0143'] },
  { id: 'sample-3', name: 'Noor Haddad', phoneNumbers: ['+44 20 7946 0144'] },
  { id: 'sample-4', name: '', phoneNumbers: ['202-555-0145'] },
  { id: 'sample-5', name: 'Voicemail', phoneNumbers: ['*86'] },
];

const LIMITED_CONTACT_COUNT = 2;

export function createAddressBook(device: DeviceStore): AddressBook {
  return {
    async readContacts() {
      const state = device.getState();
      const contacts = state.contacts ?? SAMPLE_CONTACTS;
      switch (state.permissions.contacts) {
        case 'granted':
          return contacts;
        case 'limited':
          return contacts.slice(0, LIMITED_CONTACT_COUNT);
        default:
          throw new Error(`The contacts permission is "${state.permissions.contacts}"`);
      }
    },
  };
}
