import type { ReactNode } from 'react';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { SuspendedScreen } from '../screens/Suspended/SuspendedScreen';
import { Stack, useStackOptions } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SuspendedNavigator(): ReactNode {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Suspended" component={SuspendedScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
