import './app/native/polyfills';
import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name, version } from './app.json';
import { createFirebaseClient } from './app/native/createFirebaseClient';
import { createNativePorts } from './app/native/createNativePorts';
import { InvalidSettingsScreen } from './app/native/InvalidSettingsScreen';
import { parseSettings } from './app/native/parseSettings';
import { createAppProviders } from './app/providers';
import settingsFile from './porchlight.config.json';

function createRootComponent() {
  const result = parseSettings(settingsFile);
  if (!result.isValid) {
    return () => <InvalidSettingsScreen invalidKeys={result.invalidKeys} />;
  }
  const { firebase, ...config } = result.settings;
  return createApp(
    createNativePorts({
      config: { ...config, appVersion: version },
      firebase: createFirebaseClient(firebase),
      providers: createAppProviders(),
    }),
  );
}

// Created eagerly, because a headless start needs the services but never requests the component.
const RootComponent = createRootComponent();
AppRegistry.registerComponent(name, () => RootComponent);
