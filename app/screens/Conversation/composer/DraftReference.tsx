import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useStoreDispatch } from '../../../redux/hooks';
import { updateDraft } from '../../../redux/slices/draftsSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useConversationScope } from '../ConversationContext';
import { Quote } from '../messages/Quote';

/** Shows the message that the draft replies to or corrects. */
export function DraftReference({
  messageId,
  isCorrection,
}: {
  messageId: string;
  isCorrection: boolean;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { id: conversationId } = useConversationScope();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <AppText variant="small" color="textSecondary">
          {isCorrection ? t('composer.correcting') : t('composer.replying')}
        </AppText>
        <Quote messageId={messageId} author="partner" />
      </View>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('common.cancel')}
        onPress={() =>
          dispatch(
            updateDraft({
              conversationId,
              ...(isCorrection ? { correction: null } : { replyToId: null }),
            }),
          )
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: 16,
    paddingEnd: 10,
    paddingVertical: 8,
    backgroundColor: colors.surface,
  },
  content: { flex: 1 },
}));
