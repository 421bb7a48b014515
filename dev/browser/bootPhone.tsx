import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { signInWithCustomToken } from 'firebase/auth';
import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import type { AppPorts } from '../../app/ports';
import { createDeviceStore } from './device/deviceStore';
import { buildPhoneUrl, parsePhoneUrl } from './device/phoneUrl';
import { createBrowserPorts } from './ports/createBrowserPorts';
import { createBrowserFirebase } from './ports/firebase';
import { blockRequestsWhileOffline } from './ports/network';
import { PhoneShell } from './system/PhoneShell';

/** Supplies what the native build has and react-native-web lacks. */
async function prepareRenderer(): Promise<void> {
  // @gorhom/bottom-sheet calls the method by its current name. react-native-web has the former one.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  document.fonts.add(await new FontFace('Ionicons', `url(${ioniconsUrl})`).load());
}

/** Starts the app on the simulated phone that the page's URL describes. */
export async function bootPhone(createApp: (ports: AppPorts) => ComponentType): Promise<void> {
  const { phoneId, launchOptions } = parsePhoneUrl(window.location.href);
  // Launch options apply once, not again at a reload.
  window.history.replaceState(null, '', buildPhoneUrl(phoneId));

  const device = createDeviceStore(phoneId);
  const firebase = createBrowserFirebase(phoneId);
  if (launchOptions.customToken) {
    await signInWithCustomToken(firebase.auth, launchOptions.customToken);
  }
  device.updateState(launchOptions.deviceState ?? {});
  blockRequestsWhileOffline(device);
  await prepareRenderer();

  const { ports, systemUi } = createBrowserPorts(device, firebase, launchOptions);
  const App = createApp(ports);
  createRoot(document.getElementById('root') as HTMLElement).render(
    <PhoneShell device={device} systemUi={systemUi}>
      <App />
    </PhoneShell>,
  );
  window.simulatedDevice = device;
}
