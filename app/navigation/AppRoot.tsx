import { QueryClientProvider } from '@tanstack/react-query';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../components/ToastHost';
import { useAppearance } from '../context/AppearanceContext';
import { MemberSessionContext, useServices } from '../context/ServicesContext';
import { CrashScreen } from '../screens/Crash/CrashScreen';
import { createQueryClient } from '../services/queries/createQueryClient';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function SessionRoot(): ReactNode {
  const { sessions } = useServices();
  const state = useSyncExternalStore(sessions.subscribe, sessions.getState);
  const [signedOutQueryClient] = useState(createQueryClient);

  if (state.status === 'loading') {
    return null;
  }
  if (state.status === 'failed') {
    return <CrashScreen resetErrorBoundary={state.retryTransition} />;
  }
  const { session } = state;
  // The key discards the previous member's screens, dialogs and toasts.
  return (
    <QueryClientProvider
      key={session?.userId}
      client={session?.queryClient ?? signedOutQueryClient}
    >
      <MemberSessionContext value={session}>
        {session ? <SignedInNavigator /> : <SignedOutNavigator />}
        <ToastHost />
      </MemberSessionContext>
    </QueryClientProvider>
  );
}

export function AppRoot(): ReactNode {
  const { colors, isDark, direction } = useAppearance();
  return (
    <GestureHandlerRootView
      style={[styles.root, { direction, backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <SessionRoot />
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
