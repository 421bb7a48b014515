import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSettings } from '../../components/AccountSettings';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ContactButton } from '../../components/safety/ContactButton';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useServices } from '../../context/ServicesContext';
import { useUser } from '../../hooks/account/useUser';
import type { ScreenProps } from '../../navigation/routes';

export function SuspendedScreen({ navigation }: ScreenProps<'Suspended'>): ReactNode {
  const { t } = useTranslation();
  const { contactEmail } = useServices().ports.config;
  const { suspension, display_name } = useUser();

  return (
    <Screen isScrollable isGrouped>
      <EmptyState
        icon="hand-left-outline"
        tone="warning"
        title={t('suspension.title')}
        message={t(`suspension.sources.${suspension?.source ?? 'moderator'}`)}
      />
      <Card>
        <AppText isBold>{t(`violations.${suspension?.reason ?? 'other'}`)}</AppText>
        <AppText selectable color="textSecondary">
          {t('suspension.appeal', { email: contactEmail, name: display_name })}
        </AppText>
        <ContactButton />
      </Card>
      <SettingsGroup>
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('legal.pages.safety')}
          onPress={() => navigation.navigate('Legal', { page: 'safety' })}
        />
      </SettingsGroup>
      <AccountSettings />
    </Screen>
  );
}
