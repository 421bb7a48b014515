import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useServices } from '../../context/ServicesContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePermission } from '../../hooks/usePermission';
import { PreferenceSwitch } from './PreferenceSwitch';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const { pushGateway } = useServices().ports;
  const { status, requestPermission, openSettings } = usePermission('notifications');
  const showError = useErrorToast();

  if (!pushGateway) {
    return (
      <Notice icon="notifications-off-outline" text={t('settings.notificationsUnavailable')} />
    );
  }
  return (
    <SettingsGroup title={t('settings.notifications')}>
      {(status === 'denied' || status === 'undetermined') && (
        <SettingsRow
          icon="notifications-off-outline"
          label={t('settings.allowNotifications')}
          description={t('settings.notificationsOff')}
          onPress={() =>
            (status === 'denied' ? openSettings() : requestPermission()).catch(showError)
          }
        />
      )}
      <PreferenceSwitch name="notify_messages" icon="chatbubble-outline" />
      <PreferenceSwitch name="notify_matches" icon="bulb-outline" />
      <PreferenceSwitch name="notify_friends" icon="people-outline" />
    </SettingsGroup>
  );
}
