import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceCard({
  title,
  description,
  icon,
  role,
  isSelected,
  onPress,
}: ChoiceCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={26} color="primaryText" />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primaryText' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: colors.primaryTint },
  text: { flex: 1, gap: 2 },
}));
