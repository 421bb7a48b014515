import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame, type Edge } from 'react-native-safe-area-context';
import { useIsOnline, useStoreSelector } from '../redux/hooks';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Notice } from './Notice';

// The tab bar already clears the bottom inset.
const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Wraps the children in a padded ScrollView. Leave it off around a list. */
  isScrollable?: boolean;
  /** Uses the surface colour, for a screen made of cards. */
  isGrouped?: boolean;
}

/** The frame of every screen: safe area, keyboard avoidance and status banners. */
export function Screen({
  header,
  footer,
  isScrollable = false,
  isGrouped = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasStorageFailed = useStoreSelector(state => state.runtime.hasStorageFailed);
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  // Non-zero while a bar above the navigator pushes the screen down.
  const topOffset = useSafeAreaFrame().y;

  return (
    <SafeAreaView edges={isInTabs ? TAB_SCREEN_EDGES : undefined} style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.fill}
      >
        {header}
        {!isOnline && (
          <Notice isBanner tone="warning" icon="cloud-offline-outline" text={t('errors.offline')} />
        )}
        {hasStorageFailed && (
          <Notice
            isBanner
            tone="danger"
            icon="alert-circle-outline"
            text={t('common.storageFailed')}
          />
        )}
        <View style={[styles.fill, isGrouped && styles.grouped]}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrollContent}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grouped: { backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1, gap: 20, padding: 20 },
  footer: { gap: 8, paddingHorizontal: 20, paddingVertical: 12 },
}));
