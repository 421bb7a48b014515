import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';

export function CoveredMessage({ onShow }: { onShow(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="textSecondary">{t('message.covered')}</AppText>
      <View style={styles.actions}>
        <Button
          variant="text"
          size="compact"
          icon="eye-outline"
          label={t('message.show')}
          onPress={onShow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap' } });
