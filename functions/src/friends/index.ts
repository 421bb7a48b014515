import { addContact } from './addContact';
import { removeFriend } from './endFriendship';
import { acceptFriendRequest, declineFriendRequest, sendFriendRequest } from './friendRequests';
import { matchContacts } from './matchContacts';
import { removePhoneNumber, sendPhoneCode, verifyPhoneCode } from './phoneNumbers';

export const friendHandlers = {
  sendFriendRequest,
  acceptFriendRequest,
  declineFriendRequest,
  removeFriend,
  matchContacts,
  addContact,
  sendPhoneCode,
  verifyPhoneCode,
  removePhoneNumber,
};
