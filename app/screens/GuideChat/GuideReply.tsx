import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../../domain/documents/message';
import { AppText } from '../../components/AppText';
import { Bubble } from '../../components/chat/Bubble';
import { Icon } from '../../components/Icon';

export function GuideReply({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  return (
    // One element, so that a screen reader cannot read the reply without its label.
    <View accessible tabIndex={0} testID="guide-reply">
      <Bubble author="guide" timeMs={message.created_at}>
        <View style={styles.label}>
          <Icon name="sparkles" size={13} color="guideText" />
          <AppText variant="small" color="guideText" isBold>
            {t('guide.name')}
          </AppText>
        </View>
        <AppText selectable color="guideText">
          {message.body}
        </AppText>
      </Bubble>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexDirection: 'row', alignItems: 'center', gap: 5 } });
