import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useDialogs } from '../../context/DialogContext';
import { useLocaleMenu } from '../../hooks/useLocaleMenu';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { THEME_MODES, updateDevice } from '../../redux/slices/deviceSlice';

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showMenu } = useDialogs();
  const { selectedName, showLocaleMenu } = useLocaleMenu();
  const selectedMode = useStoreSelector(state => state.device.themeMode);

  function showThemeMenu(): void {
    showMenu({
      title: t('settings.theme'),
      actions: THEME_MODES.map(themeMode => ({
        label: t(`settings.themes.${themeMode}`),
        isSelected: themeMode === selectedMode,
        onPress: () => dispatch(updateDevice({ themeMode })),
      })),
    });
  }

  return (
    <SettingsGroup title={t('settings.appearance')}>
      <SettingsRow
        icon="moon-outline"
        label={t('settings.theme')}
        description={t(`settings.themes.${selectedMode}`)}
        onPress={showThemeMenu}
      />
      <SettingsRow
        icon="language-outline"
        label={t('settings.language')}
        description={selectedName}
        onPress={showLocaleMenu}
      />
    </SettingsGroup>
  );
}
