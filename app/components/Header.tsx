import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import markImage from '../assets/mark.png';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps extends PropsWithChildren {
  title: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?(): void;
}

/** The header of a stack screen. `children` are its trailing actions. */
export function Header({ title, onBack, children }: HeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-back"
        color="text"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

/** The header of a tab, or of a screen with nothing to go back to. */
export function TabHeader({
  title,
  hasMark = false,
  children,
}: PropsWithChildren<{ title: string; hasMark?: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.header, styles.tabHeader]}>
      {hasMark && <Image aria-hidden source={markImage} style={styles.mark} />}
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  tabHeader: { paddingStart: 16 },
  mark: { width: 34, height: 34, marginEnd: 8 },
  title: { flex: 1 },
}));
