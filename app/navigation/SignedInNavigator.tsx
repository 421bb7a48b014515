import type { ReactNode } from 'react';
import type { User } from '../../domain/documents/user';
import { useSession } from '../context/ServicesContext';
import { UserContext } from '../hooks/account/useUser';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { AccountLoadingScreen } from '../screens/AccountLoading/AccountLoadingScreen';
import { DeletedAccountScreen } from '../screens/DeleteAccount/DeletedAccountScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { createUserQuery } from '../services/account/userDocument';
import { MemberNavigator } from './MemberNavigator';
import { Stack, useStackOptions } from './routes';
import { SuspendedNavigator } from './SuspendedNavigator';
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

function renderNavigator(user: User | null): ReactNode {
  if (user?.status === 'deleted') {
    return <DeletedAccountScreen />;
  }
  if (user?.status === 'suspended') {
    return <SuspendedNavigator />;
  }
  return user?.onboarding_step === 'complete' ? <MemberNavigator /> : <OnboardingNavigator />;
}

/** Selects the navigator that the state of the user document allows. */
export function SignedInNavigator(): ReactNode {
  const { data: user, hasFailed } = useLiveQuery(createUserQuery(useSession()));
  if (user === undefined) {
    return (
      <ThemedNavigationContainer>
        <AccountLoadingScreen hasFailed={hasFailed} />
      </ThemedNavigationContainer>
    );
  }
  return <UserContext value={user}>{renderNavigator(user)}</UserContext>;
}
