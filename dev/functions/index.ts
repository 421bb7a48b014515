import { getFirestore } from 'firebase-admin/firestore';
import { createCloudFunctions } from '../../functions/src/createCloudFunctions';
import { createQueryLogger, observeRequests } from '../indexes/queryLog';
import { createDevPorts } from './createDevPorts';

// The emulator loads every property, so this file does not list the functions.
module.exports = createCloudFunctions(() => {
  observeRequests(getFirestore(), createQueryLogger('functions'));
  return createDevPorts();
});
