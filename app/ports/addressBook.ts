export interface DeviceContact {
  id: string;
  /** Empty if the contact has no name. */
  name: string;
  /** As stored in the address book, not normalised. */
  phoneNumbers: string[];
}

export interface AddressBook {
  /** Requires the contacts permission to be "granted" or "limited". */
  readContacts(): Promise<DeviceContact[]>;
}
