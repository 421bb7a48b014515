import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function SignUpRefusedScreen({ navigation }: ScreenProps<'SignUpRefused'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable
      footer={
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={() => navigation.replace('Welcome')}
        />
      }
    >
      <EmptyState
        icon="moon-outline"
        title={t('errors.underage')}
        message={t('onboarding.refusedMessage')}
      />
    </Screen>
  );
}
