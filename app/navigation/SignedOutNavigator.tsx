import type { ReactNode } from 'react';
import { useServices } from '../context/ServicesContext';
import { useStoreSelector } from '../redux/hooks';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { SignInCodeScreen } from '../screens/SignIn/SignInCodeScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignUpRefusedScreen } from '../screens/SignUpRefused/SignUpRefusedScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { Stack, useStackOptions } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedOutNavigator(): ReactNode {
  const { clock } = useServices().ports;
  const isSignUpLocked = useStoreSelector(state => state.device.signUpLockedUntil) > clock.now();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator
        screenOptions={useStackOptions()}
        initialRouteName={isSignUpLocked ? 'SignUpRefused' : 'Welcome'}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="SignUpRefused" component={SignUpRefusedScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
