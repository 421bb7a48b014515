import { useEffect, type ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { runDetached } from '../../services/async';

/** Signs out a device whose user document has the status "deleted". */
export function DeletedAccountScreen(): ReactNode {
  const { sessions } = useServices();
  useEffect(() => runDetached('signOut', sessions.signOut()), [sessions]);
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
