import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppearanceProvider } from './app/context/AppearanceContext';
import { ServicesContext } from './app/context/ServicesContext';
import { AppRoot } from './app/navigation/AppRoot';
import type { AppPorts } from './app/ports';
import { startAppServices } from './app/services/startAppServices';

/** Starts the services at once, because a push can arrive before any screen exists. */
export function createApp(ports: AppPorts): ComponentType {
  const services = { ...startAppServices(ports), views: ports.views };

  return function App() {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={services.store}>
          <I18nextProvider i18n={services.i18n}>
            <AppearanceProvider languageTags={ports.device.getLanguageTags()}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <AppRoot />
              </SafeAreaProvider>
            </AppearanceProvider>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    );
  };
}
