import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { ProfileSummary } from '../../components/ProfileSummary';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useUser } from '../../hooks/account/useUser';
import { AppearanceSettings } from './AppearanceSettings';
import { NotificationSettings } from './NotificationSettings';
import { PreferenceSwitch } from './PreferenceSwitch';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const signOut = useSignOut();

  return (
    <Screen isScrollable isGrouped header={<TabHeader title={t('settings.title')} />}>
      <ProfileSummary profile={user} />
      <SettingsGroup>
        <SettingsRow
          icon="create-outline"
          label={t('settings.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <SettingsRow
          icon="chatbubbles-outline"
          label={t('settings.editTopics')}
          onPress={() => navigation.navigate('EditTopics')}
        />
      </SettingsGroup>
      <NotificationSettings />
      <SettingsGroup title={t('settings.privacy')}>
        <PreferenceSwitch
          name="share_activity"
          icon="checkmark-done-outline"
          description={t('settings.shareActivityHint')}
        />
      </SettingsGroup>
      <AppearanceSettings />
      <SettingsGroup title={t('settings.account')}>
        <SettingsRow icon="log-out-outline" label={t('signOut.action')} onPress={signOut} />
      </SettingsGroup>
    </Screen>
  );
}
