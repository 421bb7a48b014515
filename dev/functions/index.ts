import { createCloudFunctions } from '../../functions/src/createCloudFunctions';
import { createDevPorts } from './createDevPorts';

// The emulator loads every property, so this file does not list the functions.
module.exports = createCloudFunctions(createDevPorts);
