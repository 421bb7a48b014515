import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useSafetyActions } from '../../../hooks/safety/useSafetyActions';
import { useConversationScope } from '../ConversationContext';

export function CoveredMessage({ onShow }: { onShow(): void }): ReactNode {
  const { t } = useTranslation();
  const { id, partner } = useConversationScope();
  const { showReportSheet } = useSafetyActions(id, partner);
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
        <Button
          variant="text"
          size="compact"
          icon="flag-outline"
          label={t('report.action')}
          onPress={showReportSheet}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap' } });
