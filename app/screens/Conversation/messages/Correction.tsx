import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { diffCorrection } from '../../../../domain/correction';
import { AppText } from '../../../components/AppText';
import { BUBBLE_COLORS, type BubbleAuthor } from '../../../components/chat/Bubble';
import { useReferencedMessage } from '../../../hooks/conversations/useReferencedMessage';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useConversationScope } from '../ConversationContext';
import { useSession } from '../../../context/ServicesContext';

interface CorrectionProps {
  originalId: string;
  correctedText: string;
  author: BubbleAuthor;
}

export function Correction({ originalId, correctedText, author }: CorrectionProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { userId } = useSession();
  const original = useReferencedMessage(useConversationScope(), originalId);
  // A sender who "corrects" their own message could otherwise display text that is covered.
  const isByOtherMember = (original?.sender_id === userId) !== (author === 'own');
  const segments = diffCorrection(
    original?.body && isByOtherMember ? original.body : correctedText,
    correctedText,
  );

  function renderVersion(changeKind: 'removed' | 'added'): ReactNode {
    return segments.map(({ kind, text }, index) => {
      if (kind === 'unchanged') {
        return text;
      }
      return (
        kind === changeKind && (
          <Text key={index} testID={`correction-${kind}`} style={styles[kind]}>
            {text}
          </Text>
        )
      );
    });
  }

  return (
    <>
      <AppText variant="small" color={BUBBLE_COLORS[author].detail} isBold>
        {t('message.correction')}
      </AppText>
      <View style={styles.versions}>
        {segments.some(({ kind }) => kind !== 'unchanged') && (
          <AppText variant="caption" color="textSecondary">
            {renderVersion('removed')}
          </AppText>
        )}
        <AppText>{renderVersion('added')}</AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  versions: { gap: 4, padding: 10, borderRadius: 10, backgroundColor: colors.background },
  removed: { color: colors.dangerText, textDecorationLine: 'line-through' },
  added: { color: colors.successText, fontWeight: '700', textDecorationLine: 'underline' },
}));
