import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../hooks/account/useSignOut';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

/** Also available to a suspended member. */
export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <SettingsGroup title={t('settings.account')}>
      <SettingsRow icon="log-out-outline" label={t('signOut.action')} onPress={signOut} />
      <SettingsRow
        isDestructive
        icon="trash-outline"
        label={t('deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
