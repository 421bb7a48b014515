import { createI18n, getLayoutDirection, resolveLocale } from '../i18n/config';
import type { ServicePorts } from '../ports';
import { updateRuntime } from '../redux/slices/runtimeSlice';
import { createAppStore, observeStore } from '../redux/store';
import { createApiClient } from './api';
import { runDetached } from './async';
import { startCallController, type CallController } from './calls/callController';
import type { AppContext } from './serviceContext';
import { startNotifications } from './notifications/startNotifications';
import { createSessionManager, type SessionManager } from './session/sessionManager';

export interface AppServices extends AppContext {
  sessions: SessionManager;
  calls: CallController;
}

function applyLocale({ i18n, ports, store }: AppContext): void {
  const locale = store.getState().device.locale ?? resolveLocale(ports.device.getLanguageTags());
  runDetached('changeLanguage', i18n.changeLanguage(locale));
  ports.system.setInterfaceLocale(locale, getLayoutDirection(locale));
}

/** Starts everything that must work without a screen, such as in a headless start by a push. */
export function startAppServices(ports: ServicePorts): AppServices {
  const store = createAppStore();
  const context: AppContext = {
    ports,
    store,
    i18n: createI18n(),
    callOperation: createApiClient(ports.firebase.functions, store),
  };

  ports.network.subscribe(isOnline => store.dispatch(updateRuntime({ isOnline })));
  ports.lifecycle.subscribe(isForeground => store.dispatch(updateRuntime({ isForeground })));
  applyLocale(context);
  observeStore(
    store,
    state => state.device.locale,
    () => applyLocale(context),
  );

  const sessions = createSessionManager(context);
  startNotifications(context, sessions);
  return { ...context, sessions, calls: startCallController(context, sessions) };
}
