import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useAppearance } from '../../../context/AppearanceContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const SEARCH_MAX_LENGTH = 100;

interface SearchBarProps extends PropsWithChildren {
  text: string;
  onChangeText(text: string): void;
}

/** `children` are the actions after the field. */
export function SearchBar({ text, onChangeText, children }: SearchBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, isDark } = useAppearance();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Icon name="search" size={18} color="textSecondary" />
        <TextInput
          aria-label={t('contacts.search')}
          placeholder={t('contacts.search')}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={SEARCH_MAX_LENGTH}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('contacts.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 16,
    paddingEnd: 8,
    paddingTop: 12,
    paddingBottom: 4,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    borderRadius: 23,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.background,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 8,
    fontSize: 16,
    color: colors.text,
  },
}));
