import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useIsOnline } from '../../redux/hooks';

/** Shown after a sign-in, until the user document arrives. */
export function AccountLoadingScreen({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isStalled = !useIsOnline() || hasFailed;
  return (
    <Screen
      footer={isStalled && <Button variant="text" label={t('signOut.action')} onPress={signOut} />}
    >
      <LoadingState error={hasFailed} />
    </Screen>
  );
}
