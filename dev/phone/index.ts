import '../../app/native/polyfills';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { createApp } from '../../App';
import { name } from '../../app.json';
import { createFirebaseClient } from '../../app/native/createFirebaseClient';
import { createNativePorts } from '../../app/native/createNativePorts';
import { getOrigin } from '../addresses';
import { connectToEmulators, DEV_APP_CONFIG, DEV_FIREBASE_OPTIONS } from '../appSettings';
import { createHttpMediaStore } from '../standIns/httpMediaStore';
import { createRelayPushGateway } from '../standIns/relayPush';

const ports = createNativePorts({
  config: DEV_APP_CONFIG,
  firebase: connectToEmulators(createFirebaseClient(DEV_FIREBASE_OPTIONS)),
  providers: { pushGateway: null, createMediaStore: createHttpMediaStore },
});
// The gateway needs the network port, so it is added afterwards.
const pushGateway = createRelayPushGateway(
  getOrigin('standIns'),
  createAsyncStorage('push-relay'),
  ports.network,
);
const App = createApp({ ...ports, pushGateway });

AppRegistry.registerComponent(name, () => App);
