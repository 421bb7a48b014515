import type { ReactNode } from 'react';
import { useSession } from '../context/ServicesContext';
import { UserContext } from '../hooks/account/useUser';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { AccountLoadingScreen } from '../screens/AccountLoading/AccountLoadingScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { createUserQuery } from '../services/account/userDocument';
import { MemberNavigator } from './MemberNavigator';
import { Stack, useStackOptions } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

function OnboardingNavigator(): ReactNode {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}

/** Selects the navigator that the state of the user document allows. */
export function SignedInNavigator(): ReactNode {
  const { data: user, hasFailed } = useLiveQuery(createUserQuery(useSession()));
  if (user === undefined) {
    return <AccountLoadingScreen hasFailed={hasFailed} />;
  }
  return (
    <UserContext value={user}>
      {user?.onboarding_step === 'complete' ? <MemberNavigator /> : <OnboardingNavigator />}
    </UserContext>
  );
}
