import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { ColorName } from '../theme/colors';

export function Spinner({
  size = 'small',
  color = 'primaryText',
}: {
  size?: 'small' | 'large';
  color?: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors[color]} />;
}
