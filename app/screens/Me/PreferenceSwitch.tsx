import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserPreferences } from '../../../domain/documents/user';
import type { IconName } from '../../components/Icon';
import { SettingsSwitch } from '../../components/SettingsRow';
import { useSession } from '../../context/ServicesContext';
import { useUser } from '../../hooks/account/useUser';
import { useErrorToast } from '../../hooks/useErrorToast';
import { savePreference } from '../../services/account/userDocument';

interface PreferenceSwitchProps {
  name: keyof UserPreferences;
  icon: IconName;
  description?: string;
}

export function PreferenceSwitch({ name, icon, description }: PreferenceSwitchProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const { preferences } = useUser();
  return (
    <SettingsSwitch
      icon={icon}
      label={t(`settings.preferences.${name}`)}
      description={description}
      value={preferences[name]}
      onChange={value => savePreference(session, name, value).catch(showError)}
    />
  );
}
