import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';

interface DialogFrameProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export function DialogFrame({ title, onClose, children }: DialogFrameProps): ReactNode {
  const styles = useStyles();
  const { direction } = useAppearance();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <SafeAreaView style={[styles.backdrop, { direction }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={styles.card}>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          {children}
        </View>
      </SafeAreaView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    backgroundColor: colors.backdrop,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '88%',
    gap: 12,
    padding: 20,
    paddingBottom: 12,
    borderRadius: 22,
    backgroundColor: colors.card,
  },
}));
