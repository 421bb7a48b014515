import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const EDGE_MARGIN = 16;

interface SheetFrameProps extends PropsWithChildren {
  title: string;
  /** A swipe cannot be cancelled, so turn it off while closing would lose input. */
  canSwipeToClose: boolean;
  onRequestClose(): void;
}

// The library's own background and handle announce untranslated labels to screen readers.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

/** A bottom sheet as tall as its content. It is not a Modal, so a dialog can open above it on iOS. */
export function SheetFrame({
  title,
  canSwipeToClose,
  onRequestClose,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAndroidBackButton(onRequestClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={styles.backdrop}
        onPress={onRequestClose}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        topInset={insets.top + EDGE_MARGIN}
        keyboardBlurBehavior="restore"
        enablePanDownToClose={canSwipeToClose}
        onClose={onRequestClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + EDGE_MARGIN }]}>
            <View style={styles.header}>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('common.close')}
                onPress={onRequestClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopStartRadius: 22,
    borderTopEndRadius: 22,
    backgroundColor: colors.background,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginVertical: 8,
    borderRadius: 3,
    backgroundColor: colors.track,
  },
  content: { gap: 12, paddingHorizontal: 20 },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -10 },
  title: { flex: 1 },
}));
