import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSettings } from '../../components/AccountSettings';
import { TabHeader } from '../../components/Header';
import { ProfileSummary } from '../../components/ProfileSummary';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useUser } from '../../hooks/account/useUser';
import { AppearanceSettings } from './AppearanceSettings';
import { NotificationSettings } from './NotificationSettings';
import { PreferenceSwitch } from './PreferenceSwitch';

const LEGAL_ROWS = [
  { page: 'safety', icon: 'shield-checkmark-outline' },
  { page: 'privacy', icon: 'lock-closed-outline' },
  { page: 'terms', icon: 'document-text-outline' },
  { page: 'about', icon: 'information-circle-outline' },
] as const;

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();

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
      {user.role === 'moderator' && (
        <SettingsGroup>
          <SettingsRow
            icon="shield-half-outline"
            label={t('moderation.title')}
            onPress={() => navigation.navigate('ModerationQueue')}
          />
        </SettingsGroup>
      )}
      <NotificationSettings />
      <SettingsGroup title={t('settings.privacy')}>
        <PreferenceSwitch
          name="share_activity"
          icon="checkmark-done-outline"
          description={t('settings.shareActivityHint')}
        />
        <SettingsRow
          icon="call-outline"
          label={t('phone.title')}
          description={user.phone_region ? t('phone.statusOn') : t('phone.statusOff')}
          onPress={() => navigation.navigate('PhoneNumber')}
        />
        <SettingsRow
          icon="ban-outline"
          label={t('blockedList.title')}
          onPress={() => navigation.navigate('BlockedList')}
        />
      </SettingsGroup>
      <AppearanceSettings />
      <SettingsGroup title={t('common.appName')}>
        {LEGAL_ROWS.map(({ page, icon }) => (
          <SettingsRow
            key={page}
            icon={icon}
            label={t(`legal.pages.${page}`)}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </SettingsGroup>

      <AccountSettings />
    </Screen>
  );
}
