import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, StatusBar, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IconButton } from '../IconButton';

/** Shows a photo full screen. `children` are actions below it. */
export function PhotoViewer({
  url,
  onClose,
  children,
}: PropsWithChildren<{ url: string; onClose(): void }>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { direction } = useAppearance();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('message.kinds.photo')}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <SafeAreaView style={[styles.viewer, { direction }]}>
          <View style={styles.actions}>
            <IconButton icon="close" color="onFill" label={t('common.close')} onPress={onClose} />
          </View>
          <Image
            accessible
            aria-label={t('message.kinds.photo')}
            source={{ uri: url }}
            resizeMode="contain"
            style={styles.image}
          />
          <View style={styles.actions}>{children}</View>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackdrop },
  image: { flex: 1 },
  actions: { padding: 12 },
}));
